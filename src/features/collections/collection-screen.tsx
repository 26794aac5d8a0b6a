import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import type { CollectionId, CollectionItem } from '@/domain/collections/item';
import { isSittingId } from '@/domain/collections/sitting';
import { IconButton } from '@/ui/icon-button';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { CollectionIntro } from './collection-intro';
import { COLLECTION_LABELS } from './collection-labels';
import { DuaList } from './dua-list';
import { ItemCard } from './item-card';
import { ItemList } from './item-list';
import { NamesGrid } from './names-grid';
import { RabbanaList } from './rabbana-list';
import { SearchResults } from './search-results';
import { SittingList } from './sitting-list';
import { useCollection } from './use-collection';

function listOf(collection: CollectionId, items: readonly CollectionItem[]): ReactNode {
  if (isSittingId(collection)) return <SittingList sitting={collection} items={items} />;
  if (collection === 'rabbana') return <RabbanaList items={items} />;
  if (collection === 'names') return <NamesGrid items={items} />;
  if (collection === 'dua') return <DuaList items={items} />;
  return (
    <ItemList
      items={items}
      renderCard={(item) => <ItemCard item={item} />}
      ListHeaderComponent={<CollectionIntro collection={collection} count={items.length} />}
    />
  );
}

export function CollectionScreen({ collection }: Readonly<{ collection: CollectionId }>): ReactNode {
  const { t } = useLingui();
  const items = useCollection(collection);
  const [query, setQuery] = useState<string>();
  const isSearching = query !== undefined;
  return (
    <Screen
      scroll={false}
      title={t(COLLECTION_LABELS[collection].title)}
      actions={
        <>
          <IconButton
            icon={isSearching ? SearchX : Search}
            label={isSearching ? t`Close search` : t`Search`}
            onPress={() => setQuery(isSearching ? undefined : '')}
          />
          <IconButton icon={ALargeSmall} label={t`Text size`} onPress={() => router.navigate('/settings/text-size')} />
        </>
      }
      pinned={
        isSearching && <SearchField autoFocus label={t`Search this collection`} value={query} onChangeText={setQuery} />
      }
    >
      {!items ? <Loading /> : query?.trim() ? <SearchResults items={items} query={query} /> : listOf(collection, items)}
    </Screen>
  );
}
