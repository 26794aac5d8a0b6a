import { pageInView } from './support/reader';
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

for (const { link, row } of [
  { link: '/quran', row: /^surah-/ },
  { link: '/search?q=mercy', row: /^search-hit-/ },
]) {
  test(`the list at ${link} is where it was left, after the reader and after another tab`, async ({ page }) => {
    const rowInMiddle = () =>
      page.evaluate(() => document.elementFromPoint(8, 400).closest('[data-testid]')?.dataset.testid);
    await page.goto(link);
    const firstRow = page.getByTestId(await page.getByTestId(row).first().getAttribute('data-testid'));
    await firstRow.hover();
    await page.mouse.wheel(0, 3000);
    await expect(firstRow).not.toBeInViewport();
    await page.waitForTimeout(2000);
    const left = await rowInMiddle();
    expect(left).toMatch(row);

    for (const away of [page.getByRole('tab', { name: 'Prayer' }), page.getByTestId(left)]) {
      await away.dispatchEvent('click');
      await expect(page.getByTestId(left)).toBeHidden();
      await page.waitForTimeout(500);
      await page.goBack();
      await expect.poll(rowInMiddle).toBe(left);
    }
  });
}

test('the Tab key stays out of a covered screen', async ({ page }) => {
  async function tabAround() {
    for (let press = 0; press < 25; press++) {
      await page.keyboard.press('Shift+Tab');
      expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    }
  }
  await page.goto('/quran');
  await page.getByTestId('surah-1').click();
  await pageInView(page, 1);
  await tabAround();
  await page.goBack();
  await page.getByRole('tab', { name: 'Prayer' }).click();
  await expect(page.getByRole('heading', { name: 'Prayer Times' })).toBeVisible();
  await tabAround();
});

test('Android’s Back closes the topmost dialog, and asks before it drops a change', async ({ page }) => {
  // A desktop has no such key, so the newest watcher is asked as the browser would ask it.
  await page.addInitScript('CloseWatcher = class extends CloseWatcher { newest = (globalThis.watcher = this) }');
  const pressBack = () => page.evaluate('watcher.requestClose()');
  const question = page.getByText('Discard changes?');
  await page.goto('/tasbeeh');
  await button(page, 'Phrase and target').click();
  await page.getByLabel('Target', { exact: true }).fill('7');
  await pressBack();
  await expect(question).toBeVisible();
  await pressBack();
  await expect(question).toBeHidden();
  await expect(page.getByLabel('Target', { exact: true })).toHaveValue('7');
  await page.keyboard.press('Escape');
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the browser’s Back asks before it drops a change in a dialog', async ({ page, context }) => {
  await page.goto('/');
  await button(page, 'Tasbeeh').click();
  await button(page, 'Phrase and target').click();
  await page.getByLabel('Target', { exact: true }).fill('7');
  // `goBack` would wait for a navigation.
  const session = await context.newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await expect(page).toHaveURL(/tasbeeh$/);
});

test('a search is kept though its result is opened at once, and a sheet stays with its own screen', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Search').click();
  await page.getByRole('textbox').fill('2:255');
  await page.getByTestId('search-hit-2-255').click();
  await button(page, 'Search').click();
  await expect(page.getByText('Find any ayah')).toBeVisible();
  await page.goBack();
  await button(page, 'Go to page').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.evaluate('history.go(-2)');
  await expect(page.getByRole('textbox')).toHaveValue('2:255');
});
