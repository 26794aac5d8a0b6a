import { quranShaper, type Shaped } from './shaper';

export const TATWEEL = '\u0640';
export const SAJDAH_OVERLINE = '\u06e4';

const LETTER_WITH_MARKS = /[\u0621-\u064a\u0671][\u064b-\u065f\u0670\u06d6-\u06dc\u06df-\u06e8\u06ea-\u06ed]*/g;
/** Lam joins too, but a stroke after it breaks its ligatures. */
const STRETCHES_AFTER = /^[بتثجحخسشصضطظعغفقكمنهيئ]/;
/** A small alif, madda, hamza or small letter would drift away from its seat. */
const CARRIES_SEATED_MARK = /[\u0670\u0653-\u0655\u06dc\u06e7\u06e8]/;
const NEVER_BEFORE = /^[جحخء\u0640]/;
const DIVINE_NAME = /ل\u0650?ل\u0651\u064eه/;

/** Where a word can be elongated: the index at which tatweel goes, and how gladly a calligrapher would do it. */
export type Join = Readonly<{ at: number; merit: number }>;

export function joinsOf(word: string): Join[] {
  if (word.includes(SAJDAH_OVERLINE) || DIVINE_NAME.test(word)) return [];
  const letters = [...word.matchAll(LETTER_WITH_MARKS)];
  return letters.flatMap(({ 0: letter, index }, position): Join[] => {
    const [next, at] = [letters[position + 1], index + letter.length];
    if (next?.index !== at || !STRETCHES_AFTER.test(letter) || CARRIES_SEATED_MARK.test(letter)) return [];
    const endsWord = position + 2 === letters.length;
    if (NEVER_BEFORE.test(next[0]) || (endsWord && /^[ىيئ]/.test(next[0]))) return [];
    const endsGroup = /^[اأإآدذرزوؤة]/.test(next[0]);
    return [{ at, merit: /^[سشصض]/.test(letter) ? 4 : endsWord ? 3 : position === 0 ? -2 : endsGroup ? 2 : 1 }];
  });
}

const marksOf = ({ glyphs }: Shaped): number => glyphs.filter(({ isMark }) => isMark).length;

/** The word with so many tatweels at each join, unless that would change the count of its marks. */
export function elongated(word: Shaped, tatweels: ReadonlyMap<number, number>): Shaped | undefined {
  const text = [...word.text].map((character, index) => TATWEEL.repeat(tatweels.get(index) ?? 0) + character).join('');
  const shaped = quranShaper.shape(text);
  return marksOf(shaped) === marksOf(word) ? shaped : undefined;
}
