import type { TranslationId, TranslationTexts } from '../quran/translations';
import { corpus } from './corpus';
import { NO_HITS, withEvery } from './hits';
import { looseCorpus } from './loose-corpus';
import { firstFound, type TextSearch } from './text-search';
import {
  foldTranslation,
  loosenLoanwords,
  loosenTransliteration,
  loosenVowels,
  type SearchedText,
} from './translation-folding';

/** Punctuation is passed over, but these are taken at their word, and no translation holds them. */
const SYMBOL = /[<>\\^$|*+]/;

/** What the two searches below are made from: a line for each text. */
export function foldedLines(texts: TranslationTexts, language: SearchedText): string[] {
  return foldTranslation(texts.join('\n'), language)
    .split('\n')
    .map((line) => line.trim());
}

function termsOf(query: string, language: SearchedText): string[] {
  if (SYMBOL.test(query)) return [];
  return query
    .split(/\s+/)
    .map((term) => foldTranslation(term, language).trim())
    .filter(Boolean);
}

/** Searches one translation. Ayahs that are translated together are found once, as the first of them. */
export function translationSearch(lines: readonly string[], language: TranslationId): TextSearch {
  const exactly = corpus(lines);
  const asLoanwords = looseCorpus(lines, loosenLoanwords, 4);
  const ignoringVowels = looseCorpus(lines, loosenVowels, 7);

  return (query) => {
    const terms = termsOf(query, language);
    const phrase = terms.join(' ');
    return firstFound([
      ['exact', () => exactly(phrase)],
      ['close', () => asLoanwords(phrase)],
      ['scattered', () => (terms.length > 1 ? withEvery(terms, exactly) : NO_HITS)],
      ['close', () => ignoringVowels(phrase)],
    ]);
  };
}

/** Finds Arabic that is typed by ear in Latin letters, such as "alhamdulillah". */
export function transliterationSearch(lines: readonly string[]): TextSearch {
  const bySound = looseCorpus(lines, loosenTransliteration, 5);
  return (query) => firstFound([['close', () => bySound(termsOf(query, 'translit').join(' '))]]);
}
