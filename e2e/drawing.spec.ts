import { pageInView, pixelsOf } from './support/reader';
import { button, expect, test } from './support/test';

const opacityOf = (page, number) =>
  page.getByTestId(`mushaf-page-${number}`).evaluate((view) => {
    let opacity = 1;
    for (; view; view = view.parentElement) opacity *= getComputedStyle(view).opacity;
    return opacity;
  });

test('the old page stays up, dimmed, until one that is slow to come can be drawn', async ({ page, server }) => {
  await page.goto('/page/10');
  await pageInView(page, 10);
  const held = [];
  server.intercept = (request, response) => /pages\d+\./.test(request.url) && held.push([request, response]);
  await page.keyboard.press('g');
  await page.getByLabel('Page or ayah').fill('300');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/page/300');
  await expect(page.getByTestId('mushaf-page-10')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => opacityOf(page, 10)).toBeLessThan(0.5);

  server.intercept = () => false;
  for (const [request, response] of held) server.serve(request, response);
  await expect(page.getByTestId('mushaf-page-300')).toBeInViewport({ ratio: 0.99 });
  expect(await opacityOf(page, 300)).toBe(1);
});

test('after turns too quick to draw, a canvas that was used again holds its own page', async ({ page }) => {
  await page.goto('/page/30');
  const { rgba } = await pixelsOf(page, 30);
  await page.goto('/page/10');
  await pageInView(page, 10);
  for (let turn = 0; turn < 20; turn++) await page.keyboard.press('ArrowLeft');
  expect((await pixelsOf(page, 30)).rgba.equals(rgba)).toBe(true);
});

test('a painter that fails to load is told of, and Try again draws the page', async ({ page, server }) => {
  server.intercept = (request, response) => request.url.includes('paint-worker') && response.writeHead(503).end();
  await page.goto('/page/10');
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  server.intercept = () => false;
  await button(page, 'Try again').click();
  await pageInView(page, 10);
});

for (const link of ['/ayah/1/2', '/ayah/2/3', '/ayah/2/7']) {
  test(`the highlight at ${link} can be seen through the page`, async ({ page }) => {
    await page.goto(link);
    await page.getByTestId(/^mushaf-page-/).waitFor();
    const band = page.getByTestId('band-selected').first();
    const clip = await band.boundingBox();
    const highlighted = await page.screenshot({ clip });
    await band.evaluate(({ style }) => (style.visibility = 'hidden'));
    expect(highlighted.equals(await page.screenshot({ clip }))).toBe(false);
  });
}
