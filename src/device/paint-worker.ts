// The web's painter runs in this worker, so that filling a page's thousand glyphs holds up no touch or scroll.
import { expose, transfer } from 'comlink';
import type { Drawing } from '@/domain/mushaf/drawing';
import type { Size } from '@/domain/mushaf/layout';
import { outlinesOf } from './font-outlines';
import { paintCanvas, type Outlines } from './paint-canvas';

let outlines: Outlines;

const painter = {
  setFont(file: Uint8Array): void {
    outlines = outlinesOf(file);
  },
  paint(drawing: Drawing, scale: number, pixels: Size): ImageBitmap {
    const canvas = new OffscreenCanvas(pixels.width, pixels.height);
    paintCanvas(canvas.getContext('2d')!, outlines, drawing, scale);
    const picture = canvas.transferToImageBitmap();
    return transfer(picture, [picture]);
  },
};

export type Painter = typeof painter;

expose(painter);
