import { ayahsIn, parseAyahKey, type AyahId } from '@/domain/quran/ayah';
import ranges from '../../data/rabbana-ranges.json';

export type RabbanaRange = Readonly<{
  ayahs: readonly AyahId[];
  firstWord: number;
  /** Absent where the dua ends with its ayah. */
  lastWord?: number;
  cutMs: readonly number[];
}>;

export const RABBANA_RANGES: readonly RabbanaRange[] = ranges.map(({ from, to, ...range }) => ({
  ...range,
  ayahs: ayahsIn({ first: parseAyahKey(from)!, last: parseAyahKey(to)! }),
}));
