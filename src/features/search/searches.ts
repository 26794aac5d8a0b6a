import { assets } from '@content/search/assets';
import { bundledFile } from '@/device/bundled-file';
import { quranSearch, type QuranIndex } from '@/domain/search/quran-search';
import type { TextSearch } from '@/domain/search/text-search';
import type { SearchedText } from '@/domain/search/translation-folding';
import { foldedLines, translationSearch, transliterationSearch } from '@/domain/search/translation-search';
import { lazyCache } from '@/services/lazy-cache';
import { translationTexts } from '@/services/translations';

export type Source = 'quran' | SearchedText;

async function readIndex(): Promise<QuranIndex> {
  const read = <Part extends keyof QuranIndex>(part: Part): Promise<QuranIndex[Part]> => bundledFile.json(assets[part]);
  const [ordinary, mushaf] = await Promise.all([read('ordinary'), read('mushaf')]);
  return { ordinary, mushaf, alignments: await read('alignments') };
}

const AYAHS_AT_ONCE = 800;

/** In steps, between which the user can type. */
async function fold(source: SearchedText): Promise<string[]> {
  const texts = await translationTexts.load(source);
  const lines: string[] = [];
  while (lines.length < texts.length) {
    await new Promise((resolve) => setTimeout(resolve));
    lines.push(...foldedLines(texts.slice(lines.length, lines.length + AYAHS_AT_ONCE), source));
  }
  return lines;
}

async function load(source: Source): Promise<TextSearch> {
  if (source === 'quran') return quranSearch(await readIndex());
  const lines = await fold(source);
  return source === 'translit' ? transliterationSearch(lines) : translationSearch(lines, source);
}

/** There is room for the Quran's, one translation's and the transliteration's. */
export const searches = lazyCache(load, 3);
