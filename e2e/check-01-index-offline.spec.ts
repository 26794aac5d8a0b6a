import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('offline, Juz 30 in the index opens its start page with 15 lines, and search works', async ({
  page,
  goOffline,
}) => {
  await goOffline();
  await page.goto('/quran');
  await page.getByRole('tab', { name: 'Juz', exact: true }).click();
  await expect(async () => {
    await page.mouse.move(195, 500);
    await page.mouse.wheel(0, 3000);
    await expect(page.getByTestId('juz-30')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await page.getByTestId('juz-30').click();

  const sheet = page.getByTestId('mushaf-page-582');
  await expect(sheet).toBeVisible();
  await expect(page.getByTestId('ayah-78-1')).toBeAttached();
  const linesWithInk = await sheet
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => {
      const { width, height } = canvas;
      const copy = new OffscreenCanvas(width, height).getContext('2d');
      copy.drawImage(canvas, 0, 0);
      const { data } = copy.getImageData(0, 0, width, height);
      const pixelsOf = (row) => Array.from({ length: width }, (_, column) => (row * width + column) * 4);
      // Opaque and dark, which leaves out the gold ornaments.
      const inkIn = (row) => pixelsOf(row).filter((at) => data[at + 3] > 128 && data[at] < 80).length;
      // Letters join along a baseline, so each line of writing is a peak of ink, well apart from the next.
      // The rules of the surah's frame are no writing.
      const rows = Array.from({ length: height }, (_, row) => ({ row, ink: inkIn(row) })).sort(
        (one, other) => other.ink - one.ink,
      );
      const peaks = [];
      for (const { row, ink } of rows) {
        const isRule = ink > width * 0.65;
        if (!isRule && ink > width / 25 && peaks.every((peak) => Math.abs(peak - row) > height / 19)) peaks.push(row);
      }
      return peaks.length;
    });
  expect(linesWithInk).toBe(15);

  await page.goto(`/search?q=${encodeURIComponent('الحي القيوم')}`);
  await expect(page.getByTestId('search-count')).toHaveText('2');
});
