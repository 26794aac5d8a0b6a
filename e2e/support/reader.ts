import { button, expect } from './test';

export const pageInView = (page, number) => expect(page.getByTestId(`mushaf-page-${number}`)).toBeVisible();

export async function goTo(page, text) {
  await button(page, 'Go to page').click();
  await page.getByLabel('Page or ayah').fill(text);
  await page.keyboard.press('Enter');
}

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

/** The size of a page's canvas, and its pixels as RGBA. */
export async function pixelsOf(page, number) {
  const { base64, ...size } = await page
    .getByTestId(`mushaf-page-${number}`)
    .locator('canvas')
    .evaluate((canvas) => {
      const { width, height } = canvas;
      const copy = new OffscreenCanvas(width, height).getContext('2d');
      copy.drawImage(canvas, 0, 0);
      return { width, height, base64: new Uint8Array(copy.getImageData(0, 0, width, height).data.buffer).toBase64() };
    });
  return { ...size, rgba: Buffer.from(base64, 'base64') };
}

/** How much of a page's canvas has ink on it, from 0 to 1. */
export async function inkOn(page, number) {
  const { width, height, rgba } = await pixelsOf(page, number);
  return rgba.filter((value, index) => index % 4 === 3 && value > 128).length / (width * height);
}
