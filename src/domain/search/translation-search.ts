import type { TranslationId, TranslationTexts } from '../quran/translations';
import { corpus } from './corpus';
import { NO_HITS, withEvery } from './hits';
import { looseCorpus } from './loose-corpus';
import { firstFound, type TextSearch } from './text-search';
import { foldTranslation, loosenLoanwords } from './translation-folding';

/** Searches one translation. Ayahs that are translated together are found once, as the first of them. */
export function translationSearch(texts: TranslationTexts, language: TranslationId): TextSearch {
  const lines = foldTranslation(texts.join('\n'), language)
    .split('\n')
    .map((line) => line.trim());
  const exactly = corpus(lines);
  const loosely = looseCorpus(lines, loosenLoanwords, 4);

  return (query) => {
    const terms = query
      .split(/\s+/)
      .map((term) => foldTranslation(term, language).trim())
      .filter(Boolean);
    const phrase = terms.join(' ');
    return firstFound([
      ['exact', () => exactly(phrase)],
      ['close', () => loosely(phrase)],
      ['scattered', () => (terms.length > 1 ? withEvery(terms, exactly) : NO_HITS)],
    ]);
  };
}
