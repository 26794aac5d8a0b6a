import { atom, type Atom } from 'jotai';
import { audioFileId, isDownloaded, type AudioFile, type DownloadError } from '@/domain/audio/download';
import type { SurahNumber } from '@/domain/quran/ayah';
import { commit, storedTable } from '../db/stored-table';
import { audioFilesTable } from '../db/tables/audio-files';
import { store } from '../store';
import { eraseSurah, readSeal, sweepDisk } from './stored-surahs';

/** By id, in the order of the queue. Empty until `loadAudioFiles` has ended. */
export const audioFilesAtom = atom<ReadonlyMap<string, AudioFile>>(new Map());

/** One surah's state; undefined means not downloaded. Each call makes an atom, so a component memoises it. */
export function audioFileAtom(reciterId: string, surahId: SurahNumber): Atom<AudioFile | undefined> {
  return atom((get) => get(audioFilesAtom).get(audioFileId(reciterId, surahId)));
}

export const audioFiles = (): AudioFile[] => [...store.get(audioFilesAtom).values()];

let nextPosition = 0;

/** For what need not outlast a restart, such as progress. */
export function showFiles(files: readonly AudioFile[], droppedIds: readonly string[] = []): void {
  const all = new Map(store.get(audioFilesAtom));
  for (const id of droppedIds) all.delete(id);
  for (const file of files) all.set(file.id, file);
  store.set(audioFilesAtom, all);
}

const idsOf = (files: readonly AudioFile[]): string[] => files.map(({ id }) => id);

async function save(files: readonly AudioFile[], droppedIds: readonly string[] = []): Promise<void> {
  const put = files
    .filter((file) => !isDownloaded(file))
    .map(({ id, reciterId, surahId, sizeBytes, error = null, mayUseMobileData = false }) => {
      return { id, reciterId, surahId, sizeBytes, error, mayUseMobileData, position: nextPosition++ };
    });
  await commit([{ table: audioFilesTable, put, remove: [...droppedIds, ...idsOf(files.filter(isDownloaded))] }]);
}

/** Puts files at the end of the list and drops others at once, and then keeps the change. */
export function keepFiles(files: readonly AudioFile[], droppedIds: readonly string[] = []): Promise<void> {
  showFiles(files, [...droppedIds, ...idsOf(files)]);
  return save(files, droppedIds);
}

/** Puts files at the end of the list only after the commit, so that whatever shows as queued outlasts a kill. */
export async function queueFiles(files: readonly AudioFile[]): Promise<void> {
  await save(files);
  showFiles(files, idsOf(files));
}

async function load(): Promise<void> {
  // The database comes first: on the web, opening it makes any other tab step aside and end its downloads.
  const table = storedTable(audioFilesTable);
  const rows = [...(await table.all())].sort((a, b) => a.position - b.position);
  nextPosition = (rows.at(-1)?.position ?? 0) + 1;
  const unfinished = rows.map(({ position, error, surahId, ...row }): AudioFile => {
    const outcome = error ? { state: 'failed' as const, error: error as DownloadError } : { state: 'queued' as const };
    return { ...row, ...outcome, surahId: surahId as SurahNumber };
  });
  const whole = (await sweepDisk()).map((key): AudioFile => {
    return { ...key, id: audioFileId(key.reciterId, key.surahId), state: 'downloaded' };
  });
  showFiles([...unfinished, ...whole]);
  // The app was killed between sealing these and striking them from the queue.
  const finished = rows.filter(({ id }) => isDownloaded(store.get(audioFilesAtom).get(id)));
  if (finished.length > 0) await table.remove(finished.map(({ id }) => id));
}

let loading: Promise<void> | undefined;

/** Reads the queue and what is really on disk, once. */
export function loadAudioFiles(): Promise<void> {
  return (loading ??= load().catch((error: unknown) => console.warn('The downloads could not be read.', error)));
}

/** Drops a reciter's surahs that the system has cleared or cut since the app started. */
export async function recheckDisk(reciterId: string): Promise<void> {
  for (const file of audioFiles().filter((each) => each.reciterId === reciterId && isDownloaded(each))) {
    if ((await readSeal(file)) || store.get(audioFilesAtom).get(file.id) !== file) continue;
    await eraseSurah(file);
    showFiles([], [file.id]);
  }
}
