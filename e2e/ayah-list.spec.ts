import { goTo } from './support/reader';
import { button, expect, test } from './support/test';

async function openTranslation(page, link) {
  await page.goto(link);
  await page.getByRole('switch', { name: 'Translation' }).click();
  await page.locator('[data-testid^=translation-]').first().waitFor();
}

/** Of the one surah in view, the first ayah whose translation shows below the header. */
const topAyah = (page) =>
  page.locator('[data-testid^=translation-]').evaluateAll((texts) => {
    const inView = texts.filter((text) => text.getBoundingClientRect().bottom > 60);
    return Math.min(...inView.map((text) => Number(text.dataset.testid.split(':')[1])));
  });

// Ash-Shu'ara has 227 short ayahs, more than the list holds on either side of where it opens.
for (const { from, to, way } of [
  { from: 210, to: 30, way: -1 },
  { from: 10, to: 190, way: 1 },
]) {
  test(`scrolling from 26:${from} to 26:${to} neither leaps nor stops`, async ({ page }) => {
    await openTranslation(page, `/ayah/26/${from}`);
    await expect.poll(() => topAyah(page)).toBe(from);
    await page.mouse.move(200, 400);
    for (let ayah = from; (to - ayah) * way > 0;) {
      await page.mouse.wheel(0, 600 * way);
      const moved = async () => ((await topAyah(page)) - ayah) * way;
      await expect.poll(async () => (await moved()) > 0 && (await moved()) < 12, { intervals: [30] }).toBe(true);
      ayah = await topAyah(page);
    }
  });
}

test('after a burst of scrolling, the place is the ayah at the top', async ({ page }) => {
  await openTranslation(page, '/ayah/26/220');
  await page.mouse.move(200, 400);
  for (let turn = 0; turn < 60; turn++) await page.mouse.wheel(0, -400);
  await expect(async () => {
    const [, place] = page.url().split('/ayah/26/');
    expect(await topAyah(page)).toBeLessThan(150);
    expect(Math.abs((await topAyah(page)) - Number(place))).toBeLessThan(2);
  }).toPass({ timeout: 10_000 });
});

test('Go to puts its ayah at the top, however far away it is', async ({ page }) => {
  await openTranslation(page, '/ayah/26/200');
  for (const [surah, ayah] of [
    [26, 190],
    [26, 55],
    [27, 60],
    [2, 255],
    [78, 31],
    [2, 255],
    [1, 1],
    [2, 143],
  ]) {
    await goTo(page, `${surah}:${ayah}`);
    await expect(page.getByTestId(`translation-${surah}:${ayah}`)).toBeInViewport();
    await page.waitForTimeout(500);
    expect((await button(page, `Menu of ayah ${surah}:${ayah}`).boundingBox()).y).toBeLessThan(ayah === 1 ? 150 : 60);
    await expect(button(page, `Menu of ayah ${surah}:${ayah}`)).toBeInViewport({ ratio: 0.9 });
  }
});

test('a slight scroll back leaves the place alone, and a longer one moves it', async ({ page }) => {
  await openTranslation(page, '/page/3');
  await page.waitForTimeout(1500);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -40);
  await page.waitForTimeout(500);
  await expect(page).toHaveURL(/page\/3$/);
  await page.mouse.wheel(0, -100);
  await expect(page).toHaveURL(/page\/2\?ayah=2(:|%3A)5$/);
});

test('turning the phone in the middle of a long ayah stays on that ayah', async ({ page }) => {
  await openTranslation(page, '/ayah/2/282');
  await page.waitForTimeout(1500);
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 1300);
  await expect(button(page, 'Menu of ayah 2:282')).not.toBeInViewport();
  for (const [width, height] of [
    [844, 390],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(1500);
    await expect.poll(() => topAyah(page)).toBe(282);
  }
});

test('in an ayah taller than the screen, the word revealed is kept in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openTranslation(page, '/page/48?for=revision');
  for (let word = 0; word < 60; word++) await page.keyboard.press('Space', { delay: 30 });
  await page.keyboard.press('m');
  await expect(page.getByTestId('band-mistake')).toBeInViewport({ ratio: 0.9 });

  await button(page, 'Hide again').click();
  await page.keyboard.press('Space');
  await button(page, 'Mistake').click();
  await expect(page.getByTestId('band-mistake').first()).toBeInViewport({ ratio: 0.9 });
});
