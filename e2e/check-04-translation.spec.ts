import { pageInView } from './support/reader';
import { button, expect, test } from './support/test';

const toggle = (page) => page.getByRole('switch', { name: 'Translation' }).click();

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('on page 1 each ayah shows its Arabic with the translation below it', async ({ page, goOffline }) => {
    await goOffline();
    await page.goto('/page/1');
    await toggle(page);
    await expect(page.getByTestId('translation-1:2')).toContainText('Lord of the worlds');
    for (let ayah = 1; ayah <= 7; ayah++) {
      const [arabic, english] = [page.getByTestId(`ayah-1-${ayah}`), page.getByTestId(`translation-1:${ayah}`)];
      await english.scrollIntoViewIfNeeded();
      await expect(arabic.locator('canvas')).toBeVisible();
      await expect
        .poll(async () => (await english.boundingBox()).y - (await arabic.boundingBox()).y)
        .toBeGreaterThan(40);
    }
  });
});

test('a bookmark opened in the translation view stays in that view, at that ayah', async ({ page }) => {
  await page.goto('/ayah/2/255');
  await page.getByTestId('ayah-2-255').click({ button: 'right' });
  await button(page.getByRole('dialog'), 'Bookmark').click();
  await expect(page.getByText('Bookmark added')).toBeVisible();
  await page.goto('/page/500');
  await toggle(page);
  await page.goto('/bookmarks');
  await page.getByTestId('bookmark-2-255').getByText('Al-Baqarah 2:255').click();
  await expect(page.getByTestId('ayah-2-255')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('translation-2:255')).toBeVisible();
});

test('the same ayah stays through changes of view and of the window’s size', async ({ page }) => {
  await page.goto('/page/8?ayah=2:54');
  await pageInView(page, 8);
  await toggle(page);
  await expect(page.getByTestId('ayah-2-54')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(page.getByTestId('ayah-2-54')).toBeInViewport({ ratio: 1 });
  await toggle(page);
  await pageInView(page, 7);
  await page.setViewportSize({ width: 320, height: 640 });
  await pageInView(page, 8);
  await expect(page).toHaveURL(/\/page\/8\?ayah=2(:|%3A)54$/);
});

test('the translation opens at the page’s first ayah, though the ones above it are short', async ({ page }) => {
  // With the clock stopped, the list never makes up for rows that change their height.
  await page.clock.setFixedTime(new Date('2027-04-09T08:30Z'));
  await page.goto('/page/582');
  await page.getByRole('switch', { name: 'Translation' }).click();
  await expect(page.getByTestId('translation-78:4')).toBeVisible();
  await page.waitForTimeout(500);
  await expect(page.getByRole('img', { name: /^سورة/ }).last()).toBeInViewport({ ratio: 0.9 });
});

test('a screen opened from an ayah’s menu leaves the translation at its place', async ({ page }) => {
  await page.goto('/page/1');
  await page.getByRole('switch', { name: 'Translation' }).click();
  await page.getByRole('button', { name: 'Menu of ayah 1:2' }).click();
  await page.getByRole('button', { name: /^Similar ayahs/ }).click();
  await expect(page.getByRole('heading', { name: 'Similar ayahs' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('translation-1:1')).toBeInViewport();
  await expect(page.getByTestId('reader-header')).toContainText('Page 1 ·');
});

test('scrolling the translation moves the place that the page view returns to', async ({ page }) => {
  await page.goto('/page/603');
  await toggle(page);
  await page.getByTestId('ayah-109-1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByTestId('reader-header')).toContainText('Page 604', { timeout: 300 });
  }).toPass();
  await toggle(page);
  await pageInView(page, 604);
});

test('with no translation chosen, the view leads to the settings; two can then be shown with the transliteration', async ({
  page,
}) => {
  await page.goto('/settings/translation');
  await page.getByRole('radio', { name: 'None' }).click();
  await page.goto('/page/1');
  await toggle(page);
  await expect(page.getByText('Choose a translation')).toBeVisible();
  await button(page, 'Translation Settings').click();
  await page.getByRole('radio', { name: 'اردو' }).click();
  await page.getByRole('switch', { name: 'Transliteration' }).click();
  await button(page, /^Second translation/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Français' }).click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('translation-1:1')).toHaveCSS('direction', 'rtl');
  await expect(page.getByText(/^Au nom d.Allah/)).toHaveCSS('direction', 'ltr');
  await expect(page.getByText('Bismi Allahi alrrahmani alrraheemi')).toBeVisible();
});
