import { number, object, parseJson, pipe, safeParse, string } from 'valibot';
import { recordingFiles } from '@/device/recording-files';
import { timingsSchema, type AyahTiming } from '@/domain/audio/timings';
import type { SurahNumber } from '@/domain/quran/ayah';
import { toSurahNumber } from '@/domain/quran/surah';

// A surah on disk is its recording and a seal, which holds its size and timings. The seal is written only after the
// recording has passed its check, so wherever the app is killed, a recording without one is known to be unfinished.

export type SurahKey = Readonly<{ reciterId: string; surahId: SurahNumber }>;
export type Seal = Readonly<{ sizeBytes: number; timings: readonly AyahTiming[] }>;

const sealSchema = pipe(string(), parseJson(), object({ sizeBytes: number(), timings: timingsSchema }));

export const recordingName = ({ reciterId, surahId }: SurahKey): string => `${reciterId}.${surahId}.mp3`;
const sealName = ({ reciterId, surahId }: SurahKey): string => `${reciterId}.${surahId}.json`;

export function sealSurah(key: SurahKey, { sizeBytes, timings }: Seal): Promise<void> {
  return recordingFiles.writeText(sealName(key), JSON.stringify({ sizeBytes, timings }));
}

/** The seal of a surah that is whole on disk. */
export async function readSeal(key: SurahKey): Promise<Seal | undefined> {
  const [sizeBytes, sealBytes] = await Promise.all([recordingName(key), sealName(key)].map(recordingFiles.sizeOf));
  if (!sizeBytes || !sealBytes) return undefined;
  const seal = safeParse(sealSchema, await recordingFiles.readText(sealName(key)));
  return seal.success && seal.output.sizeBytes === sizeBytes ? (seal.output as unknown as Seal) : undefined;
}

export async function eraseSurah(key: SurahKey): Promise<void> {
  await recordingFiles.remove(sealName(key));
  await recordingFiles.remove(recordingName(key));
}

/** Lists the whole surahs and deletes every other file, so nothing may be downloading meanwhile. */
export async function sweepDisk(): Promise<(SurahKey & Readonly<{ sizeBytes: number }>)[]> {
  const names = await recordingFiles.names();
  const strays = new Set(names);
  const whole = [];
  for (const name of names.filter((each) => each.endsWith('.json'))) {
    const [reciterId = '', number] = name.split('.');
    const surahId = toSurahNumber(Number(number));
    const seal = surahId && (await readSeal({ reciterId, surahId }));
    if (!surahId || !seal) continue;
    whole.push({ reciterId, surahId, sizeBytes: seal.sizeBytes });
    strays.delete(name);
    strays.delete(recordingName({ reciterId, surahId }));
  }
  await Promise.allSettled([...strays].map(recordingFiles.remove));
  return whole;
}
