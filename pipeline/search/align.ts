import { editDistance } from '@/domain/search/edit-distance';

/** How many ordinary words may stand for how many of the mushaf: يا أيها is one word there, and يا ابن أم too. */
const PAIRINGS = [
  [1, 1],
  [2, 1],
  [3, 1],
  [1, 2],
] as const;

/** No ayah drifts further than this between the two ways of counting. */
const MOST_DRIFT = 4;

type Alignment = Readonly<{ cost: number; starts: readonly number[] }>;

/** The mushaf word in which each ordinary word starts, and then the mushaf's count: the pairing that differs least. */
export function align(ordinary: readonly string[], mushaf: readonly string[]): readonly number[] {
  const known = new Map<string, Alignment>();

  function rest(from: number, word: number): Alignment {
    if (from >= ordinary.length || word >= mushaf.length || Math.abs(from - word) > MOST_DRIFT) {
      return { cost: from === ordinary.length && word === mushaf.length ? 0 : Infinity, starts: [word] };
    }
    const key = `${from} ${word}`;
    const best =
      known.get(key) ??
      PAIRINGS.map(([taken, given]): Alignment => {
        const { cost, starts } = rest(from + taken, word + given);
        const distance = editDistance(
          ordinary.slice(from, from + taken).join(''),
          mushaf.slice(word, word + given).join(''),
        );
        return { cost: cost + distance + (taken === given ? 0 : 1), starts: [...Array(taken).fill(word), ...starts] };
      }).reduce((one, other) => (other.cost < one.cost ? other : one));
    known.set(key, best);
    return best;
  }
  const { cost, starts } = rest(0, 0);
  if (cost === Infinity) throw new Error(`The two spellings do not line up in: ${ordinary.join(' ')}`);
  return starts;
}
