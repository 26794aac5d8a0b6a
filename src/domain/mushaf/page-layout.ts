import type { AyahId } from '../quran/ayah';
import type { Box, Layout, Ornament, PlacedForm, PlacedWord, Size } from './layout';
import {
  formWidth,
  LINE_WIDTH,
  LINES_PER_PAGE,
  UNITS_PER_EM,
  type Form,
  type GlyphTable,
  type PageData,
} from './mushaf-data';
import { pageFrame, surahFrame } from './ornaments';

// In em. The side margins leave room for pause marks that hang past a line's end.
const TEXT_WIDTH = LINE_WIDTH / UNITS_PER_EM;
const PAGE_WIDTH = TEXT_WIDTH + 1.1;
const OPENING_TEXT_WIDTH = 15.4;
const END_MARGIN = 0.3;
const LEAST_PITCH = 1.8;
const MOST_PITCH = 2.5;
const FRAME_HEIGHT = 1.7;
/** How far the baseline lies below the middle of a line, since marks reach further up than tails reach down. */
export const BASELINE_DROP = 0.3;

/** The least height of a page, as a multiple of its width. */
export const PAGE_ASPECT = (LINES_PER_PAGE * LEAST_PITCH + 2 * END_MARGIN) / PAGE_WIDTH;

/** `headingWidth` is that of a surah's frame. */
type Measure = Readonly<{ em: number; pitch: number; top: number; headingWidth: number; frame: Ornament[] }>;

function fullPage({ width, height }: Size): Measure {
  const em = Math.min(width, height / PAGE_ASPECT) / PAGE_WIDTH;
  const pitch = Math.min((height - 2 * END_MARGIN * em) / LINES_PER_PAGE, MOST_PITCH * em);
  return { em, pitch, top: (height - pitch * LINES_PER_PAGE) / 2, headingWidth: TEXT_WIDTH * em, frame: [] };
}

/** Pages 1 and 2: eight lines inside a border. */
function openingPage(size: Size, lineCount: number): Measure {
  const columns = 15;
  const cell = (fullPage(size).em * (PAGE_WIDTH - 0.7)) / columns;
  const rows = Math.min(25, Math.floor(size.height / cell - 0.5));
  const corner = { x: (size.width - columns * cell) / 2, y: (size.height - rows * cell) / 2 };
  const headingWidth = (columns - 2.8) * cell;
  const em = headingWidth / OPENING_TEXT_WIDTH;
  const pitch = ((rows - 3) * cell) / (lineCount + 0.5);
  return {
    em,
    pitch,
    top: (size.height - pitch * lineCount) / 2,
    headingWidth,
    frame: pageFrame(corner, cell, columns, rows),
  };
}

export function centredForm(table: GlyphTable, form: Form, line: Box, em: number): PlacedForm {
  const x = line.x + (line.width - (formWidth(table, form) * em) / UNITS_PER_EM) / 2;
  return { form, x, baseline: line.y + line.height / 2 + BASELINE_DROP * em, em, scaleX: 1 };
}

/** A surah's frame and name, in the middle of a line. */
export function surahHeading(table: GlyphTable, surah: number, line: Box, em: number): [PlacedForm, Ornament[]] {
  const height = Math.min(line.height * 0.86, FRAME_HEIGHT * em * 1.15);
  const box = { ...line, y: line.y + (line.height - height) / 2, height };
  return [centredForm(table, table.surahTitles[surah - 1]!, line, Math.min(em, height * 0.5)), surahFrame(box, em)];
}

/** Fits a page into `size`. The text takes the width, or the height if that is less, and the lines spread out. */
export function layoutPage(table: GlyphTable, page: PageData, firstAyah: AyahId, size: Size): Layout {
  const isOpening = page.lines.length < LINES_PER_PAGE;
  const { em, pitch, top, headingWidth, frame } = isOpening ? openingPage(size, page.lines.length) : fullPage(size);
  const unit = em / UNITS_PER_EM;
  const queue = page.ayahs.flatMap(({ forms }, index) =>
    forms.map((form, at) => ({
      form,
      ayah: (firstAyah + index) as AyahId,
      word: at + 1,
      isMarker: at === forms.length - 1,
    })),
  );
  const [words, labels, ornaments]: [PlacedWord[], PlacedForm[], Ornament[]] = [[], [], frame];

  page.lines.forEach((line, index) => {
    const box = {
      x: (size.width - TEXT_WIDTH * em) / 2,
      y: top + index * pitch,
      width: TEXT_WIDTH * em,
      height: pitch,
    };
    if (line === 'basmala') {
      labels.push(centredForm(table, table.basmala, box, em));
    } else if ('surah' in line) {
      const [title, border] = surahHeading(
        table,
        line.surah,
        { ...box, x: (size.width - headingWidth) / 2, width: headingWidth },
        em,
      );
      labels.push(title);
      ornaments.push(...border);
    } else {
      const baseline = box.y + pitch / 2 + BASELINE_DROP * em;
      let x = box.x + box.width;
      line.gaps.forEach((gap, at) => {
        const { ayah, word, isMarker, form: natural } = queue[words.length]!;
        const [form, scaleX] = [line.stretched[at] || natural, isMarker ? 1 : line.scaleX];
        const width = formWidth(table, form) * unit * scaleX;
        x -= gap * unit + width;
        const isStretched = form !== natural;
        words.push({
          ayah,
          word,
          isMarker,
          isStretched,
          form,
          x,
          y: box.y,
          width,
          height: pitch,
          baseline,
          em,
          scaleX,
        });
      });
    }
  });
  return { ...size, words, labels, ornaments };
}
