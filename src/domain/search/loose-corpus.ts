import type { AyahId } from '../quran/ayah';
import { partOf } from '../quran/part-of';
import { startsOf } from './corpus';
import { hitsByRank, NO_HITS, rankOf, wordsFrom, type Hits } from './hits';
import { prepared } from './prepared';

/** With fewer letters left than this, a match must fit words closely, or chance would give many. */
const SURE_LETTERS = 6;
/** The most letters that may stand before a match in its word: a conjunction, a preposition, the article. */
const PREFIX_LETTERS = 3;
const LINES_AT_ONCE = 800;

type Spot = Readonly<{ ayah: AyahId; word: number; lettersBefore: number; endsWord: boolean }>;
type Loosened = Readonly<{ text: string; starts: readonly number[]; lines: readonly string[] }>;

function spotAt({ starts, lines }: Loosened, offset: number): Spot {
  const ayah = partOf(starts, offset) as AyahId;
  const words = lines[ayah - 1]!.split(' ');
  let [word, lettersBefore] = [0, offset - starts[ayah - 1]!];
  while (lettersBefore >= words[word]!.length) lettersBefore -= words[word++]!.length;
  return { ayah, word, lettersBefore, endsWord: lettersBefore === words[word]!.length - 1 };
}

function isLikely(from: Spot, to: Spot, letters: number): boolean {
  const isOneWord = from.ayah === to.ayah && from.word === to.word;
  if (letters >= SURE_LETTERS) return isOneWord || from.lettersBefore <= PREFIX_LETTERS;
  return to.endsWord && from.ayah === to.ayah && from.lettersBefore <= (isOneWord ? PREFIX_LETTERS : 0);
}

function loosenedTable(exactLines: readonly string[], loosen: (text: string) => string): () => Loosened {
  const parts = Array.from({ length: Math.ceil(exactLines.length / LINES_AT_ONCE) }, (_, part) =>
    prepared(() => {
      const spaced = loosen(exactLines.slice(part * LINES_AT_ONCE, (part + 1) * LINES_AT_ONCE).join('\n'));
      return { lines: spaced.split('\n'), tight: spaced.replace(/ /g, '').split('\n') };
    }),
  );
  return prepared(() => {
    const tight = parts.flatMap((part) => part().tight);
    return { text: tight.join(''), starts: startsOf(tight, 0), lines: parts.flatMap((part) => part().lines) };
  });
}

/**
 * Finds a text whatever its spaces, also across the end of an ayah, once `loosen` has blurred both it and the lines.
 * `loosen` must leave spaces alone.
 */
export function looseCorpus(
  exactLines: readonly string[],
  loosen: (text: string) => string,
  fewestLetters: number,
): (query: string) => Hits {
  const table = loosenedTable(exactLines, loosen);
  return (query) => {
    const needle = loosen(query).replace(/ /g, '');
    if (needle.length < fewestLetters) return NO_HITS;
    const loosened = table();
    const [ranks, words] = [new Map<AyahId, number>(), new Map<AyahId, number[]>()];
    for (let at = loosened.text.indexOf(needle); at >= 0; at = loosened.text.indexOf(needle, at + 1)) {
      const [from, to] = [spotAt(loosened, at), spotAt(loosened, at + needle.length - 1)];
      if (!isLikely(from, to, needle.length)) continue;
      for (let ayah = from.ayah; ayah <= to.ayah; ayah++) {
        const line = loosened.lines[ayah - 1]!;
        if (line === '') continue;
        const matched = wordsFrom(
          ayah === from.ayah ? from.word : 0,
          ayah === to.ayah ? to.word : line.split(' ').length - 1,
        );
        ranks.set(ayah, Math.min(ranks.get(ayah) ?? 2, rankOf(from.lettersBefore === 0, to.endsWord)));
        words.set(ayah, [...(words.get(ayah) ?? []), ...matched]);
      }
    }
    return hitsByRank(ranks, (ayah) => words.get(ayah) ?? []);
  };
}
