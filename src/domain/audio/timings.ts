import { array, integer, minValue, number, object, pipe, type InferOutput } from 'valibot';
import type { AyahId, AyahRange } from '../quran/ayah';

const milliseconds = pipe(number(), minValue(0));

/** `timings.json`: every ayah that a reciter's files hold, each timed from the start of its surah's file. */
export const timingsSchema = array(
  object({ ayahId: pipe(number(), integer()), startMs: milliseconds, endMs: milliseconds }),
);

export type TimingRecord = InferOutput<typeof timingsSchema>[number];

/** The basmala that opens a surah lies before its first ayah's `startMs`. */
export type AyahTiming = Readonly<{ ayahId: AyahId; startMs: number; endMs: number }>;

/** How far a file's stated length may fall short of its last ayah's end, through rounding to whole frames. */
const SLACK_MS = 100;

/** A surah's timings in order, or nothing unless each ayah has one and they fit a file of this length. */
export function surahTimings(
  records: readonly TimingRecord[],
  { first, last }: AyahRange,
  durationMs: number,
): readonly AyahTiming[] | undefined {
  const own = records.filter(({ ayahId }) => ayahId >= first && ayahId <= last).sort((a, b) => a.ayahId - b.ayahId);
  const isSound = own.every(
    ({ ayahId, startMs, endMs }, index) =>
      ayahId === first + index &&
      startMs >= (own[index - 1]?.endMs ?? 0) &&
      endMs > startMs &&
      endMs <= durationMs + SLACK_MS,
  );
  return isSound && own.length === last - first + 1 ? (own as AyahTiming[]) : undefined;
}
