/** Which words of each list lie outside a longest sequence that the two share. */
export function unsharedWords(one: readonly string[], other: readonly string[]): [boolean[], boolean[]] {
  const lengths = Array.from({ length: one.length + 1 }, () => new Uint8Array(other.length + 1));
  for (let a = one.length - 1; a >= 0; a--) {
    for (let b = other.length - 1; b >= 0; b--) {
      lengths[a]![b] =
        one[a] === other[b] ? lengths[a + 1]![b + 1]! + 1 : Math.max(lengths[a + 1]![b]!, lengths[a]![b + 1]!);
    }
  }
  const unshared: [boolean[], boolean[]] = [one.map(() => true), other.map(() => true)];
  for (let a = 0, b = 0; a < one.length && b < other.length;) {
    if (one[a] === other[b]) unshared[0][a++] = unshared[1][b++] = false;
    else if (lengths[a + 1]![b]! >= lengths[a]![b + 1]!) a++;
    else b++;
  }
  return unshared;
}

/** Each way of writing a tanween, and the stacked form that stands for them all. */
const TANWEEN: readonly (readonly [RegExp, string])[] = [
  [/\u0657|\u064e\u06e2/g, '\u064b'],
  [/\u065e|\u064f\u06e2/g, '\u064c'],
  [/\u0656|\u0650[\u06e2\u06ed]/g, '\u064d'],
];
/** Pause and section signs, and the marks that depend on the next word: madda, sukun, small meem, a last small letter. */
const BY_CONTEXT = /[ \u0640\u0653\u06d6-\u06de\u06e1\u06e2\u06e4\u06e9]/g;

/** A word as it is worded, with its vowels but without what its neighbours do to it. */
export function wordingOf(word: string): string {
  return TANWEEN.reduce((text, [forms, stacked]) => text.replace(forms, stacked), word)
    .replace(BY_CONTEXT, '')
    .replace(/[\u0670\u06e5\u06e6]$/, '')
    .replace(/^(.)\u0651/, '$1');
}

/** The words in which two ayahs differ, by a letter or a vowel. */
export const differingWords = (one: readonly string[], other: readonly string[]): [boolean[], boolean[]] =>
  unsharedWords(one.map(wordingOf), other.map(wordingOf));
