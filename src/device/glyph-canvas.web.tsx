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
    const element = canvas.current!;
    const paint = (): void => paintCanvas(element.getContext('2d')!, font as unknown as Outlines, drawing, scale);
    paint();
    // A browser may drop the pixels of a tab in the background.
    element.addEventListener('contextrestored', paint);
    return () => element.removeEventListener('contextrestored', paint);
  }, [font, drawing, scale]);

  const style = { width: width / scale, height: height / scale, pointerEvents: 'none', position: 'relative' } as const;
  return <canvas ref={canvas} aria-hidden width={width} height={height} style={style} />;
};
