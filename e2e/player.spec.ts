import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { TEST_FOLDERS } from '../test/test-folders';
import { bar, watchSound } from './support/audio';
import { startListening, tonesHeard } from './support/ear';
import { button, expect, test } from './support/test';

test('the page turns with the recitation, and the translation view scrolls with it', async ({ page }) => {
  await page.goto('/ayah/2/4');
  await button(page, 'Play').click();
  await expect(page.getByTestId('mushaf-page-3')).toBeVisible();
  await expect(page.locator('[data-testid^=band-reciting]').first()).toBeInViewport();

  await page.getByRole('switch', { name: 'Translation' }).click();
  await expect(bar(page)).toContainText(/Al-Baqarah 2:1[2-9]/);
  await button(bar(page), 'Pause').click();
  const [, ayah] = /2:(\d+)/.exec(await bar(page).innerText());
  await expect(page.getByTestId(`band-reciting-${7 + Number(ayah)}`).first()).toBeInViewport();
});

test('113 runs into 114 with one basmala between', async ({ page }) => {
  await page.goto('/ayah/113/5');
  await startListening(page);
  await button(page, 'Play').click();
  await expect(bar(page)).toContainText(/114:[3-6]/);
  expect((await tonesHeard(page)).slice(0, 3)).toEqual(['ayah 5 × 1', 'basmala × 1', 'ayah 1 × 1']);
});

test('on a slow link the player waits for the rest of an ayah, and skips nothing', async ({ page, server }) => {
  const file = readFileSync(`${TEST_FOLDERS.audio}/husary/067.mp3`);
  let held;
  server.intercept = ({ url }, response) => {
    if (!url.endsWith('067.mp3')) return false;
    held = response.writeHead(200, { 'Content-Type': 'audio/mpeg', 'Content-Length': file.length });
    held.write(file.subarray(0, 70_000));
    return true;
  };
  await watchSound(page);
  await page.goto('/page/562');
  await button(page, 'Play').click();
  await page.waitForFunction('globalThis.sound?.currentTime > 0');
  await page.evaluate(
    "sound.playbackRate = 4, new Promise((starved) => sound.addEventListener('waiting', () => starved()))",
  );
  const stoodAt = await page.evaluate('sound.currentTime');
  await expect(button(bar(page), 'Pause')).toBeVisible();
  held.end(file.subarray(70_000));
  await expect.poll(() => page.evaluate('sound.currentTime')).toBeGreaterThan(stoodAt + 1);
  expect(await page.evaluate('[sound.played.length, sound.played.start(0)]')).toEqual([1, 0]);
});

test('the audio screens pass axe', async ({ page }) => {
  const expectAccessible = async () => expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/drill');
  await expect(button(page, 'Start the drill')).toBeVisible();
  await expectAccessible();
  await page.goto('/downloads/husary');
  await button(page, 'Play Al-Baqarah').click();
  await expect(bar(page)).toBeVisible();
  await expectAccessible();
  await button(bar(page), /Al-Baqarah/).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await expectAccessible();
});
