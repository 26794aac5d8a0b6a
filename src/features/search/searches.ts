import { assets } from '@content/search/assets';
import { bundledFile } from '@/device/bundled-file';
import type { TranslationId } from '@/domain/quran/translations';
import { quranSearch, type QuranIndex } from '@/domain/search/quran-search';
import { translationSearch } from '@/domain/search/translation-search';
import { lazyCache } from '@/services/lazy-cache';
import { translationTexts } from '@/services/translations';

export type Source = 'quran' | TranslationId;

/** The Quran's search and one translation's. */
export const searches = lazyCache(
  async (source: Source) =>
    source === 'quran'
      ? quranSearch(await bundledFile.json<QuranIndex>(assets.quran))
      : translationSearch(await translationTexts.load(source), source),
  2,
);
