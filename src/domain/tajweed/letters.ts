// The King Fahd text gives some code points a meaning of its own, so each is named here by what it does there.
export const FATHA = '\u064e';
export const DAMMA = '\u064f';
export const KASRA = '\u0650';
export const SHADDA = '\u0651';
export const MADDA = '\u0653';
export const SUKUN = '\u06e1';
export const SMALL_ALIF = '\u0670';
/** The small alif, waw and ya, and the small ya that stands above the line. */
export const SMALL_LETTERS = `${SMALL_ALIF}\u06e5\u06e6\u06e7`;
/** The round zero, on a letter that is never spoken. */
export const ZERO = '\u0652';
/** The upright zero, on an alif that is spoken only at a stop. */
export const UPRIGHT_ZERO = '\u06e0';
export const SMALL_MEEMS = '\u06e2\u06ed';
/** Stacked tanween is spoken clearly; staggered tanween is merged or concealed. */
const STACKED_TANWEEN = '\u064b\u064c\u064d';
export const STAGGERED_TANWEEN = '\u0656\u0657\u065e';
const VOWELS = FATHA + DAMMA + KASRA;

const SMALL_NOON = '\u06e8';
const HAMZA_MARKS = '\u0654\u0655';
const TATWEEL = '\u0640';
const LETTER = /[\u0621-\u063a\u0641-\u064a\u0670\u0671\u06e5-\u06e8]/;
/** Pause, hizb and sajdah signs belong to no letter. */
const SIGN = /[ \u06d6-\u06db\u06de\u06e4\u06e9]/;

export type Letter = Readonly<{
  /** Its word in the ayah, from 1. */
  word: number;
  /** Any hamza is ء, whatever its seat, and the small noon is ن. */
  base: string;
  marks: string;
  /** Where in the word the letter stands, and then each of its marks. */
  offsets: readonly number[];
}>;

export const isOneOf = (letter: Letter | undefined, bases: string): boolean => !!letter && bases.includes(letter.base);

export const carries = (letter: Letter | undefined, marks: string): boolean =>
  !!letter && [...letter.marks].some((mark) => marks.includes(mark));

export const isVowelled = (letter: Letter | undefined): boolean =>
  carries(letter, VOWELS + STACKED_TANWEEN + STAGGERED_TANWEEN);

function lettersOfWord(text: string, word: number): Letter[] {
  const letters: { word: number; base: string; marks: string; offsets: number[] }[] = [];
  [...text].forEach((character, offset) => {
    if (LETTER.test(character) || (text[offset - 1] === TATWEEL && HAMZA_MARKS.includes(character))) {
      const base = `أإؤئ${HAMZA_MARKS}`.includes(character) ? 'ء' : character === SMALL_NOON ? 'ن' : character;
      letters.push({ word, base, marks: '', offsets: [offset] });
    } else if (character !== TATWEEL && !SIGN.test(character)) {
      const letter = letters.at(-1)!;
      if (HAMZA_MARKS.includes(character)) letter.base = 'ء';
      letter.marks += character;
      letter.offsets.push(offset);
    }
  });
  return letters;
}

export const lettersOf = (words: readonly string[]): Letter[] =>
  words.flatMap((text, index) => lettersOfWord(text, index + 1));
