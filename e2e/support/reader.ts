import { expect } from './test';

export const pageInView = (page, number) => expect(page.getByTestId(`mushaf-page-${number}`)).toBeVisible();

export async function drag(page, from, by) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 8 });
  await page.mouse.up();
}

export async function longPress(page, locator) {
  await locator.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

/** How much of a page's canvas has ink on it, from 0 to 1. */
export const inkOn = (page, number) =>
  page
    .getByTestId(`mushaf-page-${number}`)
    .locator('canvas')
    .evaluate((canvas) => {
      const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d');
      copy.drawImage(canvas, 0, 0);
      const { data } = copy.getImageData(0, 0, canvas.width, canvas.height);
      return data.filter((value, index) => index % 4 === 3 && value > 128).length / (data.length / 4);
    });
