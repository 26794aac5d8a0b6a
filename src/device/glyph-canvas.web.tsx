import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { pixelsPerDp } from '@/domain/mushaf/drawing';
import type { GlyphFont, loadGlyphFont as nativeLoad, GlyphCanvas as NativeCanvas } from './glyph-canvas';
import { outlinesOf } from './font-outlines';
import { paintCanvas, type Outlines } from './paint-canvas';

export const loadGlyphFont: typeof nativeLoad = async (file) => outlinesOf(await file) as unknown as GlyphFont;

export const GlyphCanvas: typeof NativeCanvas = ({ font, drawing, zoom = 1 }) => {
  const canvas = useRef<HTMLCanvasElement>(null);
  const scale = pixelsPerDp(drawing, useWindowDimensions().scale * zoom);
  const [width, height] = [Math.round(drawing.width * scale), Math.round(drawing.height * scale)];

  useLayoutEffect(() => {
    // A canvas that is drawn on directly is copied again in every frame that changes anything near it.
    function paint(): void {
      if (width === 0 || height === 0) return;
      const picture = new OffscreenCanvas(width, height);
      paintCanvas(picture.getContext('2d')!, font as unknown as Outlines, drawing, scale);
      canvas.current!.getContext('bitmaprenderer')!.transferFromImageBitmap(picture.transferToImageBitmap());
    }
    paint();
    // A browser may drop the pixels of a tab in the background.
    const repaint = (): void => void (document.hidden || paint());
    document.addEventListener('visibilitychange', repaint);
    return () => document.removeEventListener('visibilitychange', repaint);
  }, [font, drawing, scale, width, height]);

  const style = { width: width / scale, height: height / scale, pointerEvents: 'none', position: 'relative' } as const;
  return <canvas ref={canvas} aria-hidden width={width} height={height} style={style} />;
};
