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
