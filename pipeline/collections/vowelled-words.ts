/** A letter with its marks, in Unicode's canonical order. */
export type Letter = Readonly<{ letter: string; marks: string }>;

/** Arabic as words of letters. Punctuation and the tatweel are dropped. */
export function vowelledWords(text: string): Letter[][] {
  return (text.normalize('NFC').match(/[\u0621-\u0652\u0670]+/g) ?? []).map((word) =>
    [...word.replaceAll('\u0640', '').matchAll(/([\u0621-\u064a])([\u064b-\u0652\u0670]*)/g)].map(
      ([, letter, marks]) => ({
        letter: letter!,
        marks: marks!,
      }),
    ),
  );
}

export const written = (word: readonly Letter[]): string => word.map(({ letter, marks }) => letter + marks).join('');
