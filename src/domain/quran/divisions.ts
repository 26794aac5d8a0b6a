import structure from '@content/quran/structure.json';
import { rangeOfPart, type AyahId, type AyahRange } from './ayah';
import { partOf } from './part-of';

export const JUZ_COUNT = 30;

export const juzOf = (ayah: AyahId): number => partOf(structure.juzStarts, ayah);
export const juzRange = (juz: number): AyahRange => rangeOfPart(structure.juzStarts, juz);

/** The 240 quarters of the 60 hizbs, counted through the whole Quran. */
export const quarterOf = (ayah: AyahId): number => partOf(structure.quarterStarts, ayah);
export const quarterRange = (quarter: number): AyahRange => rangeOfPart(structure.quarterStarts, quarter);

export type HizbMark = Readonly<{ hizb: number; quartersIn: number }>;

/** The hizb quarter that begins among these ayahs, if one does. */
export function hizbMarkIn({ first, last }: AyahRange): HizbMark | undefined {
  const quarter = quarterOf(last);
  if (quarterRange(quarter).first < first) return undefined;
  return { hizb: Math.ceil(quarter / 4), quartersIn: (quarter - 1) % 4 };
}

export function hasSajdah({ first, last }: AyahRange): boolean {
  return structure.sajdahs.some((ayah) => ayah >= first && ayah <= last);
}
