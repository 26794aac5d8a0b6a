import { recordingFiles } from '@/device/recording-files';
import {
  audioFileId,
  isDownloaded,
  isPending,
  LARGE_BYTES,
  remainingBytes,
  shortfallBytes,
  totalBytes,
  type AudioFile,
} from '@/domain/audio/download';
import type { SurahNumber } from '@/domain/quran/ayah';
import { store } from '../store';
import { audioFiles, findAudioFile, keepFiles, queueFiles, showFiles, strikeFinished } from './audio-files';
import { listedRecording } from './catalogue';
import { connectionAtom, runQueue, startDownloads } from './download-queue';
import { chosenReciterIdAtom } from './reciters';
import { eraseSurah } from './stored-surahs';

export type Enqueued = Readonly<
  | { outcome: 'queued' }
  | { outcome: 'no-space'; sizeBytes: number; shortfallBytes: number }
  | { outcome: 'ask-about-mobile-data'; sizeBytes: number }
>;

/** Those of these surahs that the backend has, and that are neither downloaded nor on their way. */
export function filesToDownload(reciterId: string, surahs: readonly SurahNumber[]): AudioFile[] {
  return surahs.flatMap((surahId) => {
    const [id, recording] = [audioFileId(reciterId, surahId), listedRecording(reciterId, surahId)];
    const known = findAudioFile(id);
    if (!recording || isDownloaded(known) || isPending(known)) return [];
    return { id, reciterId, surahId, sizeBytes: recording.sizeBytes, state: 'queued' as const };
  });
}

async function enqueue(
  reciterId: string,
  surahs: readonly SurahNumber[],
  mayUseMobileData?: boolean,
): Promise<Enqueued> {
  await startDownloads();
  const freeBytes = await recordingFiles.freeBytes();
  const files = filesToDownload(reciterId, surahs);
  const sizeBytes = totalBytes(files);
  if (files.length === 0) return { outcome: 'queued' };

  const shortfall = shortfallBytes(sizeBytes + remainingBytes(audioFiles().filter(isPending)), freeBytes);
  if (shortfall > 0) return { outcome: 'no-space', sizeBytes, shortfallBytes: shortfall };
  const isAllowed = mayUseMobileData ?? (sizeBytes <= LARGE_BYTES || undefined);
  if (isAllowed === undefined && store.get(connectionAtom) === 'mobile') {
    return { outcome: 'ask-about-mobile-data', sizeBytes };
  }
  // Offline play must find this reciter before the list of downloads has been read.
  store.set(chosenReciterIdAtom, (chosen) => chosen ?? reciterId);
  await queueFiles(files.map((file) => ({ ...file, mayUseMobileData: isAllowed })));
  runQueue();
  return { outcome: 'queued' };
}

/** Requests take turns, so that each sees what the one before has queued. */
let lastRequest: Promise<unknown> = Promise.resolve();

/** Queues all of the surahs or none. `mayUseMobileData` is the user's answer, where the first call asked for one. */
export function enqueueDownloads(
  reciterId: string,
  surahs: readonly SurahNumber[],
  mayUseMobileData?: boolean,
): Promise<Enqueued> {
  const request = lastRequest.then(() => enqueue(reciterId, surahs, mayUseMobileData));
  lastRequest = request.catch(() => {});
  return request;
}

/** Lets files that wait for Wi-Fi go ahead. */
export function allowMobileData(files: readonly AudioFile[]): void {
  void keepFiles(files.map((file) => ({ ...file, mayUseMobileData: true })));
  runQueue();
}

/** Takes files off the queue, and clears failures. One that has finished meanwhile stays. */
export function cancelDownloads(files: readonly AudioFile[]): void {
  const ids = files.map(({ id }) => id).filter((id) => !isDownloaded(findAudioFile(id)));
  void keepFiles([], ids);
  runQueue();
}

export async function deleteDownloads(files: readonly AudioFile[]): Promise<void> {
  // A row left in the queue would bring the surah back at the next start.
  await strikeFinished();
  for (const file of files.filter(isDownloaded)) {
    await eraseSurah(file);
    showFiles([], [file.id]);
  }
}
