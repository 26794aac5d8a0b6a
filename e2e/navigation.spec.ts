import { button, expect, test } from './support/test';

test('the browser’s Back leads home from another tab, and from a screen opened after that', async ({ page }) => {
  await page.goto('/');
  for (const name of ['Quran', 'Search']) {
    await button(page, name).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Quran Reader' })).toBeVisible();
  }
});
