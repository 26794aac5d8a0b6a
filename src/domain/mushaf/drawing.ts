import type { Box, Layout, Ornament, PlacedForm, PlacedWord, Size } from './layout';
import { placementAt, UNITS_PER_EM, type GlyphTable } from './mushaf-data';

/** Glyphs of one size and colour, each with its origin on the baseline. */
export type GlyphRun = Readonly<{
  em: number;
  scaleX: number;
  color: string;
  glyphs: number[];
  xs: number[];
  ys: number[];
  /** Only what lies inside it is drawn. */
  clip?: Box;
}>;

export type Shape = Readonly<{ path: string; color: string; strokeWidth?: number }>;

/** The display list that both painters draw: the shapes, then the glyphs. */
export type Drawing = Size & Readonly<{ shapes: readonly Shape[]; runs: readonly GlyphRun[] }>;

export type Palette = Readonly<Record<Ornament['tone'] | 'quranInk', string>>;

/** A colour for the glyph at `index` in a word's form, or for a part of it, in font units from its origin. */
export type GlyphColor = Readonly<{
  index: number;
  color: string;
  part?: readonly [left: number, right: number, bottom?: number];
}>;

/** A part reaches from below every tail to just under the overline of a sajdah. */
const [PART_BOTTOM, PART_TOP] = [-1500, 1950];

export type Inking = Readonly<{
  isHidden?: (word: PlacedWord) => boolean;
  glyphColors?: (word: PlacedWord) => readonly GlyphColor[] | undefined;
}>;

export function toDrawing(table: GlyphTable, layout: Layout, palette: Palette, inking: Inking = {}): Drawing {
  const ornaments = new Set(table.ornaments);
  const runs = new Map<string, GlyphRun>();
  const parts: GlyphRun[] = [];

  function runFor({ em, scaleX }: PlacedForm, color: string): GlyphRun {
    const key = `${em} ${scaleX} ${color}`;
    const run = runs.get(key) ?? { em, scaleX, color, glyphs: [], xs: [], ys: [] };
    runs.set(key, run);
    return run;
  }

  function draw(placed: PlacedForm, isHidden = false, colors: readonly GlyphColor[] = []): void {
    const { form, em, scaleX } = placed;
    const [unitX, unitY] = [(em * scaleX) / UNITS_PER_EM, em / UNITS_PER_EM];
    const inked = runFor(placed, palette.quranInk);
    let pen = placed.x;
    for (let index = 0; index < form.length; index++) {
      const placement = placementAt(table, form, index);
      const glyph = placement[0];
      const x = pen + placement[2] * unitX;
      const y = placed.baseline - placement[3] * unitY;
      pen += placement[1] * unitX;
      const isOrnament = ornaments.has(glyph);
      if (isHidden && !isOrnament) continue;

      let run = isOrnament ? runFor(placed, palette.accent) : inked;
      for (const { index: colored, color, part } of colors) {
        if (colored !== index) continue;
        if (!part) run = runFor(placed, color);
        else
          parts.push({
            em,
            scaleX,
            color,
            glyphs: [glyph],
            xs: [x],
            ys: [y],
            clip: {
              x: x + part[0] * unitX,
              y: y - PART_TOP * unitY,
              width: (part[1] - part[0]) * unitX,
              height: (PART_TOP - (part[2] ?? PART_BOTTOM)) * unitY,
            },
          });
      }
      run.glyphs.push(glyph);
      run.xs.push(x);
      run.ys.push(y);
    }
  }

  for (const label of layout.labels) draw(label);
  const hidden = new Set(layout.words.filter((word) => !word.isMarker && inking.isHidden?.(word)));
  for (const word of layout.words) draw(word, hidden.has(word), inking.glyphColors?.(word));
  const blanks = [...hidden].map(({ x, baseline, width }) => `M${x} ${baseline}h${width}`).join('');
  return {
    width: layout.width,
    height: layout.height,
    shapes: [
      ...layout.ornaments.map(({ tone, ...shape }) => ({ ...shape, color: palette[tone] })),
      ...(blanks ? [{ path: blanks, color: palette.gold, strokeWidth: 1 }] : []),
    ],
    runs: [...[...runs.values()].filter(({ glyphs }) => glyphs.length > 0), ...parts],
  };
}

/** Phones refuse a canvas with a longer side, and Safari one with a larger area. */
const MOST_CANVAS_SIDE = 8192;
const MOST_CANVAS_AREA = 16_000_000;

/** As many pixels per dp as are wanted and as a canvas of this size can have. */
export function pixelsPerDp({ width, height }: Size, wanted: number): number {
  return Math.min(wanted, MOST_CANVAS_SIDE / Math.max(width, height), Math.sqrt(MOST_CANVAS_AREA / (width * height)));
}
