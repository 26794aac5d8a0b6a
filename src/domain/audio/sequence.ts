import { ayahIdAt, ayahRef, type AyahId } from '../quran/ayah';
import { surah, type Surah } from '../quran/surah';
import type { AyahTiming } from './timings';

export const REPEAT_MODES = ['off', 'ayah', 'surah'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

/** One stretch of a surah's file. A basmala belongs to the ayah that it opens. An echo is an ayah's length of silence. */
export type Step = Readonly<{ ayah: AyahId; part: 'basmala' | 'ayah' | 'echo' }>;

export const surahOf = (ayah: AyahId): Surah => surah(ayahRef(ayah).surah);

function opensWithBasmala(ayah: AyahId): boolean {
  return surahOf(ayah).first === ayah && surahOf(ayah).opensWithBasmala;
}

/** How an ayah begins for someone who comes to it, as against repeating it. */
export const arrivingAt = (ayah: AyahId): Step => ({ ayah, part: opensWithBasmala(ayah) ? 'basmala' : 'ayah' });

/** Undefined at the end of the Quran. */
export function stepAfter({ ayah, part }: Step, repeat: RepeatMode): Step | undefined {
  if (part === 'basmala' || repeat === 'ayah') return { ayah, part: 'ayah' };
  const { first, last } = surahOf(ayah);
  const next = ayah === last && repeat === 'surah' ? first : ayahIdAt(ayah + 1);
  return next && arrivingAt(next);
}

export type Span = Readonly<{ startMs: number; endMs: number }>;

export function spanOf({ ayah, part }: Step, timings: readonly AyahTiming[]): Span {
  const timing = timings[ayah - timings[0]!.ayahId]!;
  return part === 'basmala' ? { startMs: 0, endMs: timing.startMs } : timing;
}

export function stepAt(positionMs: number, timings: readonly AyahTiming[]): Step {
  const timing = timings.find(({ endMs }) => positionMs < endMs) ?? timings.at(-1)!;
  return positionMs < timings[0]!.startMs ? arrivingAt(timing.ayahId) : { ayah: timing.ayahId, part: 'ayah' };
}

/** Whether `next` simply comes next in the file, so that the sound needs no touching. */
export function followsOn(step: Step, next: Step): boolean {
  if (next.part !== 'ayah' || step.part === 'echo' || surahOf(step.ayah) !== surahOf(next.ayah)) return false;
  return next.ayah === (step.part === 'basmala' ? step.ayah : step.ayah + 1);
}
