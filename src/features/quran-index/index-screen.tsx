import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useMemo, useState, type ReactNode } from 'react';
import type { Surah } from '@/domain/quran/surah';
import { filterJuz, filterSurahs } from '@/domain/search/index-filter';
import { MAX_QUERY_LENGTH } from '@/domain/search/text-search';
import { JuzRow } from '@/parts/juz-row';
import { SurahRow } from '@/parts/surah-row';
import { Divider } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { StateMessage } from '@/ui/state-message';
import { IndexTabs, type IndexTab } from './index-tabs';

const renderItem = ({ item }: { item: Surah | number }): ReactNode =>
  typeof item === 'number' ? <JuzRow juz={item} /> : <SurahRow surah={item} />;

export function IndexScreen(): ReactNode {
  const { t } = useLingui();
  const [tab, setTab] = useState<IndexTab>('surah');
  const [text, setText] = useState('');
  const query = text.trim();
  const items = useMemo<readonly (Surah | number)[]>(
    () => (tab === 'surah' ? filterSurahs(query) : filterJuz(query)),
    [tab, query],
  );
  const searchText = (): void => router.push({ pathname: '/search', params: { q: query } });
  const offer = t`Search the Quran for “${query}”`;

  return (
    <Screen
      isRoot
      title={t`Quran`}
      scroll={false}
      actions={
        <>
          <IconButton icon={Search} label={t`Search`} onPress={() => router.push('/search')} />
          <IconButton icon={Bookmark} label={t`Bookmarks`} onPress={() => router.push('/bookmarks')} />
        </>
      }
      pinned={
        <>
          <SearchField
            label={t`Filter by name or number`}
            value={text}
            onChangeText={setText}
            maxLength={MAX_QUERY_LENGTH}
          />
          <IndexTabs value={tab} onChange={setTab} />
        </>
      }
    >
      <List
        // Each tab, and each filtered list, starts from its top.
        key={`${tab} ${query}`}
        data={items}
        keyExtractor={(item) => String(typeof item === 'number' ? item : item.number)}
        renderItem={renderItem}
        estimatedItemSize={64}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            title={tab === 'surah' ? t`No surah has that name or number` : t`No juz has that name or number`}
            action={{ label: offer, onPress: searchText }}
          />
        }
        ListFooterComponent={
          query !== '' && items.length > 0 ? (
            <Row icon={TextSearch} tone="accent" title={offer} onPress={searchText} />
          ) : null
        }
      />
    </Screen>
  );
}
