import { wrap } from 'comlink';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { pixelsPerDp } from '@/domain/mushaf/drawing';
import type { GlyphFont, loadGlyphFont as nativeLoad, GlyphCanvas as NativeCanvas } from './glyph-canvas';
import type { Painter } from './paint-worker';

type Paint = (...job: Parameters<Painter['paint']>) => Promise<ImageBitmap>;

export const loadGlyphFont: typeof nativeLoad = async (file) => {
  const worker = new Worker(new URL('./paint-worker', window.location.href));
  const failure = new Promise<never>(
    (_, fail) => (worker.onerror = () => fail(new Error('The painter did not load.'))),
  );
  const painter = wrap<Painter>(worker);
  await Promise.race([file.then((bytes) => painter.setFont(bytes)), failure]);
  const paint: Paint = (...job) => painter.paint(...job);
  return paint as unknown as GlyphFont;
};

export const GlyphCanvas: typeof NativeCanvas = ({ font, drawing, zoom = 1, onDrawn }) => {
  const canvas = useRef<HTMLCanvasElement>(null);
  const job = useRef<Promise<ImageBitmap>>(undefined);
  const [failure, setFailure] = useState<Error>();
  const scale = pixelsPerDp(drawing, useWindowDimensions().scale * zoom);
  const [width, height] = [Math.round(drawing.width * scale), Math.round(drawing.height * scale)];

  const show = useEffectEvent((picture: ImageBitmap) => {
    Object.assign(canvas.current!, { width, height }).getContext('bitmaprenderer')!.transferFromImageBitmap(picture);
    onDrawn?.();
  });
  useLayoutEffect(() => {
    if (width === 0 || height === 0) return;
    const unwanted = new AbortController();
    const { signal } = unwanted;
    async function paint(): Promise<void> {
      // One job at a time, so that drawings which follow each other quickly do not pile up in the worker.
      if (job.current) await job.current;
      if (signal.aborted) return;
      const picture = await (job.current = (font as unknown as Paint)(drawing, scale, { width, height }));
      if (signal.aborted) picture.close();
      else show(picture);
    }
    paint().catch(setFailure);
    // A browser may drop the pixels of a tab in the background.
    document.addEventListener('visibilitychange', () => document.hidden || paint().catch(setFailure), { signal });
    // With no reason given, the browser would make an error and trace its stack.
    return () => unwanted.abort('unwanted');
  }, [font, drawing, scale, width, height]);

  if (failure) throw failure;
  const style = { width: width / scale, height: height / scale, pointerEvents: 'none', position: 'relative' } as const;
  return <canvas ref={canvas} aria-hidden style={style} />;
};
