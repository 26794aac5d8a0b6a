import { atom, type Atom } from 'jotai';
import { audioFileId, isDownloaded, type AudioFile, type DownloadError } from '@/domain/audio/download';
import type { SurahNumber } from '@/domain/quran/ayah';
import { commit, storedTable } from '../db/stored-table';
import { audioFilesTable } from '../db/tables/audio-files';
import { store } from '../store';
import { eraseSurah, readSeal, sweepDisk } from './stored-surahs';

const SHOW_WITHIN_MS = 250;

/** By id, in the order of the queue. Empty until `loadAudioFiles` has ended. */
const known = new Map<string, AudioFile>();

export const audioFiles = (): AudioFile[] => [...known.values()];
export const findAudioFile = (id: string): AudioFile | undefined => known.get(id);

/** The screens' copy, which may be a moment behind while the queue runs. */
export const audioFilesAtom = atom<ReadonlyMap<string, AudioFile>>(new Map());

/** One surah's state; undefined means not downloaded. Each call makes an atom, so a component memoises it. */
export function audioFileAtom(reciterId: string, surahId: SurahNumber): Atom<AudioFile | undefined> {
  return atom((get) => get(audioFilesAtom).get(audioFileId(reciterId, surahId)));
}

const table = storedTable(audioFilesTable);
let nextPosition = 0;
let showing: ReturnType<typeof setTimeout> | undefined;

export function showNow(): void {
  clearTimeout(showing);
  showing = undefined;
  store.set(audioFilesAtom, new Map(known));
}

/** For the queue's own steps, which can come faster than a screen is drawn. */
export function showSoon(file: AudioFile): void {
  known.set(file.id, file);
  showing ??= setTimeout(showNow, SHOW_WITHIN_MS);
}

/** For what need not outlast a restart. */
export function showFiles(files: readonly AudioFile[], droppedIds: readonly string[] = []): void {
  for (const id of droppedIds) known.delete(id);
  for (const file of files) known.set(file.id, file);
  showNow();
}

const idsOf = (files: readonly AudioFile[]): string[] => files.map(({ id }) => id);

async function save(files: readonly AudioFile[], droppedIds: readonly string[] = []): Promise<void> {
  const put = files.map(({ id, reciterId, surahId, sizeBytes, error = null, mayUseMobileData = false }) => {
    return { id, reciterId, surahId, sizeBytes, error, mayUseMobileData, position: nextPosition++ };
  });
  await commit([{ table: audioFilesTable, put, remove: droppedIds }]);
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

/** Takes downloaded surahs off the kept queue, in one transaction. It can wait, since a seal outranks a row. */
export async function strikeFinished(): Promise<void> {
  const finished = (await table.all()).filter(({ id }) => isDownloaded(known.get(id)));
  if (finished.length > 0) await table.remove(finished.map(({ id }) => id));
}

async function load(): Promise<void> {
  // The database comes first: on the web, opening it makes any other tab step aside and end its downloads.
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
  await strikeFinished();
}

let loading: Promise<void> | undefined;

/** Reads the queue and what is really on disk, once. */
export function loadAudioFiles(): Promise<void> {
  return (loading ??= load().catch((error: unknown) => console.warn('The downloads could not be read.', error)));
}

/** Drops a reciter's surahs that the system has cleared or cut since the app started. */
export async function recheckDisk(reciterId: string): Promise<void> {
  for (const file of audioFiles().filter((each) => each.reciterId === reciterId && isDownloaded(each))) {
    if ((await readSeal(file)) || known.get(file.id) !== file) continue;
    await eraseSurah(file);
    showFiles([], [file.id]);
  }
}
