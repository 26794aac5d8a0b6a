import { readFileSync } from 'node:fs';
import { TEST_FOLDERS } from '../test/test-folders';
import { bar, expectTimeToAdvance, row, watchSound } from './support/audio';
import { button, expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('acceptance 5: progress rises to downloaded, and the surah then plays and seeks offline', async ({
  page,
  server,
  goOffline,
}) => {
  const file = readFileSync(`${TEST_FOLDERS.audio}/husary/001.mp3`);
  let held;
  server.intercept = ({ url }, response) =>
    url.endsWith('001.mp3') && !!(held = response.writeHead(200, { 'Content-Type': 'audio/mpeg' }));
  await watchSound(page);
  await page.goto('/reciters');
  await button(page, /Husary/).click();
  await expect(row(page, 1)).toContainText('Not downloaded');
  await button(page, 'Download Al-Fatihah').click();
  await expect.poll(() => !!held).toBe(true);
  const quarter = Math.ceil(file.length / 4);
  for (const part of [1, 2, 3]) {
    held.write(file.subarray((part - 1) * quarter, part * quarter));
    await expect(row(page, 1)).toContainText(`Downloading ${25 * part}%`);
  }
  held.end(file.subarray(3 * quarter));
  await expect(row(page, 1)).toContainText('Downloaded');

  await goOffline();
  await page.goto('/reciters');
  await expect(button(page, /Husary/)).toContainText('1 surah downloaded');
  await page.goto('/page/1');
  await button(page, 'Play').click();
  await expectTimeToAdvance(page);

  await button(bar(page), 'Pause').click();
  await button(bar(page), /Al-Fatihah/).click();
  await page.getByRole('slider', { name: 'Position' }).press('End');
  await expect(page.getByRole('heading', { name: 'Al-Fatihah 1:6' })).toBeVisible();
  await expect.poll(() => page.evaluate('sound.currentTime')).toBe(6);
});
