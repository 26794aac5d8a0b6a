import { assets } from '@content/search/assets';
import { bundledFile } from '@/device/bundled-file';
import { quranSearch, type QuranIndex } from '@/domain/search/quran-search';
import type { TextSearch } from '@/domain/search/text-search';
import type { SearchedText } from '@/domain/search/translation-folding';
import { translationSearch, transliterationSearch } from '@/domain/search/translation-search';
import { lazyCache } from '@/services/lazy-cache';
import { translationTexts } from '@/services/translations';

export type Source = 'quran' | SearchedText;

async function load(source: Source): Promise<TextSearch> {
  if (source === 'quran') return quranSearch(await bundledFile.json<QuranIndex>(assets.quran));
  const texts = await translationTexts.load(source);
  return source === 'translit' ? transliterationSearch(texts) : translationSearch(texts, source);
}

/** There is room for the Quran's, one translation's and the transliteration's. */
export const searches = lazyCache(load, 3);
