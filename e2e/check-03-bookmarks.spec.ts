import { drag, longPress } from './support/reader';
import { button, expect, test } from './support/test';

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a bookmark on 2:255 is the list’s one entry, and a swipe deletes it with an undo', async ({
    page,
    goOffline,
  }) => {
    await goOffline();
    await page.goto('/bookmarks');
    await expect(page.getByText('No bookmarks yet.')).toBeVisible();
    await page.goto('/page/42');
    await longPress(page, page.getByTestId('ayah-2-255'));
    await button(page.getByRole('dialog'), 'Bookmark').click();
    await expect(page.getByText('Bookmark added')).toBeVisible();

    await page.goto('/bookmarks');
    const row = page.getByTestId('bookmark-2-255');
    await expect(row).toBeVisible();
    await expect(page.getByTestId(/^bookmark-/)).toHaveCount(1);
    await drag(page, { x: 220, y: (await row.boundingBox()).y + 20 }, { x: -180, y: 0 });
    await expect(page.getByText('No bookmarks yet.')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(row).toBeVisible();
  });
});

test('a note and tags are kept as text, and survive a stray second tap on the bookmark', async ({ page }) => {
  const note = '<b>"x"</b>\'; drop table bookmarks; --';
  await page.goto('/page/250');
  await button(page, 'Bookmark page').click();
  await expect(page.getByText('Bookmark added')).toBeVisible();
  await page.goto('/bookmarks');
  await button(page, /^Edit Page 250/).click();
  await page.getByLabel('Note').fill('x'.repeat(250));
  await expect(page.getByLabel('Note')).toHaveValue('x'.repeat(200));
  await page.getByLabel('Note').fill(note);
  await page.getByRole('textbox', { name: 'Tags' }).fill(' Revision ، دعاء,, revision');
  await page.keyboard.press('Escape');
  await expect(page.getByText('Save your changes?')).toBeVisible();
  await button(page, 'Save').click();

  await page.getByTestId('bookmark-page-250').getByText(note).click();
  await button(page, 'Remove page bookmark').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Remove page bookmark')).toBeVisible();
  await page.goto('/bookmarks');
  await expect(page.getByTestId('bookmark-page-250')).toContainText(note);
  await expect(page.getByRole('radio')).toHaveText(['All', 'Revision', 'دعاء']);
});
