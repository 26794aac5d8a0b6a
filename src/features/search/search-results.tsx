import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Divider } from '@/ui/divider';
import { List, type ListRef } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { HitRow } from './hit-row';
import { NoHits } from './no-hits';
import { PlaceRow } from './place-row';
import { ResultSummary } from './result-summary';
import { SearchTips } from './search-tips';
import type { Source } from './searches';
import { SourceChoice } from './source-choice';
import { useSearch } from './use-search';

type Props = Readonly<{ query: string; onSuggest: (query: string) => void }>;

export const SearchResults = memo(function SearchResults({ query, onSuggest }: Props): ReactNode {
  const { places, results } = useSearch(query);
  const [chosen, choose] = useState<Source>();
  const result = results?.find(({ source }) => source === chosen) ?? results?.[0];
  const list = useRef<ListRef>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [result]);

  if (query === '') {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <SearchTips onSuggest={onSuggest} />
      </ScrollView>
    );
  }
  const isPlaceAlone = places.length > 0 && !result;
  const namedAyahs = places.filter(({ kind }) => kind === 'ayah').length;
  return (
    <List
      ref={list}
      data={result?.ayahs ?? []}
      extraData={result}
      // By position, so that a new result reuses the rows and their canvases.
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => result && <HitRow ayah={item} result={result} />}
      estimatedItemSize={220}
      drawDistance={60}
      maintainVisibleContentPosition={false}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {isPlaceAlone && namedAyahs > 0 && <ResultSummary count={namedAyahs} />}
          {places.map((place, index) => (
            <PlaceRow key={index} place={place} />
          ))}
          {results && !isPlaceAlone && (
            <ResultSummary count={result?.ayahs.length ?? 0} fit={result?.fit}>
              {results.length > 1 && <SourceChoice results={results} value={result?.source} onChange={choose} />}
            </ResultSummary>
          )}
        </>
      }
      ListEmptyComponent={isPlaceAlone ? null : results ? <NoHits /> : <Loading />}
    />
  );
});
