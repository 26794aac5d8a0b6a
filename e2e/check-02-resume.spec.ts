import { pageInView } from './support/reader';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

test('closed on page 250 and opened again offline, Continue leads to page 250', async ({
  page,
  context,
  goOffline,
}) => {
  await goOffline();
  await page.goto('/page/249');
  await pageInView(page, 249);
  await page.keyboard.press('ArrowLeft');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(reopened.getByTestId('continue-reading')).toContainText('Page 250');
  await reopened.getByTestId('continue-reading').click();
  await pageInView(reopened, 250);
});
