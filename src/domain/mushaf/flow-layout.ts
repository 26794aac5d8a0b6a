import type { AyahId } from '../quran/ayah';
import type { Layout, PlacedWord, WordRef } from './layout';
import { formWidth, UNITS_PER_EM, type AyahData, type Form, type GlyphTable } from './mushaf-data';
import { BASELINE_DROP } from './page-layout';

export type FlowWord = WordRef & Readonly<{ form: Form; isMarker: boolean; hasOverline?: boolean }>;
export type FlowStyle = Readonly<{ width: number; em: number; align: 'start' | 'center' }>;

// In em. The pitch and the margins hold the font's tallest marks and furthest overhangs.
export const FLOW_PITCH = 2.1;
const MARGIN = 0.3;
/** The overline of a sajdah reaches this much further, in the ayahs that have one. */
const OVERLINE_REACH = 0.65;
const GAP = 0.28;

/** Keeps each canvas far below the size at which a phone refuses to make one. */
const MOST_BLOCK_HEIGHT = 900;

/** An ayah's words, and last its marker. */
export function flowWords(ayah: AyahId, { text, forms }: AyahData): FlowWord[] {
  const hasOverline = text.includes('\u06e4');
  return forms.map((form, index) => ({
    ayah,
    form,
    word: index + 1,
    isMarker: index === forms.length - 1,
    hasOverline,
  }));
}

type Measured = FlowWord & Readonly<{ width: number; em: number }>;

function breakLines(words: readonly Measured[], room: number, gap: number): Measured[][] {
  const lines: Measured[][] = [];
  let used = Infinity;
  words.forEach((word, index) => {
    const next = words[index + 1];
    // A marker never starts a line if it can follow its word.
    const withMarker = word.width + (next?.isMarker ? gap + next.width : 0);
    if (used + gap + withMarker > room) {
      lines.push([]);
      used = -gap;
    }
    lines.at(-1)!.push(word);
    used += gap + word.width;
  });
  return lines;
}

/** Sets words in lines of any width, as blocks to be shown one under the other. A word too wide for a line shrinks. */
export function flowLayout(table: GlyphTable, words: readonly FlowWord[], { width, em, align }: FlowStyle): Layout[] {
  const margin = (MARGIN + (words.some(({ hasOverline }) => hasOverline) ? OVERLINE_REACH : 0)) * em;
  const [room, gap, pitch] = [width - 2 * margin, GAP * em, Math.ceil(FLOW_PITCH * em)];
  const measured = words.map((word): Measured => {
    const natural = (formWidth(table, word.form) * em) / UNITS_PER_EM;
    const shrink = Math.min(1, room / natural);
    return { ...word, width: natural * shrink, em: em * shrink };
  });
  const lines = breakLines(measured, room, gap);
  const linesPerBlock = Math.floor(MOST_BLOCK_HEIGHT / pitch);

  function place(line: readonly Measured[], index: number): PlacedWord[] {
    const slack = room - line.reduce((sum, word) => sum + word.width + gap, -gap);
    let x = width - margin - (align === 'center' ? slack / 2 : 0) + gap;
    const y = index * pitch;
    return line.map((word) => {
      x -= gap + word.width;
      return {
        ...word,
        x,
        y,
        height: pitch,
        baseline: y + pitch / 2 + BASELINE_DROP * em,
        scaleX: 1,
        isStretched: false,
      };
    });
  }
  return Array.from({ length: Math.ceil(lines.length / linesPerBlock) }, (_, block) => {
    const inBlock = lines.slice(block * linesPerBlock, (block + 1) * linesPerBlock);
    return { width, height: inBlock.length * pitch, words: inBlock.flatMap(place), labels: [], ornaments: [] };
  });
}
