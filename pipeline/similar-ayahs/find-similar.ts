import { unsharedWords } from '@/domain/hifz/word-diff';

/** The share of their words that two ayahs must have in common, in order. Short ones match by chance more easily. */
const LEAST_LIKENESS = 0.6;
const LEAST_LIKENESS_IF_SHORT = 0.75;
const FEW_SHARED_WORDS = 3;

/** Bare letters, without a leading "and" or "so", which is the commonest difference between two ayahs. */
const stemOf = (word: string): string =>
  word.replace(/[^\u0621-\u063a\u0641-\u064a\u0671]/g, '').replace(/^[وف](?=..)/, '');

function likeness(one: readonly string[], other: readonly string[]): number {
  const mean = (one.length + other.length) / 2;
  if (Math.min(one.length, other.length) < LEAST_LIKENESS * mean) return 0;
  const shared = unsharedWords(one, other)[0].filter((isUnshared) => !isUnshared).length;
  return shared / mean >= (shared <= FEW_SHARED_WORDS ? LEAST_LIKENESS_IF_SHORT : LEAST_LIKENESS) ? shared / mean : 0;
}

/** For each ayah, the indexes of those that nearly match it, the closest first. */
export function findSimilar(ayahs: readonly (readonly string[])[]): number[][] {
  const stems = ayahs.map((words) => words.map(stemOf));
  const matches = ayahs.map((): { index: number; score: number }[] => []);
  // Only ayahs that share two words in a row, or their only word, are compared.
  const holders = new Map<string, number[]>();
  stems.forEach((words, index) => {
    const pairs = new Set(words.length === 1 ? words : words.slice(1).map((word, at) => `${words[at]} ${word}`));
    for (const earlier of new Set([...pairs].flatMap((pair) => holders.get(pair) ?? []))) {
      const score = likeness(words, stems[earlier]!);
      if (score === 0) continue;
      matches[index]!.push({ index: earlier, score });
      matches[earlier]!.push({ index, score });
    }
    for (const pair of pairs) holders.set(pair, [...(holders.get(pair) ?? []), index]);
  });
  return matches.map((found) => found.sort((a, b) => b.score - a.score || a.index - b.index).map(({ index }) => index));
}
