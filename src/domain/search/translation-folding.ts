import type { TranslationId } from '../quran/translations';
import { plainLetters, unseatHamza } from './arabic-letters';

export type SearchedText = TranslationId | 'translit';

const HAN = '\\u3400-\\u9fff';
/** Latin, Cyrillic, Arabic, Bengali and Chinese letters. Digits are none: they number footnotes. */
const LETTERS = `a-z\\u0430-\\u044f\\u0621-\\u064a\\u0679-\\u06d3\\u0980-\\u09e3${HAN}`;
const NOT_LETTERS = new RegExp(`[^${LETTERS}\\n]+`, 'g');
const HAN_LETTER = new RegExp(`[${HAN}]`, 'g');
const PIECE = new RegExp(`([\\s\\d.,;:!?"“”«»()[\\]\\-–—،؛؟۔।]+|[${HAN}\\u3000-\\u303f\\uff00-\\uffef])`);

const ACCENTS = /[\u0300-\u036f\u00ad\u200b-\u200f]/g;
const APOSTROPHES = /['`‘’ʻʼʾʿ]/g;

/** Letters that sound alike, which writers of Bengali interchange: নামায and নামাজ, নবী and নবি. */
const BENGALI: Readonly<Record<string, string>> = { 'ী': 'ি', 'ূ': 'ু', ঈ: 'ই', ঊ: 'উ', ণ: 'ন', য: 'জ', ৎ: 'ত', 'ঁ': '' };

const BY_LANGUAGE: Partial<Record<SearchedText, (text: string) => string>> = {
  ur: (text) => unseatHamza(plainLetters(text.normalize('NFKC'))),
  bn: (text) =>
    text.replace(/[\u09c0\u09c2\u0988\u098a\u09a3\u09ce\u0981]|\u09af(?!\u09bc)/g, (sign) => BENGALI[sign]!),
  fr: (text) => text.replace(/œ/g, 'oe').replace(APOSTROPHES, ' '),
  // Chinese has no spaces, so each character counts as a word. Both names of God are in common use.
  zh: (text) => text.replace(/真主/g, '安拉').replace(HAN_LETTER, ' $& '),
};

/** Lower-case words without accents, a space apart. Line breaks stay, so that a whole translation folds at once. */
export function foldTranslation(text: string, language: SearchedText): string {
  const decomposed = text.replace(/ﷺ/g, ' ').normalize('NFKD').toLowerCase();
  const bare = decomposed.replace(ACCENTS, '').replace(/ı/g, 'i');
  return (BY_LANGUAGE[language]?.(bare) ?? bare).replace(APOSTROPHES, '').replace(NOT_LETTERS, ' ');
}

/** Blurs the ways of writing Arabic loanwords, such as salat, shalat and sholat, or কোরআন and কুরআন. */
export function loosenLoanwords(folded: string): string {
  return folded
    .replace(/([sdt])h|(s)y|t(s)|d(z)/g, '$1$2$3$4')
    .replace(/o/g, 'a')
    .replace(/q/g, 'k')
    .replace(/[শষ]/g, 'স')
    .replace(/\u09c7\u09be/g, '\u09c1')
    .replace(/(صل|زك)ات/g, '$1وه')
    .replace(/([^ \n])\1+/g, '$1');
}

/** The same, and with every vowel alike: Mohammed and Muhammad. */
export const loosenVowels = (folded: string): string => loosenLoanwords(folded.replace(/[eiou]/g, 'a'));

/** Arabic in Latin letters, down to the consonants on which English, Indonesian and Turkish spellings agree. */
export function loosenTransliteration(folded: string): string {
  return loosenLoanwords(folded.replace(/\b(wa|fa|bi)?al(?=(sh|th|[tdrzsn])\2)/g, '$1'))
    .replace(/[aeiuvwy]/g, '')
    .replace(/[zd]/g, 't')
    .replace(/c/g, 'j');
}

export type Piece = Readonly<{ text: string; isMatch: boolean }>;

/** A translated text, cut where its matching words start and end. */
export function markedPieces(text: string, language: SearchedText, words: readonly number[]): Piece[] {
  const pieces: Piece[] = [];
  let next = 0;
  for (const piece of text.split(PIECE).filter(Boolean)) {
    const first = next;
    next += foldTranslation(piece, language).split(/\s/).filter(Boolean).length;
    const isMatch =
      next > first
        ? words.some((word) => word >= first && word < next)
        : words.includes(first - 1) && words.includes(first);
    const joined = pieces.at(-1)?.isMatch === isMatch ? pieces.pop()!.text + piece : piece;
    pieces.push({ text: joined, isMatch });
  }
  return pieces;
}
