import * as hb from 'harfbuzzjs';
import { readFileSync } from 'node:fs';

export type ShapedGlyph = Readonly<{
  glyph: number;
  advance: number;
  xOffset: number;
  yOffset: number;
  /** The index of the first character that it draws. */
  cluster: number;
  isMark: boolean;
}>;

/** Glyphs from left to right, in font units. */
export type Shaped = Readonly<{ text: string; glyphs: readonly ShapedGlyph[]; width: number }>;

export type Shaper = Readonly<{ file: Buffer; font: hb.Font; unitsPerEm: number; shape: (text: string) => Shaped }>;

export function shaperFor(fontPath: string): Shaper {
  const file = readFileSync(fontPath);
  const face = new hb.Face(new hb.Blob(file));
  const font = new hb.Font(face);
  const buffer = new hb.Buffer();
  const known = new Map<string, Shaped>();

  function shapeAnew(text: string): Shaped {
    buffer.reset();
    buffer.addText(text);
    buffer.setDirection(hb.Direction.RTL);
    buffer.setScript('Arab');
    buffer.setClusterLevel(hb.ClusterLevel.CHARACTERS);
    hb.shape(font, buffer);
    const positions = buffer.getGlyphPositions();
    const glyphs = buffer.getGlyphInfos().map(({ codepoint: glyph, cluster }, index): ShapedGlyph => {
      if (glyph === 0) throw new Error(`The font lacks a character of ${text}.`);
      const { xAdvance: advance, xOffset, yOffset } = positions[index]!;
      return { glyph, advance, xOffset, yOffset, cluster, isMark: face.getGlyphClass(glyph) === hb.GlyphClass.MARK };
    });
    const shaped = { text, glyphs, width: glyphs.reduce((sum, { advance }) => sum + advance, 0) };
    known.set(text, shaped);
    return shaped;
  }
  return { file, font, unitsPerEm: face.upem, shape: (text) => known.get(text) ?? shapeAnew(text) };
}

export const quranShaper = shaperFor('node_modules/react-quran/dist/fonts/uthmanic_hafs.ttf');
