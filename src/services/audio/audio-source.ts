import { parseJson, pipe, safeParse, string, type GenericSchema } from 'valibot';
import { audioBackend } from '@/device/audio-backend';
import { CATALOGUE_PATH, catalogueSchema, surahPath, timingsPath, type ListedReciter } from '@/domain/audio/catalogue';
import type { DownloadError } from '@/domain/audio/download';
import { timingsSchema, type TimingRecord } from '@/domain/audio/timings';

export type Answer<T> = Readonly<{ value: T; error?: undefined } | { value?: undefined; error: DownloadError }>;

export type AudioSource = Readonly<{
  /** Each reciter, with the size and checksum of each surah. */
  listReciters: () => Promise<Answer<ListedReciter[]>>;
  getSurahUri: (reciterId: string, surahId: number) => string;
  getTimings: (reciterId: string) => Promise<Answer<TimingRecord[]>>;
}>;

const TIMEOUT_MS = 30_000;

export const errorForStatus = (status: number): DownloadError => (status === 404 ? 'missing' : 'refused');

const urlOf = (path: string): string => `${audioBackend.address()?.replace(/\/+$/, '')}/audio/${path}`;

async function getJson<T>(path: string, schema: GenericSchema<unknown, T>): Promise<Answer<T>> {
  if (audioBackend.address() === undefined) return { error: 'missing' };
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await audioBackend.get(urlOf(path), request.signal);
    if (!response.ok) return { error: errorForStatus(response.status) };
    const parsed = safeParse(pipe(string(), parseJson(), schema), await response.text());
    return parsed.success ? { value: parsed.output } : { error: 'damaged' };
  } catch {
    return { error: 'network' };
  } finally {
    clearTimeout(timer);
  }
}

/** The backend at `audioBackend.address()`, which in tests is a server on loopback. */
export const audioSource: AudioSource = {
  listReciters: async () => {
    const { value, error } = await getJson(CATALOGUE_PATH, catalogueSchema);
    return error === undefined ? { value: value.reciters } : { error };
  },
  getSurahUri: (reciterId, surahId) => urlOf(surahPath(reciterId, surahId)),
  getTimings: (reciterId) => getJson(timingsPath(reciterId), timingsSchema),
};
