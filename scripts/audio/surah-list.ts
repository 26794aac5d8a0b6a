import { toWesternDigits } from '@/domain/digits';
import { SURAHS, type Surah } from '@/domain/quran/surah';

/** Such as `1,112-114`. Nothing means all. Undefined if any part is not a surah or a rising range of them. */
export function parseSurahList(text: string): readonly Surah[] | undefined {
  const parts = toWesternDigits(text)
    .replace(/\s*[-–]\s*/g, '-')
    .split(/[\s,،;]+/)
    .filter(Boolean);
  const ranges = parts
    .map((part) => /^(\d+)(?:-(\d+))?$/.exec(part))
    .map((match) => [Number(match?.[1]), Number(match?.[2] ?? match?.[1])] as const);
  if (!ranges.every(([from, to]) => from >= 1 && from <= to && to <= SURAHS.length)) return undefined;
  return SURAHS.filter(
    ({ number }) => ranges.length === 0 || ranges.some(([from, to]) => number >= from && number <= to),
  );
}
