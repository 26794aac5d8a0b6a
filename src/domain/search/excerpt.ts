const WHOLE_UP_TO = 40;
const WORDS_SHOWN = 20;
const WORDS_BEFORE = 6;

/** The words of a long ayah to show, from 1: the first run of matches, with some either side. Undefined for all. */
export function excerptAround(
  matches: readonly number[],
  wordCount: number,
): Readonly<{ fromWord: number; toWord: number }> | undefined {
  if (wordCount <= WHOLE_UP_TO) return undefined;
  const first = matches.length > 0 ? Math.min(...matches) : 1;
  let last = first;
  while (matches.includes(last + 1)) last++;
  const fromWord = Math.max(1, Math.min(first - WORDS_BEFORE, wordCount - WORDS_SHOWN + 1));
  const toWord = Math.min(wordCount, Math.max(fromWord + WORDS_SHOWN - 1, last + WORDS_BEFORE));
  return fromWord === 1 && toWord === wordCount ? undefined : { fromWord, toWord };
}
