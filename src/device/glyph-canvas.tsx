import { Canvas, createPicture, Picture, Skia, useCanvasRef, type SkTypeface } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactNode } from 'react';
import { AppState, PixelRatio, View } from 'react-native';
import { pixelsPerDp, type Drawing } from '@/domain/mushaf/drawing';
import { paintSkia } from './paint-skia';

/** The Quran font, ready to draw with. */
export type GlyphFont = Readonly<{ brand: 'GlyphFont' }>;

export async function loadGlyphFont(file: Promise<Uint8Array>): Promise<GlyphFont> {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(await file));
  if (!typeface) throw new Error('The Quran font could not be read.');
  return typeface as unknown as GlyphFont;
}

type Props = Readonly<{
  font: GlyphFont;
  drawing: Drawing;
  /** The zoom at which the canvas is shown, and at which it is to look sharp. */
  zoom?: number;
  /** Called once `drawing` shows. Until then the canvas keeps its last picture. */
  onDrawn?: () => void;
}>;

export function GlyphCanvas({ font, drawing, zoom = 1, onDrawn }: Props): ReactNode {
  const { width, height } = drawing;
  const scale = pixelsPerDp(drawing, PixelRatio.get() * zoom) / PixelRatio.get();
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        canvas.scale(scale, scale);
        paintSkia(canvas, font as unknown as SkTypeface, drawing);
      }),
    [font, drawing, scale],
  );

  // Skia takes the picture in a render of its own, after this one.
  useEffect(() => {
    const frame = requestAnimationFrame(() => onDrawn?.());
    return () => cancelAnimationFrame(frame);
  }, [picture, onDrawn]);

  // A surface can come back empty from the background.
  const canvas = useCanvasRef();
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => state === 'active' && canvas.current?.redraw());
    return () => watch.remove();
  }, [canvas]);

  return (
    <View pointerEvents="none" style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      <Canvas
        ref={canvas}
        colorSpace="srgb"
        style={{ width: width * scale, height: height * scale, transform: [{ scale: 1 / scale }] }}
      >
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}
