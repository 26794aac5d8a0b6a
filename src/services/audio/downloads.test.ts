import { setImmediate } from 'node:timers/promises';
import { dieAfterCalls } from 'expo-sqlite';
import { serveRecitation } from '@test/fake-recitation';
import { restartServices, wipeServices } from '@test/restart-services';

const queued = () => require('./audio-files').audioFiles();

test('wherever a kill comes, a surah that showed as queued is still queued at the next start', async () => {
  const shownCounts = new Set();
  for (let calls = 0; calls <= 8; calls++) {
    wipeServices();
    serveRecitation({ husary: [1] });
    await require('./catalogue').refreshCatalogue();
    require('@/device/network').setConnection('offline');
    await require('./download-queue').startDownloads();

    dieAfterCalls(calls);
    void require('./downloads').enqueueDownloads('husary', [1]);
    await setImmediate();
    const shown = queued();
    shownCounts.add(shown.length);

    restartServices();
    await require('./audio-files').loadAudioFiles();
    expect(queued()).toEqual(shown);
  }
  expect([...shownCounts]).toEqual([0, 1]);
});

/** Al-Fatihah is downloaded, and the queue is still at work on al-Baqarah. */
async function downloadOneOfTwo() {
  wipeServices();
  serveRecitation({ husary: [1, 2] });
  require('@/device/audio-backend').served.set('audio/husary/002.mp3', () => new Promise(() => {}));
  await require('./catalogue').refreshCatalogue();
  await require('./downloads').enqueueDownloads('husary', [1, 2]);
  await setImmediate();
}

async function statesAfterKill() {
  restartServices();
  await require('./audio-files').loadAudioFiles();
  return Object.fromEntries(queued().map(({ surahId, state }) => [surahId, state]));
}

test('a surah that finished just before a kill is downloaded at the next start', async () => {
  await downloadOneOfTwo();
  expect(await statesAfterKill()).toEqual({ 1: 'downloaded', 2: 'queued' });
});

test('a surah deleted while the queue runs does not come back after a kill', async () => {
  await downloadOneOfTwo();
  await require('./downloads').deleteDownloads(queued());
  expect(await statesAfterKill()).toEqual({ 2: 'queued' });
});
