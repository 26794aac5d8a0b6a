import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { favouriteIdsAtom, setFavourite } from '@/services/collections/favourites';
import { showNotice } from '@/services/notices';
import { IconButton } from '@/ui/icon-button';

export function FavouriteButton({ itemId }: Readonly<{ itemId: string }>): ReactNode {
  const { t } = useLingui();
  const isFavourite = useAtomValue(favouriteIdsAtom)?.has(itemId) ?? false;

  async function toggle(): Promise<void> {
    const isSaved = await setFavourite(itemId, !isFavourite);
    if (!isSaved || !isFavourite) return;
    const action = { label: t`Undo`, run: () => void setFavourite(itemId, true) };
    showNotice({ message: t`Removed from favourites`, action });
  }
  return (
    <IconButton
      icon={Heart}
      filled={isFavourite}
      tone={isFavourite ? 'accent' : 'muted'}
      label={isFavourite ? t`Remove from favourites` : t`Add to favourites`}
      onPress={() => void toggle()}
    />
  );
}
