import type { AyahId } from '../quran/ayah';
import type { Form } from './mushaf-data';

export type Size = Readonly<{ width: number; height: number }>;
export type Point = Readonly<{ x: number; y: number }>;
export type Box = Point & Size;

/** A form with its left edge and baseline. */
export type PlacedForm = Readonly<{ form: Form; x: number; baseline: number; em: number; scaleX: number }>;

export type WordRef = Readonly<{ ayah: AyahId; /** From 1. */ word: number }>;

/** Its box is as tall as its line. */
export type PlacedWord = PlacedForm & Box & WordRef & Readonly<{ isMarker: boolean; isStretched: boolean }>;

/** An SVG path, filled or, if it has a width, stroked. */
export type Ornament = Readonly<{
  path: string;
  tone: 'gold' | 'accent' | 'accentSoft' | 'page';
  strokeWidth?: number;
}>;

/** A page or a flowed passage, in dp from its top left corner. */
export type Layout = Size &
  Readonly<{
    words: readonly PlacedWord[];
    /** Surah titles and basmalas. */
    labels: readonly PlacedForm[];
    ornaments: readonly Ornament[];
  }>;

/** One continuous band per line for each run of words that `includes` picks. */
export function bandsOf(layout: Layout, includes: (word: PlacedWord) => boolean): Box[] {
  const bands: Box[] = [];
  let open: Box | undefined;
  for (const word of layout.words) {
    if (!includes(word)) {
      open = undefined;
      continue;
    }
    const padding = word.em * 0.1;
    const right = open?.y === word.y ? open.x + bands.pop()!.width : word.x + word.width + padding;
    open = { x: word.x - padding, y: word.y, width: right - word.x + padding, height: word.height };
    bands.push(open);
  }
  return bands;
}

/** The word at a point, or the nearest on that line if the point falls just beside one. */
export function wordAt(layout: Layout, { x, y }: Point): PlacedWord | undefined {
  const distance = (word: PlacedWord): number => Math.max(word.x - x, x - word.x - word.width);
  return layout.words
    .filter((word) => y >= word.y && y < word.y + word.height && distance(word) < word.em)
    .sort((one, other) => distance(one) - distance(other))[0];
}
