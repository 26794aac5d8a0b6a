import { expect, test } from './support/test';

const box = (page) => page.getByRole('textbox', { name: 'Search the Quran' });

test('results come while typing, with marks, and are still there after a look at one', async ({ page }) => {
  await page.goto('/search');
  await expect(box(page)).toBeFocused();
  await box(page).pressSequentially('الحي القيوم');
  await expect(page.getByTestId('search-count')).toHaveText('2');
  await expect(page.getByTestId('search-hit-3-2').getByTestId('search-mark').first()).toBeVisible();
  await expect.poll(() => new URL(page.url()).searchParams.get('q')).toBe('الحي القيوم');
  await expect(box(page)).toBeFocused();

  await page.getByTestId('search-hit-3-2').click();
  await expect(page.getByTestId('mushaf-page-50')).toBeVisible();
  await page.goBack();
  await expect(box(page)).toHaveValue('الحي القيوم');
  await page.reload();
  await expect(page.getByTestId('search-count')).toHaveText('2');
});

test('thousands of hits are counted, and only a few drawn', async ({ page }) => {
  await page.goto('/search?q=allah');
  await expect(page.getByTestId('search-count')).toHaveText(/^\d{4}$/);
  await expect(page.getByTestId('search-hit-1-1')).toBeVisible();
  expect(await page.getByTestId(/^search-hit-/).count()).toBeLessThan(30);
});

test('the last of many hits can be reached', async ({ page }) => {
  await page.goto(`/search?q=${encodeURIComponent('الصلاة')}`);
  await expect(page.getByTestId('search-count')).toHaveText('61');
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByTestId('search-hit-20-132')).toBeAttached({ timeout: 500 });
  }).toPass();
});

test('a reference leads to its ayah', async ({ page }) => {
  await page.goto('/search?q=baqarah%20255');
  await page.getByTestId('search-hit-2-255').click();
  await expect(page.getByTestId('mushaf-page-42')).toBeVisible();
});

test('markup is just text, in the box and in the link', async ({ page }) => {
  const markup = '<img src=x onerror=alert(1)> 100% & #(.*';
  await page.goto(`/search?q=${encodeURIComponent(markup)}`);
  await expect(box(page)).toHaveValue(markup);
  await expect(page.getByTestId('search-count')).toHaveText('0');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('nothing of search loads until it is opened', async ({ page, server }) => {
  const hasIndex = () => server.requests.some((url) => url.includes('content/search/'));
  await page.goto('/');
  await expect(page.getByTestId('continue-reading')).toBeVisible();
  expect(hasIndex()).toBe(false);
  await page.goto('/search');
  await expect.poll(hasIndex).toBe(true);
});
