import type { Drawing, GlyphRun } from '@/domain/mushaf/drawing';
import { UNITS_PER_EM } from '@/domain/mushaf/mushaf-data';

/** In font units, with y upwards. */
export type Outline = Readonly<{ path: Path2D; left: number; right: number; top: number; bottom: number }>;
export type Outlines = (glyph: number) => Outline;

type Stamp = Readonly<{ bitmap: ImageBitmap; left: number; top: number }>;

/**
 * Between these sizes, in pixels to the em, a glyph is filled once and then copied, which is several times faster.
 * Below, whole pixels are too coarse a grid to place it on; above, the copies would take too much memory.
 */
const [LEAST_STAMPED, MOST_STAMPED] = [40, 128];
const MOST_STAMP_SETS = 24;
const stampSets = new Map<string, Map<number, Stamp>>();
/** Making the copies costs more than they save on one page, so the very first is filled directly. */
let hasPainted = false;
let scratch: OffscreenCanvasRenderingContext2D | undefined;

function stampsFor(key: string): Map<number, Stamp> {
  const stamps = stampSets.get(key) ?? new Map<number, Stamp>();
  stampSets.delete(key);
  stampSets.set(key, stamps);
  if (stampSets.size > MOST_STAMP_SETS) stampSets.delete(stampSets.keys().next().value!);
  return stamps;
}

function makeStamp(outline: Outline, unit: number, color: string): Stamp {
  const [left, top] = [Math.floor(outline.left * unit) - 1, Math.floor(-outline.top * unit) - 1];
  scratch ??= new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
  scratch.canvas.width = Math.ceil(outline.right * unit) + 1 - left;
  scratch.canvas.height = Math.ceil(-outline.bottom * unit) + 1 - top;
  scratch.setTransform(unit, 0, 0, -unit, -left, -top);
  scratch.fillStyle = color;
  scratch.fill(outline.path);
  return { bitmap: scratch.canvas.transferToImageBitmap(), left, top };
}

function paintRun(context: OffscreenCanvasRenderingContext2D, outlines: Outlines, run: GlyphRun, scale: number): void {
  const { em, scaleX, color, glyphs, xs, ys } = run;
  const [size, unit] = [em * scale, (em * scale) / UNITS_PER_EM];
  if (!hasPainted || size < LEAST_STAMPED || size > MOST_STAMPED) {
    context.fillStyle = color;
    glyphs.forEach((glyph, index) => {
      context.setTransform(
        unit * scaleX,
        0,
        0,
        -unit,
        size < LEAST_STAMPED ? xs[index]! * scale : Math.round(xs[index]! * scale),
        Math.round(ys[index]! * scale),
      );
      context.fill(outlines(glyph).path);
    });
    return;
  }
  const stamps = stampsFor(`${size} ${color}`);
  glyphs.forEach((glyph, index) => {
    if (!stamps.has(glyph)) stamps.set(glyph, makeStamp(outlines(glyph), unit, color));
    const { bitmap, left, top } = stamps.get(glyph)!;
    const [x, y] = [Math.round(xs[index]! * scale), Math.round(ys[index]! * scale) + top];
    if (scaleX === 1) context.drawImage(bitmap, x + left, y);
    else context.drawImage(bitmap, x + left * scaleX, y, bitmap.width * scaleX, bitmap.height);
  });
}

/** Paints on a clear canvas, at `scale` pixels to the dp. */
export function paintCanvas(
  context: OffscreenCanvasRenderingContext2D,
  outlines: Outlines,
  drawing: Drawing,
  scale: number,
): void {
  context.scale(scale, scale);
  for (const { path, color, strokeWidth } of drawing.shapes) {
    Object.assign(context, { fillStyle: color, strokeStyle: color, lineWidth: strokeWidth ?? 1 });
    if (strokeWidth) context.stroke(new Path2D(path));
    else context.fill(new Path2D(path));
  }
  context.resetTransform();

  for (const run of drawing.runs) {
    context.save();
    if (run.clip) {
      const { x, y, width, height } = run.clip;
      const pixels = (dp: number): number => Math.round(dp * scale);
      context.beginPath();
      context.rect(pixels(x), pixels(y), pixels(width), pixels(height));
      context.clip();
    }
    paintRun(context, outlines, run, scale);
    context.restore();
  }
  hasPainted = true;
}
