import { drag, goTo, inkOn, longPress, pageInView } from './support/reader';
import { button, expect, test } from './support/test';

test('pages turn onward to the left by key, button and swipe, and a reload stays on the page', async ({ page }) => {
  await page.goto('/page/10');
  await pageInView(page, 10);
  await page.keyboard.press('ArrowLeft');
  await pageInView(page, 11);
  await button(page, 'Next page').click();
  await pageInView(page, 12);
  await drag(page, { x: 60, y: 400 }, { x: 220, y: 0 });
  await expect(page.getByTestId('mushaf-page-13')).toBeInViewport({ ratio: 0.99 });
  await drag(page, { x: 300, y: 400 }, { x: -220, y: 0 });
  await expect(page.getByTestId(/^mushaf-page-/)).toHaveAttribute('data-testid', 'mushaf-page-12');
  await page.reload();
  await pageInView(page, 12);
  expect(await inkOn(page, 12)).toBeGreaterThan(0.04);
});

test('a screen turned on its side shows two pages, the odd one on the right, and turns by two', async ({ page }) => {
  await page.goto('/page/602');
  await expect(page.locator('canvas')).toHaveCount(3);
  await page.setViewportSize({ width: 1280, height: 800 });
  await pageInView(page, 601);
  await pageInView(page, 602);
  const [odd, even] = await Promise.all(
    [601, 602].map((number) => page.getByTestId(`mushaf-page-${number}`).boundingBox()),
  );
  expect(odd.x).toBeGreaterThan(even.x);
  await page.keyboard.press('ArrowLeft');
  await pageInView(page, 604);
  await expect(button(page, 'Next page')).toBeDisabled();
});

test('Go to takes Urdu digits and ayahs, and says what is wrong with anything else', async ({ page }) => {
  await page.goto('/page/1');
  await goTo(page, ' ۵۸۲ ');
  await expect(page.getByTestId('reader-header')).toContainText(/An-Naba.*Page 582 · Juz 30/);
  await goTo(page, '2:255');
  await pageInView(page, 42);
  await goTo(page, '605');
  await expect(page.getByRole('alert')).toHaveText('The mushaf has pages 1 to 604.');
  await page.getByLabel('Page or ayah').fill('2:300');
  await button(page, 'Go').click();
  await expect(page.getByRole('alert')).toHaveText('Al-Baqarah has ayahs 1 to 286.');
  await button(page, 'An-Naba 78:1').click();
  await pageInView(page, 582);
});

test('a look-up leaves Continue alone until a page is turned, and the old place stays one tap away', async ({
  page,
}) => {
  await page.goto('/page/250');
  await pageInView(page, 250);
  await page.goto('/ayah/2/255');
  await pageInView(page, 42);
  await button(page, 'Back').click();
  await expect(page.getByTestId('continue-reading')).toContainText('Page 250');
  await page.goto('/ayah/2/255');
  await button(page, 'Next page').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('continue-reading')).toContainText('Page 43');
  await button(page, "Ar-Ra'd 13:6").click();
  await pageInView(page, 250);
});

for (const link of ['/page/0', '/page/605', '/page/abc', '/ayah/2/300', '/ayah/115/1', '/nowhere']) {
  test(`${link} gives a message and a way on`, async ({ page }) => {
    await page.goto(link);
    await expect(page.getByText('This link leads nowhere')).toBeVisible();
    await button(page, 'Go to Home').click();
    await expect(page.getByTestId('continue-reading')).toContainText('Start reading');
  });
}

test.describe('with fingers', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a pinch and a double tap zoom, and the page is drawn again at the new size', async ({ page, context }) => {
    await page.goto('/page/3');
    const canvas = page.getByTestId('mushaf-page-3').locator('canvas');
    await expect(canvas).toHaveAttribute('width', '390');
    const device = await context.newCDPSession(page);
    const touch = (type, ...xs) =>
      device.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x, id) => ({ x, y: 400, id })) });
    await touch('touchStart', 160, 230);
    for (let spread = 10; spread <= 100; spread += 10) await touch('touchMove', 160 - spread, 230 + spread);
    await touch('touchEnd');
    await expect.poll(async () => Number(await canvas.getAttribute('width'))).toBeGreaterThan(700);
    expect((await canvas.boundingBox()).width).toBeCloseTo(Number(await canvas.getAttribute('width')), -1);

    await expect(async () => {
      await Promise.all([touch('touchStart', 200), touch('touchEnd'), touch('touchStart', 200), touch('touchEnd')]);
      await expect(canvas).toHaveAttribute('width', '390', { timeout: 1000 });
    }).toPass();
  });

  test('a tap hides the toolbar and another brings it back', async ({ page }) => {
    await page.goto('/page/3');
    await page.getByTestId('mushaf-page-3').tap();
    await expect(button(page, 'Go to page')).toBeHidden();
    await page.getByTestId('mushaf-page-3').tap();
    await expect(button(page, 'Go to page')).toBeVisible();
  });
});

