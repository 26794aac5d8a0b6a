import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { favouriteIdsAtom } from '@/services/collections/favourites';
import { useItems } from '@/services/collections/items';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { ItemList } from './item-list';

export function FavouritesScreen(): ReactNode {
  const { t } = useLingui();
  const [ids, all] = [useAtomValue(favouriteIdsAtom), useItems()];
  const items = ids && all?.filter(({ id }) => ids.has(id));
  return (
    <Screen scroll={false} title={t`Favourites`}>
      {!items && <Loading />}
      {items?.length === 0 && (
        <StateMessage
          icon={Heart}
          title={t`No favourites yet`}
          message={t`Tap the heart on a dua or a Name to keep it here.`}
        />
      )}
      {!!items?.length && <ItemList items={items} />}
    </Screen>
  );
}
