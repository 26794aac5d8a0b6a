import { atom } from 'jotai';
import { network } from '@/device/network';
import { untilAborted } from '@/device/until-aborted';
import {
  DOWNLOADS_AT_ONCE,
  mayRunOn,
  remainingBytes,
  RETRY_WAITS_MS,
  type AudioFile,
  type Connection,
} from '@/domain/audio/download';
import { store } from '../store';
import {
  audioFiles,
  findAudioFile,
  keepFiles,
  loadAudioFiles,
  showFiles,
  showNow,
  showSoon,
  strikeFinished,
} from './audio-files';
import { refreshCatalogue } from './catalogue';
import { fetchSurah } from './fetch-surah';
import { eraseSurah } from './stored-surahs';

export const connectionAtom = atom<Connection>('unmetered');

/** A file keeps its place here through the waits between attempts, so that they are never drawn out. */
const running = new Map<string, AbortController>();

function wait(ms: number, signal: AbortSignal): Promise<unknown> {
  let timer: ReturnType<typeof setTimeout>;
  const elapsed = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return untilAborted(elapsed, signal).catch(() => clearTimeout(timer));
}

async function download(id: string, signal: AbortSignal): Promise<void> {
  const current = (): AudioFile => findAudioFile(id)!;
  const key = current();
  const onProgress = (exact: number): void => {
    const progress = Math.floor(exact * 100) / 100;
    if (!signal.aborted && progress !== current().progress) showSoon({ ...current(), progress });
  };
  const reservedBytes = (): number => remainingBytes(audioFiles().filter((f) => f.id !== id && running.has(f.id)));

  for (let attempt = 0; !signal.aborted; attempt++) {
    showSoon({ ...asQueued(current()), state: 'downloading', progress: 0 });
    // The failure may have come from a file that has changed since the catalogue was read.
    if (attempt > 0) void refreshCatalogue();
    const { value: sizeBytes, error } = await fetchSurah(key, { signal, reservedBytes, onProgress });
    if (signal.aborted) return eraseSurah(key).catch(console.warn);
    if (error === undefined) return showSoon({ ...asQueued(current()), state: 'downloaded', sizeBytes });

    const failed: AudioFile = { ...asQueued(current()), state: 'failed', error };
    const waitMs = error === 'no-space' ? undefined : RETRY_WAITS_MS[attempt];
    if (waitMs === undefined) return void keepFiles([failed]);
    showFiles([{ ...failed, willRetry: true }]);
    await wait(waitMs, signal);
  }
}

function asQueued({ progress, error, willRetry, ...file }: AudioFile): AudioFile {
  return { ...file, state: 'queued' };
}

function fillFreePlaces(): void {
  const connection = store.get(connectionAtom);
  const ready = audioFiles().filter((file) => file.state === 'queued' && mayRunOn(connection, file));
  for (const { id } of ready.filter((file) => !running.has(file.id)).slice(0, DOWNLOADS_AT_ONCE - running.size)) {
    const job = new AbortController();
    running.set(id, job);
    void download(id, job.signal).finally(() => {
      running.delete(id);
      fillFreePlaces();
      if (running.size > 0) return;
      showNow();
      void strikeFinished();
    });
  }
}

/** Brings what runs into line with the queue and the connection. Every change to either ends with this. */
export function runQueue(): void {
  const connection = store.get(connectionAtom);
  for (const [id, job] of running) {
    const file = findAudioFile(id);
    if (job.signal.aborted || (file && mayRunOn(connection, file))) continue;
    job.abort();
    if (file) showFiles([asQueued(file)]);
  }
  fillFreePlaces();
  showNow();
}

function onConnection(connection: Connection): void {
  store.set(connectionAtom, connection);
  runQueue();
}

let starting: Promise<void> | undefined;

/** Resumes the queue, and follows the connection for as long as the app lives. */
export function startDownloads(): Promise<void> {
  return (starting ??= loadAudioFiles().then(async () => {
    network.watch(onConnection);
    onConnection(await network.connection());
  }));
}
