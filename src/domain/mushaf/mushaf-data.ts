// What the pipeline writes and the app reads. Lengths are in font units.

export const UNITS_PER_EM = 2048;
export const LINE_WIDTH = 17 * UNITS_PER_EM;
export const WORD_GAP = 0.2 * UNITS_PER_EM;
export const LINES_PER_PAGE = 15;
export const PAGES_PER_CHUNK = 8;

/** A shaped word, from left to right. Each character stands for one placement in the glyph table. */
export type Form = string;
export const FIRST_PLACEMENT_CODE = 0x30;

export type Placement = readonly [glyph: number, advance: number, xOffset: number, yOffset: number];

export type GlyphTable = Readonly<{
  placements: readonly Placement[];
  /** Ayah markers and the hizb and sajdah signs, which take the accent colour and are never hidden. */
  ornaments: readonly number[];
  basmala: Form;
  surahTitles: readonly Form[];
  juzNames: readonly Form[];
}>;

/** `forms` has each word at its natural width, and last the ayah's marker. */
export type AyahData = Readonly<{ text: string; forms: readonly Form[] }>;

/** The page's next words, from right to left. */
export type TextLine = Readonly<{
  /** The space before each word. */
  gaps: readonly number[];
  /** Each word as stretched for this line, or empty where it keeps its natural form. */
  stretched: readonly Form[];
  /** Below 1 where the line is too long for its measure. Markers are not scaled. */
  scaleX: number;
}>;

export type Line = TextLine | Readonly<{ surah: number }> | 'basmala';

export type PageData = Readonly<{ ayahs: readonly AyahData[]; lines: readonly Line[] }>;

export const chunkOf = (page: number): number => Math.floor((page - 1) / PAGES_PER_CHUNK);

export function placementAt(table: Pick<GlyphTable, 'placements'>, form: Form, index: number): Placement {
  return table.placements[form.charCodeAt(index) - FIRST_PLACEMENT_CODE]!;
}

export function formWidth(table: Pick<GlyphTable, 'placements'>, form: Form): number {
  let width = 0;
  for (let index = 0; index < form.length; index++) width += placementAt(table, form, index)[1];
  return width;
}
