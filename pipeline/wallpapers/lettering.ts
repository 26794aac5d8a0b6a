import type { Point } from '@/domain/mushaf/layout';
import { shaperFor, type Shaper } from '../mushaf/shaper';

export const AMIRI = 'node_modules/@expo-google-fonts/amiri/400Regular/Amiri_400Regular.ttf';
export const naskhShaper = shaperFor(AMIRI);

type Setting = Point & Readonly<{ size: number; fill: string }>;

export const widthOf = (shaper: Shaper, text: string, size: number): number =>
  (shaper.shape(text).width * size) / shaper.unitsPerEm;

/** A line of Arabic, centred on `x` with its baseline at `y`. The outlines live only until they are drawn as pixels. */
export function arabicLine(shaper: Shaper, text: string, { x, y, size, fill }: Setting): string {
  const { glyphs, width } = shaper.shape(text);
  const scale = size / shaper.unitsPerEm;
  let pen = -width / 2;
  const paths = glyphs.map(({ glyph, advance, xOffset, yOffset }) => {
    const path = `<path transform="translate(${pen + xOffset} ${yOffset})" d="${shaper.font.glyphToPath(glyph)}"/>`;
    pen += advance;
    return path;
  });
  return `<g fill="${fill}" transform="translate(${x} ${y}) scale(${scale} ${-scale})">${paths.join('')}</g>`;
}

/** One sign, whose ink is centred on the point and fitted into a square of `size`. */
export function loneSign({ shape, font }: Shaper, sign: string, { x, y, size, fill }: Setting): string {
  const { glyph } = shape(sign).glyphs[0]!;
  const { xBearing, yBearing, width, height } = font.glyphExtents(glyph)!;
  const scale = size / Math.max(width, -height);
  const centring = `translate(${-xBearing - width / 2} ${-yBearing - height / 2})`;
  return `<path fill="${fill}" transform="translate(${x} ${y}) scale(${scale} ${-scale}) ${centring}" d="${font.glyphToPath(glyph)}"/>`;
}

export function latinLine(text: string, { x, y, size, fill }: Setting, anchor = 'middle'): string {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" font-family="Amiri" font-size="${size}" text-anchor="${anchor}" fill="${fill}">${escaped}</text>`;
}

function wrapped(words: readonly string[], measure: (line: string) => number, width: number): string[] {
  return words.reduce<string[]>((lines, word) => {
    const longer = `${lines.at(-1)} ${word}`;
    return lines.length > 0 && measure(longer) <= width ? [...lines.slice(0, -1), longer] : [...lines, word];
  }, []);
}

/** The fewest lines that fit the width, made as even as they can be. A clause that fits on a line is not broken. */
export function evenLines(text: string, measure: (line: string) => number, width: number): string[] {
  const words = text.split(/(?<=،) /).flatMap((clause) => (measure(clause) <= width ? [clause] : clause.split(' ')));
  const { length } = wrapped(words, measure, width);
  let narrowest = width;
  while (narrowest > width / 3 && wrapped(words, measure, narrowest - 10).length === length) narrowest -= 10;
  return wrapped(words, measure, narrowest);
}
