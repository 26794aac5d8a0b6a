import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactNode } from 'react';
import { COLLECTION_IDS, itemsOf, type CollectionId } from '@/domain/collections/item';
import { isSittingId } from '@/domain/collections/sitting';
import { LinkRow } from '@/parts/link-row';
import { favouriteIdsAtom } from '@/services/collections/favourites';
import { useItems } from '@/services/collections/items';
import { useLocale } from '@/services/locale';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { COLLECTION_LABELS } from './collection-labels';
import { SearchResults } from './search-results';

export function CollectionsScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [items, favouriteIds] = [useItems(), useAtomValue(favouriteIdsAtom)];
  const [query, setQuery] = useState('');
  const isSearching = !!items && query.trim() !== '';

  const count = (value = 0): ReactNode =>
    value > 0 && (
      <Text tone="muted" maxFontSizeMultiplier={1.2}>
        {formatDigits(value)}
      </Text>
    );
  const row = (id: CollectionId): ReactNode => (
    <LinkRow
      key={id}
      href={`/collections/${id}`}
      icon={COLLECTION_LABELS[id].icon}
      title={t(COLLECTION_LABELS[id].title)}
      subtitle={t(COLLECTION_LABELS[id].about)}
      trailing={count(items && itemsOf(items, id).length)}
    />
  );
  return (
    <Screen
      title={t`Collections`}
      scroll={!isSearching}
      pinned={<SearchField label={t`Search duas, azkar and Names`} value={query} onChangeText={setQuery} />}
    >
      {isSearching ? (
        <SearchResults items={items} query={query} />
      ) : (
        <>
          <Section title={t`Azkar`}>{COLLECTION_IDS.filter(isSittingId).map(row)}</Section>
          <Section
            title={t`Duas and learning`}
            footer={t`The English renderings are model-written, and no scholar has reviewed them.`}
          >
            {COLLECTION_IDS.filter((id) => !isSittingId(id)).map(row)}
            <LinkRow
              href="/collections/favourites"
              icon={Heart}
              title={t`Favourites`}
              trailing={count(favouriteIds?.size)}
            />
          </Section>
        </>
      )}
    </Screen>
  );
}
