import type { AyahId } from '../quran/ayah';
import { partOf } from '../quran/part-of';
import { NO_HITS, rankOf, wordsFrom, type Hits } from './hits';

const SPACE = 0x20;

/** Where each line starts once they are joined, and last where they end. */
export function startsOf(lines: readonly string[], gap: number): number[] {
  const starts = [0];
  lines.forEach((line, index) => starts.push(starts[index]! + line.length + gap));
  return starts;
}

const wordAt = (line: string, offset: number): number => line.slice(0, offset).split(' ').length - 1;

function wordsHolding(line: string, needle: string): number[] {
  const words: number[] = [];
  for (let at = line.indexOf(needle); at >= 0; at = line.indexOf(needle, at + needle.length)) {
    words.push(...wordsFrom(wordAt(line, at), wordAt(line, at + needle.length - 1)));
  }
  return words;
}

/** Finds a text, letter for letter, in one pass over all ayahs. A line is an ayah's folded words, a space apart. */
export function corpus(lines: readonly string[]): (needle: string) => Hits {
  const text = ` ${lines.join(' \n ')} `;
  const starts = startsOf(lines, 3);

  return (needle) => {
    if (needle === '') return NO_HITS;
    const ranks: AyahId[][] = [[], [], []];
    let ayah = 0;
    let at = text.indexOf(needle);
    while (at >= 0) {
      // A common word is in the very next ayah more often than not.
      ayah = at < starts[ayah + 1]! ? ayah + 1 : partOf(starts, at);
      const end = starts[ayah]!;
      let best = 2;
      while (at >= 0 && at < end) {
        if (text.charCodeAt(at - 1) === SPACE) best = rankOf(true, text.charCodeAt(at + needle.length) === SPACE);
        at = text.indexOf(needle, best === 0 ? end : at + 1);
      }
      ranks[best]!.push(ayah as AyahId);
    }
    return { ranks, wordsIn: (found) => wordsHolding(lines[found - 1]!, needle) };
  };
}
