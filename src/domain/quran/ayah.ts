import structure from '@content/quran/structure.json';
import { parseWholeNumber } from '../digits';
import { partOf } from './part-of';

export const AYAH_COUNT = 6236;

/** An ayah's place in the whole Quran, from 1 to 6,236. */
export type AyahId = number & { readonly brand: 'AyahId' };
export type SurahNumber = number & { readonly brand: 'SurahNumber' };

/** Both ends are included. */
export type AyahRange = Readonly<{ first: AyahId; last: AyahId }>;

export const FIRST_AYAH = 1 as AyahId;

export function ayahIdAt(value: number): AyahId | undefined {
  return Number.isInteger(value) && value >= 1 && value <= AYAH_COUNT ? (value as AyahId) : undefined;
}

/** The ayahs of a part, counted from 1, given the first ayahs of all parts. */
export function rangeOfPart(starts: readonly number[], part: number): AyahRange {
  return { first: starts[part - 1] as AyahId, last: ((starts[part] ?? AYAH_COUNT + 1) - 1) as AyahId };
}

export function toAyahId(surah: number, ayah: number): AyahId | undefined {
  if (structure.surahStarts[surah - 1] === undefined || ayah < 1) return undefined;
  const { first, last } = rangeOfPart(structure.surahStarts, surah);
  return first + ayah - 1 <= last ? ayahIdAt(first + ayah - 1) : undefined;
}

export function ayahRef(id: AyahId): Readonly<{ surah: SurahNumber; ayah: number }> {
  const surah = partOf(structure.surahStarts, id) as SurahNumber;
  return { surah, ayah: id - structure.surahStarts[surah - 1]! + 1 };
}

/** Such as `2:255`. */
export function ayahKey(id: AyahId): string {
  const { surah, ayah } = ayahRef(id);
  return `${surah}:${ayah}`;
}

export function parseAyahKey(key: string): AyahId | undefined {
  const [surah, ayah, ...rest] = key.split(':').map(parseWholeNumber);
  return surah && ayah && rest.length === 0 ? toAyahId(surah, ayah) : undefined;
}

export function ayahsIn({ first, last }: AyahRange): AyahId[] {
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) as AyahId);
}
