import { toWesternDigits } from '../digits';
import type { Point } from './place';

export type Axis = keyof Point;
export type CoordinateProblem = 'empty' | 'unreadable' | 'out-of-range' | 'wrong-axis';

const AXES = { latitude: { limit: 90, letters: 'NS' }, longitude: { limit: 180, letters: 'EW' } } as const;
const MAX_LENGTH = 80;

const NUMBER = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
/** Degrees, then perhaps minutes and seconds, with a sign or a hemisphere on either side. */
const ANGLE = new RegExp(`^([NSEW])? ?([+-])? ?${NUMBER} ?(?:° ?(?:${NUMBER} ?' ?(?:${NUMBER} ?")?)?)? ?([NSEW])?$`);

function tidy(text: string): string {
  return toWesternDigits(text)
    .replace(/[º˚]/g, '°')
    .replace(/[″”]|''|′′/g, '"')
    .normalize('NFKC')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[٫۔]/g, '.')
    .replace(/،/g, ',')
    .replace(/؛/g, ';')
    .replace(/[()\s]+/g, ' ')
    .replace(/(\d) ?\. ?(\d)/g, '$1.$2')
    .trim()
    .toUpperCase();
}

export function parseCoordinate(text: string, axis: Axis): number | CoordinateProblem {
  if (text.length > MAX_LENGTH) return 'unreadable';
  if (tidy(text) === '') return 'empty';
  const match = ANGLE.exec(tidy(text).replace(/(\d) ?, ?(\d)/, '$1,$2'));
  if (!match) return 'unreadable';
  const [, before, sign, ...rest] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = rest.slice(0, 3).map((part) => Number(part?.replace(',', '.') ?? 0));
  const letter = before ?? rest[3];
  if ((before && rest[3]) || (letter && sign) || minutes >= 60 || seconds >= 60) return 'unreadable';
  if (letter && !AXES[axis].letters.includes(letter)) return 'wrong-axis';
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > AXES[axis].limit) return 'out-of-range';
  return size !== 0 && (sign === '-' || letter === 'S' || letter === 'W') ? -size : size;
}

/**
 * The latitude and longitude of a pair such as `51.5074, -0.1278`, as texts whose range is still unchecked.
 * Text that reads as one number, such as `51,5074`, or that can be split in two ways, is no pair.
 */
export function splitPair(text: string): Readonly<Record<Axis, string>> | undefined {
  if (text.length > MAX_LENGTH) return undefined;
  const tidied = tidy(text);
  if (ANGLE.test(tidied)) return undefined;
  // The plainest separator that splits the text decides.
  for (const separator of [/ ?[;/] ?|, /g, / ?, ?| /g]) {
    const splits = [...tidied.matchAll(separator)]
      .map(({ 0: gap, index }) => [tidied.slice(0, index), tidied.slice(index + gap.length)] as const)
      .filter((halves) => halves.every((half) => ANGLE.test(half) && !/^,|[NSEW].*[NSEW]/.test(half)))
      .filter(([first, second]) => /[NSEW]/.test(first) === /[NSEW]/.test(second));
    if (splits.length !== 1) continue;
    const [first, second] = splits[0]!;
    return /[EW]/.test(first) ? { latitude: second, longitude: first } : { latitude: first, longitude: second };
  }
  return undefined;
}

const FRACTION_OR_LETTER = /\d[.,]\d|[NSEW]/;

/**
 * The two fields' texts, once a pair pasted into either is shared out. Whole numbers are no pair, since `31, 52` is likelier
 * a decimal comma with a stray space. While the other field holds something else, both halves must be unmistakable.
 */
export function shareOutPair(texts: Readonly<Record<Axis, string>>): Readonly<Record<Axis, string>> {
  const pairIn = (text: string, other: string): ReturnType<typeof splitPair> => {
    const pair = splitPair(text);
    const isAlone = tidy(other) === '' || tidy(other) === tidy(text);
    const unmistakable = Object.values(pair ?? {}).filter((half) => FRACTION_OR_LETTER.test(half));
    return unmistakable.length >= (isAlone ? 1 : 2) ? pair : undefined;
  };
  return pairIn(texts.latitude, texts.longitude) ?? pairIn(texts.longitude, texts.latitude) ?? texts;
}

/** The point, or else what is wrong with each of its two texts. */
export function readPoint(
  texts: Readonly<Record<Axis, string>>,
): Readonly<{ point?: Point; problems: Partial<Record<Axis, CoordinateProblem>> }> {
  const latitude = parseCoordinate(texts.latitude, 'latitude');
  const longitude = parseCoordinate(texts.longitude, 'longitude');
  if (typeof latitude === 'number' && typeof longitude === 'number')
    return { point: { latitude, longitude }, problems: {} };
  const problem = (parsed: number | CoordinateProblem): CoordinateProblem | undefined =>
    typeof parsed === 'number' ? undefined : parsed;
  return { problems: { latitude: problem(latitude), longitude: problem(longitude) } };
}
