import type { AyahId } from '../quran/ayah';

export type Hits = Readonly<{
  /** The ayahs that hold the query as whole words, those where it starts a word, and the rest. Each in order. */
  ranks: readonly (readonly AyahId[])[];
  /** The matching words of an ayah, counted from 0. Only rows that are shown ask for them. */
  wordsIn: (ayah: AyahId) => number[];
}>;

export const NO_HITS: Hits = { ranks: [[], [], []], wordsIn: () => [] };

export const isEmpty = ({ ranks }: Hits): boolean => ranks.every((rank) => rank.length === 0);

export const ayahsOf = ({ ranks }: Hits): AyahId[] => ([] as AyahId[]).concat(...ranks);

export const rankOf = (startsWord: boolean, endsWord: boolean): number => (startsWord ? (endsWord ? 0 : 1) : 2);

export function wordsFrom(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function hitsByRank(rankByAyah: ReadonlyMap<AyahId, number>, wordsIn: Hits['wordsIn']): Hits {
  const ranks: AyahId[][] = [[], [], []];
  rankByAyah.forEach((rank, ayah) => ranks[rank]!.push(ayah));
  return { ranks: ranks.map((rank) => rank.sort((one, other) => one - other)), wordsIn };
}

/** Ayahs found at least `needed` times, at the rank that `choose` picks among theirs. */
function combined(all: readonly Hits[], needed: number, choose: (...ranks: number[]) => number): Hits {
  if (all.length <= 1) return all[0] ?? NO_HITS;
  const found = new Map<AyahId, number[]>();
  for (const { ranks } of all) {
    ranks.forEach((ayahs, rank) => ayahs.forEach((ayah) => found.get(ayah)?.push(rank) ?? found.set(ayah, [rank])));
  }
  const kept = new Map<AyahId, number>();
  found.forEach((ranks, ayah) => ranks.length >= needed && kept.set(ayah, choose(...ranks)));
  return hitsByRank(kept, (ayah) => all.flatMap(({ wordsIn }) => wordsIn(ayah)));
}

export function inAny(all: readonly Hits[]): Hits {
  const found = all.filter((hits) => !isEmpty(hits));
  return combined(found, 1, Math.min);
}

/** The ayahs that hold every one of several terms. It stops at the first term that is nowhere. */
export function withEvery(terms: readonly string[], find: (term: string) => Hits): Hits {
  const all: Hits[] = [];
  for (const term of new Set(terms)) {
    all.push(find(term));
    if (isEmpty(all.at(-1)!)) return NO_HITS;
  }
  return combined(all, all.length, Math.max);
}
