import { readFileSync } from 'node:fs';
import { watchSound } from './support/audio';
import { button, expect, test } from './support/test';

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 11: a Rabbana plays, all play in order, and a wallpaper is saved', async ({ page, goOffline }) => {
    await watchSound(page);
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

test('a tap too many on a finished item does not count for the next', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/collections/morning');
  const counter = (slug) => button(page.getByTestId(`item-morning:${slug}`), /^(Count|Done)/);
  await button(page, 'Begin').click();
  await expect(button(page, 'Begin')).not.toBeInViewport();
  await expect(page.getByTestId('item-morning:ayat-al-kursi').locator('canvas').first()).toBeVisible();
  // Each card in turn has its Arabic here.
  await page.mouse.click(195, 300);
  await page.waitForTimeout(200);
  await page.mouse.click(195, 300);
  await expect(page.getByRole('heading', { name: 'Surah Al-Ikhlas' })).toBeInViewport();
  await expect(counter('ayat-al-kursi')).toHaveAccessibleName('Done');
  await expect(counter('al-ikhlas')).toHaveAccessibleName('Count. Left to say: 3');
});

test('at 320 dp with the text doubled, no word of the devotions is broken across lines', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await (await page.context().newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const brokenWords = () =>
    page.locator('#root [dir]:lang(en)').evaluateAll((texts) =>
      texts.flatMap(({ firstChild: node }) =>
        [...(node?.nodeValue ?? '').matchAll(/\p{L}+/gu)]
          .filter(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return range.getClientRects().length > 1;
          })
          .map(([word]) => word),
      ),
    );
  await page.goto('/collections');
  await expect(page.getByText('26', { exact: true })).toBeVisible();
  expect(await brokenWords()).toEqual([]);
  for (const collection of ['after-prayer', 'dua', 'names']) {
    await page.goto(`/collections/${collection}`);
    await expect(
      page
        .getByRole('heading', { level: 2 })
        .or(button(page, /Ar-Raḥmān/))
        .first(),
    ).toBeVisible();
    expect(await brokenWords()).toEqual([]);
  }
  await button(page, /Ar-Raḥmān/).click();
  await expect(button(page, 'Next Name')).toBeVisible();
  expect(await brokenWords()).toEqual([]);
});
