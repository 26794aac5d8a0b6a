import structure from '@content/quran/structure.json';
import { ayahRef, rangeOfPart, type AyahId, type AyahRange, type SurahNumber } from './ayah';
import type { PageNumber } from './page-number';
import { partOf } from './part-of';

export const pageOf = (ayah: AyahId): PageNumber => partOf(structure.pageStarts, ayah) as PageNumber;

/** Every page of this print ends with an ayah. */
export const pageRange = (page: PageNumber): AyahRange => rangeOfPart(structure.pageStarts, page);

export function surahsOnPage(page: PageNumber): SurahNumber[] {
  const { first, last } = pageRange(page);
  const [from, to] = [ayahRef(first).surah, ayahRef(last).surah];
  return Array.from({ length: to - from + 1 }, (_, index) => (from + index) as SurahNumber);
}

export function pagesOf({ first, last }: AyahRange): PageNumber[] {
  return Array.from({ length: pageOf(last) - pageOf(first) + 1 }, (_, index) => (pageOf(first) + index) as PageNumber);
}
