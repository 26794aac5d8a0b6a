import { buildSync } from 'esbuild';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { toDrawing } from '@/domain/mushaf/drawing';
import { PALETTES } from '@/ui/theme';
import { layoutOf, table } from '../test/mushaf-assets';
import { pixelsOf } from './support/reader';
import { expect, test } from './support/test';

const require = createRequire(import.meta.url);
const SCALE = 3;
/** The glyph of a fatha in the King Fahd font. */
const FATHA = 104;

test.use({ deviceScaleFactor: SCALE });

/** From 0 to 255 for each pixel, as it would look on white. */
const darkness = (rgba) =>
  new Uint8Array(rgba.length / 4).map((_, at) => ((255 - rgba[4 * at]) * rgba[4 * at + 3]) / 255);

/** The phone's painter, on React Native Skia's own binding to CanvasKit. */
async function phonePainter() {
  globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  const alias = { '@shopify/react-native-skia': './test/skia-on-canvaskit.ts' };
  const contents = "export * from './src/device/paint-skia'; export { Skia } from '@shopify/react-native-skia';";
  const outfile = resolve(`.build/paint-skia-${process.pid}.cjs`);
  buildSync({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    platform: 'node',
    alias,
    external: ['react-native'],
    outfile,
  });
  const { paintSkia, Skia } = require(outfile);
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(readFileSync('assets/content/mushaf/hafs.ttf')),
  );
  return (drawing) => {
    const surface = Skia.Surface.Make(drawing.width * SCALE, drawing.height * SCALE);
    surface.getCanvas().scale(SCALE, SCALE);
    paintSkia(surface.getCanvas(), typeface, drawing);
    return darkness(surface.makeImageSnapshot().readPixels());
  };
}

/** Pixels that are solid in one picture, with no trace of ink on or next to them in the other. */
function strayInk(one, other, width) {
  const near = [-width - 1, -width, -width + 1, -1, 0, 1, width - 1, width, width + 1];
  const strays = (from, to) =>
    from.filter((dark, at) => dark > 200 && near.every((step) => !(to[at + step] > 64))).length;
  return strays(one, other) + strays(other, one);
}

test('the phone’s painter draws what the web’s does, and one lost fatha would show', async ({ page }) => {
  const paint = await phonePainter();
  for (const number of [1, 3, 176, 600, 604]) {
    await page.goto(`/page/${number}`);
    const { width, height, rgba } = await pixelsOf(page, number);
    const web = darkness(rgba);
    const drawing = toDrawing(
      table,
      layoutOf(number, { width: width / SCALE, height: height / SCALE }),
      PALETTES.light,
    );
    expect(strayInk(web, paint(drawing), width), `page ${number}`).toBe(0);

    const run = drawing.runs.find(({ glyphs }) => glyphs.includes(FATHA));
    run.xs[run.glyphs.indexOf(FATHA)] = -100;
    expect(strayInk(web, paint(drawing), width), `page ${number} without a fatha`).toBeGreaterThan(10);
  }
});
