import { readFileSync } from 'node:fs';
import { button, expect, test } from './support/test';

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: a Rabbana plays, all play in order, and a wallpaper is saved', async ({ page, goOffline }) => {
    await page.addInitScript(`
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () { return play.call((globalThis.sound = this)); };`);
    await goOffline();
    await page.goto('/collections/rabbana');
    await expect(page.getByTestId('collection-count')).toHaveText('40');
    await button(page, 'Play Rabbana 1').click();
    await expect.poll(() => page.evaluate('globalThis.sound?.currentTime'), { intervals: [20] }).toBeGreaterThan(0.1);

    await button(page, 'Play all in order').click();
    await expect.poll(() => button(page, 'Pause Rabbana 3').count(), { intervals: [50], timeout: 60_000 }).toBe(1);

    await page.goto('/wallpapers');
    await button(page, 'Ar-Rahman').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save to gallery').click()]);
    const png = readFileSync(await download.path());
    expect([download.suggestedFilename(), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
      'quran-wallpaper-ar-rahman.png',
      1290,
      2796,
    ]);
  });
});

test('azkar move on at zero, and Continue finds the place after a reload', async ({ page }) => {
  await page.clock.setFixedTime('2027-03-10T17:00Z');
  await page.goto('/');
  await page.getByTestId('azkar-suggestion').click();
  const heading = (name) => page.getByRole('heading', { name });
  const counter = (slug) => button(page.getByTestId(`item-evening:${slug}`), /^Count/);
  await counter('ayat-al-kursi').click();
  await expect(heading('The last two ayahs of Al-Baqarah')).toBeInViewport();
  await counter('end-of-al-baqarah').click();
  await expect(heading('Surah Al-Ikhlas')).toBeInViewport();

  await page.reload();
  await expect(page.getByRole('main').getByText('2 of 24 done')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading('Surah Al-Ikhlas')).toBeInViewport();
});

test('a Name opens in detail, and leads to its ayah in translation and in the reader', async ({ page }) => {
  await page.goto('/collections/names');
  await expect(page.getByTestId('collection-count')).toHaveText('99');
  await button(page, /Ar-Raḥīm/).click();
  await button(page, 'Next Name').click();
  await expect(page.getByText('All rule and all command are His.')).toBeVisible();
  await button(page, 'Translation of the ayah').click();
  await expect(page.getByText(/the Sovereign, the Pure/)).toBeVisible();
  await button(page, 'Close').last().click();
  await button(page, 'Open in the reader').click();
  await expect(page.getByTestId('mushaf-page-548')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
