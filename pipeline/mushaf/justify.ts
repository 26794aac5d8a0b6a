import { LINE_WIDTH, UNITS_PER_EM, WORD_GAP } from '@/domain/mushaf/mushaf-data';
import { touchingGap } from './ink';
import { elongated, joinsOf, SAJDAH_OVERLINE } from './kashida';
import type { Shaped } from './shaper';

export type LineWord = Readonly<{ shaped: Shaped; isMarker: boolean }>;
export type SetLine = Readonly<{ words: readonly Shaped[]; gaps: readonly number[]; scaleX: number }>;

const LEAST_GAP = 0.12 * UNITS_PER_EM;
/** Elongation may take the gaps down to this. */
const SNUG_GAP = 0.17 * UNITS_PER_EM;
/** Paper between the ink of two words. */
const CLEARANCE = 0.07 * UNITS_PER_EM;
const MOST_TATWEELS_PER_JOIN = 7;

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** The least gap before each word but the first. The overlines of a sajdah are meant to join. */
function leastGaps(words: readonly Shaped[]): number[] {
  return words.slice(1).map((word, index) => {
    const before = words[index]!;
    const joins = word.text.includes(SAJDAH_OVERLINE) && before.text.includes(SAJDAH_OVERLINE);
    return joins ? LEAST_GAP : Math.max(LEAST_GAP, touchingGap(before, word) + CLEARANCE);
  });
}

/** Gaps that add up to `room`, all alike but those that must be wider. */
function shareOut(room: number, least: readonly number[]): number[] {
  let [even, left] = [room / least.length, least.length];
  for (const gap of [...least].sort((one, other) => other - one)) {
    if (gap <= even || left === 1) break;
    even = (even * left - gap) / --left;
  }
  return least.map((gap) => Math.max(gap, even));
}

/** Adds tatweel one at a time, always at the join that has least of it for its merit: a little in many words. */
function elongate(natural: readonly Shaped[]): Shaped[] {
  const words = [...natural];
  const tatweels = natural.map(() => new Map<number, number>());
  let joins = natural.flatMap(({ text }, word) => joinsOf(text).map((join) => ({ ...join, word })));
  const widthAt = (gap: number, line: readonly Shaped[]): number =>
    sum(line.map(({ width }) => width)) + gap * (line.length - 1);
  const cost = ({ word, at, merit }: (typeof joins)[number]): number => {
    const here = tatweels[word]!.get(at) ?? 0;
    const elsewhere = sum([...tatweels[word]!.values()]) - here;
    return here * 2.2 + (elsewhere > 0 ? 5 + elsewhere : 0) - merit;
  };

  while (joins.length > 0 && widthAt(WORD_GAP, words) < LINE_WIDTH) {
    const join = joins.reduce((best, other) => (cost(other) < cost(best) ? other : best));
    const count = (tatweels[join.word]!.get(join.at) ?? 0) + 1;
    const tried = new Map(tatweels[join.word]).set(join.at, count);
    const word = count <= MOST_TATWEELS_PER_JOIN ? elongated(natural[join.word]!, tried) : undefined;
    if (word && widthAt(SNUG_GAP, words.with(join.word, word)) <= LINE_WIDTH) {
      tatweels[join.word] = tried;
      // The first tatweel may only undo a ligature, and the next one lengthen it.
      if (word.width > words[join.word]!.width) words[join.word] = word;
    } else {
      joins = joins.filter((other) => other !== join);
    }
  }
  return words;
}

function fitted(line: readonly LineWord[], words: readonly Shaped[]): SetLine {
  const least = leastGaps(words);
  const markers = sum(words.map(({ width }, index) => (line[index]!.isMarker ? width : 0)));
  const letters = sum(words.map(({ width }) => width)) - markers;
  const scaleX = Math.min(1, Math.floor((1000 * (LINE_WIDTH - markers - sum(least))) / letters) / 1000);
  return { words, scaleX, gaps: [0, ...shareOut(LINE_WIDTH - markers - letters * scaleX, least)] };
}

export function justify(line: readonly LineWord[]): SetLine {
  return fitted(line, elongate(line.map(({ shaped }) => shaped)));
}

export function centre(line: readonly LineWord[]): SetLine {
  const words = line.map(({ shaped }) => shaped);
  const gaps = leastGaps(words).map((gap) => Math.max(gap, 1.25 * WORD_GAP));
  const slack = LINE_WIDTH - sum(words.map(({ width }) => width)) - sum(gaps);
  return slack < 0 ? fitted(line, words) : { words, gaps: [slack / 2, ...gaps], scaleX: 1 };
}
