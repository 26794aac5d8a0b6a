import { serveRecitation } from '@test/fake-recitation';
import { served } from '@/device/audio-backend';
import { disk } from '@/device/recording-files';
import { isDownloaded } from '@/domain/audio/download';
import { store } from '../store';
import { audioFiles, audioFilesAtom } from './audio-files';
import { refreshCatalogue } from './catalogue';
import { cancelDownloads, deleteDownloads, enqueueDownloads } from './downloads';

const ALL = Array.from({ length: 114 }, (_, index) => index + 1);
const FATIHAH = 'audio/husary/001.mp3';

async function download(surahs, seconds = 200) {
  const queued = enqueueDownloads('husary', surahs);
  await jest.advanceTimersByTimeAsync(seconds * 1000);
  await queued;
}

/** Answers with a fault, and gives the seconds at which it was asked. */
function spoil(path, answer) {
  const [body, start, askedAt] = [served.get(path), Date.now(), []];
  served.set(path, () => answer(body, askedAt.push(Math.round((Date.now() - start) / 1000))));
  return askedAt;
}

beforeEach(async () => {
  jest.useFakeTimers();
  cancelDownloads(audioFiles());
  await deleteDownloads(audioFiles());
  serveRecitation({ husary: ALL }, () => 1000);
  await refreshCatalogue();
});

test.each([
  { fault: 'a 403', answer: () => 403, error: 'refused' },
  { fault: 'a 404', answer: () => 404, error: 'missing' },
  { fault: 'a 500', answer: () => 500, error: 'refused' },
  { fault: 'a reset', answer: () => Promise.reject(new Error('reset')), error: 'network' },
  { fault: 'a cut file', answer: (body) => body.slice(1), error: 'damaged' },
  { fault: 'a longer file', answer: (body) => `${body}!`, error: 'damaged' },
  { fault: 'a changed byte', answer: (body) => `!${body.slice(1)}`, error: 'damaged' },
  { fault: 'an HTML page', answer: () => '<html></html>', error: 'damaged' },
])('$fault is tried again after 2, 4 and 8 s, and leaves nothing', async ({ answer, error }) => {
  const askedAt = spoil(FATIHAH, answer);
  await download([1]);
  expect(askedAt).toEqual([0, 2, 6, 14]);
  expect(audioFiles()).toMatchObject([{ state: 'failed', error }]);
  expect(disk.files.size).toBe(0);
});

test('a stall is given up after 30 s, and tried again after the same waits', async () => {
  const askedAt = spoil(FATIHAH, () => new Promise(() => {}));
  await download([1]);
  expect(askedAt).toEqual([0, 32, 66, 104]);
  expect(audioFiles()).toMatchObject([{ state: 'failed', error: 'network' }]);
  expect(disk.files.size).toBe(0);
});

test('a file that is good at the last retry is downloaded', async () => {
  spoil(FATIHAH, (body, attempt) => (attempt < 4 ? 500 : body));
  await download([1]);
  expect(audioFiles()).toMatchObject([{ state: 'downloaded' }]);
});

test('a surah is not downloaded without sound timings', async () => {
  served.set('audio/husary/timings.json', JSON.stringify([{ ayahId: 1, startMs: 0, endMs: 5000 }]));
  await download([1]);
  expect(audioFiles()).toMatchObject([{ state: 'failed', error: 'damaged' }]);
  expect(disk.files.size).toBe(0);
});

test('a disk that fills on the way says so, and is not tried again', async () => {
  const askedAt = spoil(FATIHAH, () => Promise.reject(new Error('write failed: ENOSPC (No space left on device)')));
  await download([1]);
  expect(askedAt).toEqual([0]);
  expect(audioFiles()).toMatchObject([{ state: 'failed', error: 'no-space' }]);
  expect(disk.files.size).toBe(0);
});

test('of two requests made at once, the second counts the space that the first will take', async () => {
  disk.freeBytes = 50_001_500;
  const requests = Promise.all([enqueueDownloads('husary', [1]), enqueueDownloads('husary', [2])]);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await requests).toMatchObject([{ outcome: 'queued' }, { outcome: 'no-space', shortfallBytes: 500 }]);
});

test('with surah 42 missing on the server, Download all finishes the other 113', async () => {
  served.delete('audio/husary/042.mp3');
  await download(ALL);
  expect(audioFiles().filter(isDownloaded)).toHaveLength(113);
  expect(audioFiles().filter((file) => !isDownloaded(file))).toMatchObject([{ surahId: 42, error: 'missing' }]);
});

test('screens hear of a burst of finished surahs once, within a quarter of a second', async () => {
  spoil('audio/husary/114.mp3', () => new Promise(() => {}));
  await enqueueDownloads('husary', ALL);
  const counts = [];
  const stop = store.sub(audioFilesAtom, () =>
    counts.push([...store.get(audioFilesAtom).values()].filter(isDownloaded).length),
  );
  await jest.advanceTimersByTimeAsync(250);
  stop();
  expect(counts).toEqual([113]);
});
