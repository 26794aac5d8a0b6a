import { ayahRef, type SurahNumber } from '../quran/ayah';
import { juzRange } from '../quran/divisions';
import { SURAHS } from '../quran/surah';

export const MEGABYTE = 1_000_000;
export const DOWNLOADS_AT_ONCE = 2;
export const RETRY_WAITS_MS = [2000, 4000, 8000] as const;
/** What must stay free once a download has ended. */
export const SPARE_BYTES = 50 * MEGABYTE;
/** A request larger than this uses mobile data only if the user says so. */
export const LARGE_BYTES = 20 * MEGABYTE;

export type Connection = 'offline' | 'mobile' | 'unmetered';

/** `missing` and `refused` are the server's answers; `damaged` is a file or timings that fail their check. */
export type DownloadError = 'missing' | 'refused' | 'network' | 'damaged' | 'no-space';

/** A surah that the user has asked for. One that is not downloaded has no record. */
export type AudioFile = Readonly<{
  id: string;
  reciterId: string;
  surahId: SurahNumber;
  sizeBytes: number;
  state: 'queued' | 'downloading' | 'downloaded' | 'failed';
  /** From 0 to 1, while downloading. */
  progress?: number;
  error?: DownloadError;
  /** Set on a failed file during the wait before its next attempt. */
  willRetry?: boolean;
  mayUseMobileData?: boolean;
}>;

export const audioFileId = (reciterId: string, surahId: number): string => `${reciterId}:${surahId}`;

export const isDownloaded = (file: AudioFile | undefined): boolean => file?.state === 'downloaded';

export function isPending(file: AudioFile | undefined): boolean {
  return file?.state === 'queued' || file?.state === 'downloading' || file?.willRetry === true;
}

export function mayRunOn(connection: Connection, file: AudioFile): boolean {
  return connection === 'unmetered' || (connection === 'mobile' && file.mayUseMobileData === true);
}

export function totalBytes(files: readonly Readonly<{ sizeBytes: number }>[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** What these unfinished files have yet to write. */
export function remainingBytes(files: readonly AudioFile[]): number {
  return Math.ceil(files.reduce((sum, { sizeBytes, progress = 0 }) => sum + sizeBytes * (1 - progress), 0));
}

/** How much more free space a download needs; 0 if it fits. */
export function shortfallBytes(sizeBytes: number, freeBytes: number): number {
  return Math.max(0, sizeBytes + SPARE_BYTES - freeBytes);
}

/** Every surah with an ayah in the juz: recordings come only as whole surahs. */
export function surahsOfJuz(juz: number): SurahNumber[] {
  const { first, last } = juzRange(juz);
  return SURAHS.slice(ayahRef(first).surah - 1, ayahRef(last).surah).map(({ number }) => number);
}
