import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { memo, useMemo, type ReactNode } from 'react';
import type { Surah } from '@/domain/quran/surah';
import { filterJuz, filterSurahs } from '@/domain/search/index-filter';
import { JuzRow } from '@/parts/juz-row';
import { SurahRow } from '@/parts/surah-row';
import { useSearchPreparation } from '@/parts/use-search-preparation';
import { Divider } from '@/ui/divider';
import { useFontScale } from '@/ui/font-scale';
import { List } from '@/ui/list';
import { Row } from '@/ui/row';
import { StateMessage } from '@/ui/state-message';
import { space, useTheme } from '@/ui/theme';
import type { IndexTab } from './index-tabs';

const IndexRow = memo(function IndexRow({ item }: Readonly<{ item: Surah | number }>): ReactNode {
  return typeof item === 'number' ? <JuzRow juz={item} /> : <SurahRow surah={item} />;
});

type Props = Readonly<{ tab: IndexTab; query: string }>;

export const IndexList = memo(function IndexList({ tab, query }: Props): ReactNode {
  const { t } = useLingui();
  const items = useMemo<readonly (Surah | number)[]>(
    () => (tab === 'surah' ? filterSurahs(query) : filterJuz(query)),
    [tab, query],
  );
  const searchText = (): void => router.push({ pathname: '/search', params: { q: query } });
  const offer = t`Search the Quran for “${query}”`;
  // Rows that turn out taller than expected move the list under the finger.
  const textHeight = (useTheme().language === 'ur' ? 64 : 42) * useFontScale();
  const rowHeight = Math.max(64, textHeight + 2 * space.sm);
  useSearchPreparation();

  return (
    <List
      data={items}
      topAt={items}
      // A reused juz row would show its old words until the new ones are drawn.
      recycleItems={tab === 'surah'}
      keyExtractor={(item) => String(typeof item === 'number' ? item : item.number)}
      renderItem={({ item }) => <IndexRow item={item} />}
      estimatedItemSize={rowHeight}
      maintainVisibleContentPosition={false}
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
  );
});
