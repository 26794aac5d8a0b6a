import { bar, expectTimeToAdvance, watchSound } from './support/audio';
import { button, expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('acceptance 6: offline, surah 2 gives the download message, whose button works once online', async ({
  page,
  context,
  server,
  goOffline,
}) => {
  await watchSound(page);
  await goOffline();
  await page.goto('/page/2');
  await button(page, 'Play').click();
  await expect(bar(page).getByRole('alert')).toHaveText('Download this surah to listen offline.');
  await button(page, 'Next page').click();
  await expect(page.getByTestId('mushaf-page-3')).toBeVisible();

  await button(bar(page), /^Download/).click();
  await expect(bar(page)).toContainText('Queued until you are online');
  server.isCut = false;
  await context.setOffline(false);
  await expect(bar(page).getByRole('alert')).toBeHidden();
  await context.setOffline(true);
  await button(bar(page), 'Play').click();
  await expectTimeToAdvance(page);
});
