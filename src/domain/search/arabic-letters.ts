/** Vowels, Quranic signs, tatweel and the characters that steer joining and direction. */
const MARKS = /[\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08d3-\u08ff\u200b-\u200f\u2060-\u2069]/g;

/** What Urdu, Persian, Pashto and Jawi keyboards give for an Arabic letter, and the forms of alif. */
const TWINS = { ا: 'أإآٱٲٳ', ي: 'ىیےېۍ', ئ: 'ۓ', ه: 'ةہھۃۂۀە', ك: 'کڪ', ن: 'ں' };
const LETTER_FOR = new Map(
  Object.entries(TWINS).flatMap(([letter, twins]) => [...twins].map((twin) => [twin, letter])),
);
const TWIN = new RegExp(`[${Object.values(TWINS).join('')}]`, 'g');

export const hasArabicLetters = (text: string): boolean =>
  /[\u0621-\u064a\u066e-\u06d3\ufb50-\ufd3d\ufdf0-\ufdfd\ufe70-\ufefc]/.test(text);

export const hasVowelMarks = (text: string): boolean => /[\u064b-\u065f\u0670\u0671\u06df-\u06e8]/.test(text);

/** Text without its marks, and with one form of each letter, whichever keyboard typed it. */
export function plainLetters(text: string): string {
  return text.replace(MARKS, '').replace(TWIN, (twin) => LETTER_FOR.get(twin)!);
}

/** Many leave the hamza off its seat. */
export const unseatHamza = (text: string): string => text.replace(/ؤ/g, 'و').replace(/ئ/g, 'ي');

/** The mushaf's small alif, written as ordinary spelling has it: صلوٰة as صلاة, and هدىٰهم as هداهم. */
function withFullAlif(text: string): string {
  if (!text.includes('\u0670')) return text;
  // Persian prints put it on top of a full alif, and South Asian ones before a final ى.
  return text
    .replace(/([اآ])\u0670|\u0670(?=[ىی](?![\u0621-\u0652\u06a9-\u06d3]))/g, '$1')
    .replace(/[ىیي]\u0670(?=[\u0653\u0640]*[\u0621-\u063a\u0641-\u064a\u06a9-\u06d3])|و\u0670/g, 'ا')
    .replace(/([ىیي])\u0670/g, '$1')
    .replace(/\u0670/g, 'ا');
}

/**
 * The Arabic words of a text, a space apart, in plain letters. Hamzas keep their seats.
 * NFKC opens every ligature but the basmala's.
 */
export function arabicWords(text: string): string {
  return plainLetters(withFullAlif(text.replace(/\ufdfd/g, ' بسم الله الرحمن الرحيم ').normalize('NFKC')))
    .replace(/[^\u0621-\u064a\u0679-\u06d3]+/g, ' ')
    .trim();
}

export const foldArabic = (text: string): string => unseatHamza(arabicWords(text));
