import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { hasArabicLetters } from '@/domain/search/arabic-letters';
import { placesFor, type Place } from '@/domain/search/places';
import { fitsBetter, type Found } from '@/domain/search/text-search';
import { useCached } from '@/services/lazy-cache';
import { activeTranslationAtom } from '@/services/translations';
import { searches, type Source } from './searches';

export type Result = Found & Readonly<{ source: Source }>;

export type Answer = Readonly<{
  places: readonly Place[];
  /** One for each text that holds the query, the best fit first. Undefined while the texts load. */
  results: readonly Result[] | undefined;
}>;

export function useSearch(query: string): Answer {
  const translation = useAtomValue(activeTranslationAtom) ?? undefined;
  const inQuran = useCached(searches, 'quran');
  const inTranslation = useCached(searches, translation);
  const places = useMemo(() => placesFor(query), [query]);

  const results = useMemo(() => {
    // Urdu is the one translation that shares the Quran's script.
    const source = translation === 'ur' || !hasArabicLetters(query) ? translation : undefined;
    if (!inQuran || (source && !inTranslation)) return undefined;
    const [arabic, translated] = [inQuran(query), source && inTranslation?.(query)];
    const all: Result[] = [];
    if (arabic) all.push({ ...arabic, source: 'quran' });
    if (source && translated) all.push({ ...translated, source });
    return arabic && translated && fitsBetter(translated, arabic) ? all.reverse() : all;
  }, [query, translation, inQuran, inTranslation]);

  return { places, results };
}
