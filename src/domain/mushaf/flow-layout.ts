import type { Layout, PlacedWord, WordRef } from './layout';
import { formWidth, UNITS_PER_EM, type Form, type GlyphTable } from './mushaf-data';
import { BASELINE_DROP } from './page-layout';

export type FlowWord = WordRef & Readonly<{ form: Form; isMarker: boolean }>;
export type FlowStyle = Readonly<{ width: number; em: number; align: 'start' | 'center' }>;

// In em. The pitch and the margins hold the font's tallest marks and furthest overhangs.
export const FLOW_PITCH = 2.1;
const MARGIN = 0.4;
const GAP = 0.28;

/** Keeps each canvas far below the size at which a phone refuses to make one. */
const MOST_BLOCK_HEIGHT = 900;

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
  const [room, gap, pitch] = [width - 2 * MARGIN * em, GAP * em, Math.ceil(FLOW_PITCH * em)];
  const measured = words.map((word): Measured => {
    const natural = (formWidth(table, word.form) * em) / UNITS_PER_EM;
    const shrink = Math.min(1, room / natural);
    return { ...word, width: natural * shrink, em: em * shrink };
  });
  const lines = breakLines(measured, room, gap);
  const linesPerBlock = Math.floor(MOST_BLOCK_HEIGHT / pitch);

  function place(line: readonly Measured[], index: number): PlacedWord[] {
    const slack = room - line.reduce((sum, word) => sum + word.width + gap, -gap);
    let x = width - MARGIN * em - (align === 'center' ? slack / 2 : 0) + gap;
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