test('page 604 exposes its 15 ayahs in order, in Arabic, each opening its menu from the keyboard', async ({ page }) => {
  await page.goto('/page/604');
  const ayahs = page.getByTestId('mushaf-page-604').getByRole('button');
  await expect(ayahs).toHaveCount(15);
  const keys = [
    [112, 4],
    [113, 5],
    [114, 6],
  ].flatMap(([surah, count]) => Array.from({ length: count }, (_, at) => `ayah-${surah}-${at + 1}`));
  expect(await ayahs.evaluateAll((all) => all.map((ayah) => `${ayah.dataset.testid} ${ayah.lang}`))).toEqual(
    keys.map((key) => `${key} ar`),
  );
  await ayahs.first().focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog', { name: 'Al-Ikhlas 112:2' })).toBeVisible();
  await button(page, 'Show translation').press('Enter');
  await expect(page.getByTestId('translation-112:2')).toBeInViewport();
});

test('hidden words come back by key and by tap, and a mistake is still marked next time', async ({ page }) => {
  await page.goto('/page/3');
  const whole = await inkOn(page, 3);
  await button(page, 'Reading options').click();
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect.poll(() => inkOn(page, 3)).toBeLessThan(whole / 2);
  const hidden = await inkOn(page, 3);

  await button(page, 'Next word').click();
  await expect.poll(() => inkOn(page, 3)).toBeGreaterThan(hidden);
  await page.keyboard.press('m');
  await expect(page.getByTestId('band-mistake')).toHaveCount(1);
  const oneWord = await inkOn(page, 3);
  await page.getByTestId('ayah-2-13').click();
  await expect.poll(() => inkOn(page, 3)).not.toBe(oneWord);
  await button(page, 'Show all').click();
  await expect.poll(() => inkOn(page, 3)).toBeCloseTo(whole, 3);
  await page.reload();
  await expect(page.getByTestId('band-mistake')).toHaveCount(1);
});

test('the space bar reveals the next word, also after a click on Hide again', async ({ page }) => {
  await page.goto('/page/3?for=revision');
  await button(page, 'Hide again').click();
  await page.keyboard.press('Space');
  await expect(button(page, 'Mistake')).toBeEnabled();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(button(page, 'Mistake')).toBeHidden();
});

test('on a phone on its side, the page scrolls to the ayah sought and to each ayah revealed', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  for (const link of ['/ayah/2/16', '/ayah/2/1']) {
    await page.goto(link);
    await expect(page.getByTestId('band-selected').first()).toBeInViewport({ ratio: 0.9 });
  }
  await page.goto('/page/3?for=revision');
  await pageInView(page, 3);
  await expect(page.getByTestId('ayah-2-12')).not.toBeInViewport();
  for (let ayah = 6; ayah <= 12; ayah++) await button(page, 'Next ayah').click({ delay: 50 });
  await expect(page.getByTestId('ayah-2-12')).toBeInViewport();
  await button(page, 'Hide again').click();
  await expect(page.getByTestId('ayah-2-6')).toBeInViewport();
});

test('on a spread, Hide again goes back to the page that was begun with', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/page/3?for=revision');
  await button(page, 'Hide again').waitFor();
  await expect(async () => {
    await page.keyboard.press('Enter');
    expect(page.url()).toContain('/page/4');
  }).toPass({ intervals: [50] });
  await button(page, 'Hide again').click();
  await expect(page).toHaveURL(/page\/3\?for=revision$/);
});

test('a spread shows the bookmark of its second page, and its notice covers no button', async ({ page }) => {
  await page.goto('/page/4');
  await button(page, 'Bookmark page').click();
  await expect(button(page, 'Remove page bookmark')).toBeVisible();
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/page/3?for=revision');
  await button(page, 'Remove page bookmark').click();
  const [notice, bar] = await Promise.all(['notice', 'revision-bar'].map((id) => page.getByTestId(id).boundingBox()));
  expect(notice.y + notice.height).toBeLessThan(bar.y);
  await page.goto('/bookmarks');
  await expect(page.getByText('No bookmarks yet.')).toBeVisible();
});

test('in a list, a tap reveals a hidden word and a long press on it opens the menu', async ({ page }) => {
  await page.goto('/page/3');
  await page.getByRole('switch', { name: 'Translation' }).click();
  await button(page, 'Reading options').click();
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await expect(button(page, 'Mistake')).toBeDisabled();
  await page.getByTestId('ayah-2-6').click({ position: { x: 200, y: 30 } });
  await expect(button(page, 'Mistake')).toBeEnabled();
  await longPress(page, page.getByTestId('ayah-2-7'));
  await expect(page.getByRole('dialog', { name: 'Al-Baqarah 2:7' })).toBeVisible();
});

test('coming back from a search hit to the page being read makes it the saved place again', async ({ page }) => {
  await page.goto('/page/50');
  await button(page, 'Search').click();
  await page.getByRole('textbox').fill('2:255');
  await page.getByTestId('search-hit-2-255').click();
  await pageInView(page, 42);
  await page.keyboard.press('ArrowLeft');
  await pageInView(page, 43);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await pageInView(page, 50);
  await page.goto('/');
  await expect(page.getByTestId('continue-reading')).toContainText('Page 50');
});
