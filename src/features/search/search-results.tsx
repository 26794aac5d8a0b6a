import { memo, useMemo, useState, type ReactNode } from 'react';
import { Divider } from '@/ui/divider';
import { List } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { HitRow } from './hit-row';
import { NoHits } from './no-hits';
import { PlaceRow } from './place-row';
import { ResultSummary } from './result-summary';
import { SearchTips } from './search-tips';
import type { Source } from './searches';
import { SourceChoice } from './source-choice';
import { useSearch, type Result } from './use-search';

const FIRST_ROWS = 30;

type Props = Readonly<{ query: string; onSuggest: (query: string) => void }>;

export const SearchResults = memo(function SearchResults({ query, onSuggest }: Props): ReactNode {
  const { places, results } = useSearch(query);
  const [chosen, choose] = useState<Source>();
  const result = results?.find(({ source }) => source === chosen) ?? results?.[0];

  // The list measures out all that it is given, so it gets the rest only once it is scrolled.
  const [scrolled, setScrolled] = useState<Result>();
  const ayahs = useMemo(
    () => result?.ayahs.slice(0, scrolled === result ? undefined : FIRST_ROWS) ?? [],
    [result, scrolled],
  );

  const isPlaceAlone = places.length > 0 && !result;
  const namedAyahs = places.filter(({ kind }) => kind === 'ayah').length;
  return (
    <List
      data={ayahs}
      topAt={result ?? query}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(result)}
      extraData={result}
      // By position, so that a new result reuses the rows.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => result && <HitRow ayah={item} result={result} />}
      estimatedItemSize={220}
      isAtOnce={(index) => index === 0}
      drawDistance={60}
      maintainVisibleContentPosition={false}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {isPlaceAlone && namedAyahs > 0 && <ResultSummary count={namedAyahs} />}
          {places.map((place, index) => (
            <PlaceRow key={index} place={place} />
          ))}
          {results && query !== '' && !isPlaceAlone && (
            <ResultSummary count={result?.ayahs.length ?? 0} fit={result?.fit}>
              {results.length > 1 && <SourceChoice results={results} value={result?.source} onChange={choose} />}
            </ResultSummary>
          )}
        </>
      }
      ListEmptyComponent={
        query === '' ? <SearchTips onSuggest={onSuggest} /> : isPlaceAlone ? null : results ? <NoHits /> : <Loading />
      }
    />
  );
});
