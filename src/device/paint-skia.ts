import { ClipOp, FontHinting, PaintStyle, Skia, type SkCanvas, type SkTypeface } from '@shopify/react-native-skia';
import type { Drawing } from '@/domain/mushaf/drawing';

export function paintSkia(canvas: SkCanvas, typeface: SkTypeface, { shapes, runs }: Drawing): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  for (const { path, color, strokeWidth } of shapes) {
    paint.setColor(Skia.Color(color));
    paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
    paint.setStrokeWidth(strokeWidth ?? 0);
    canvas.drawPath(Skia.Path.MakeFromSVGString(path)!, paint);
  }

  paint.setStyle(PaintStyle.Fill);
  for (const { em, scaleX, color, glyphs, xs, ys, clip } of runs) {
    // No `setSubpixel`: its native binding throws on a boolean.
    const font = Skia.Font(typeface, em);
    font.setScaleX(scaleX);
    font.setHinting(FontHinting.None);
    paint.setColor(Skia.Color(color));
    canvas.save();
    if (clip) canvas.clipRect(Skia.XYWHRect(clip.x, clip.y, clip.width, clip.height), ClipOp.Intersect, false);
    canvas.drawGlyphs(
      glyphs,
      xs.map((x, index) => ({ x, y: ys[index]! })),
      0,
      0,
      font,
      paint,
    );
    canvas.restore();
  }
}
