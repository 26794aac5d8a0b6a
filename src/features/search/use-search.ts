import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { hasArabicLetters } from '@/domain/search/arabic-letters';
import { exists, placesFor, type Place } from '@/domain/search/places';
import { byFit, type Found } from '@/domain/search/text-search';
import { typedPlace } from '@/domain/search/typed-place';
import { useSearchPreparation } from '@/parts/use-search-preparation';
import { useCached } from '@/services/lazy-cache';
import { activeTranslationAtom } from '@/services/translations';
import { searches, type Source } from './searches';

export type Result = Found & Readonly<{ source: Source }>;

export type Answer = Readonly<{
  places: readonly Place[];
  /** One for each text that holds the query, the best fit first. Undefined while the texts load. */
  results: readonly Result[] | undefined;
}>;

/** A text's result for a query. The text loads whenever `source` is given, and is asked only if `isAsked`. */
function useResult(source: Source | undefined, query: string, isAsked: boolean): Result | 'loading' | undefined {
  const search = useCached(searches, source);
  return useMemo(() => {
    if (!source || !isAsked) return undefined;
    if (!search) return 'loading';
    const found = search(query);
    return found && { ...found, source };
  }, [source, search, query, isAsked]);
}

export function useSearch(query: string): Answer {
  const translation = useAtomValue(activeTranslationAtom) ?? undefined;
  const isArabicScript = hasArabicLetters(query);
  const places = useMemo(() => placesFor(query), [query]);
  // "Maryam 5" asks for a place, and not for every mention of Maryam.
  const isText = !places.some(exists) || typedPlace(query).numbers.length === 0;
  const arabic = useResult('quran', query, isText && isArabicScript);
  // Urdu is the one translation that shares the Quran's script.
  const translated = useResult(translation, query, isText && (translation === 'ur' || !isArabicScript));
  const mayBeByEar =
    !isArabicScript &&
    /[a-z]/i.test(query) &&
    places.length === 0 &&
    translated !== 'loading' &&
    translated?.fit !== 'exact';
  const byEar = useResult(mayBeByEar ? 'translit' : undefined, query, true);
  useSearchPreparation();

  const all = [arabic, translated, byEar];
  const ready = all.filter((result) => typeof result === 'object');
  // "Light" is the name of an ayah, but first of all a word.
  const isWord = ready.some(({ fit }) => fit === 'exact');
  return {
    places: places.filter(({ kind }) => !isWord || kind !== 'ayah'),
    results: all.includes('loading') ? undefined : ready.sort(byFit),
  };
}
