import type { PageNumber } from '../quran/page-number';
import type { Box, Point, Size } from './layout';
import { PAGE_ASPECT } from './page-layout';

const MOST_ZOOM = 4;

/** How pages are shown in the room at hand. `sheet` is one or two pages, and may be taller than the room. */
export type Arrangement = Readonly<{ room: Size; sheet: Size; page: Size; pagesPerSheet: 1 | 2 }>;

/** Below this height a whole page would be too small to read, so it takes the width and scrolls. */
const LEAST_HEIGHT_TO_FIT = 420;
const MOST_SCROLLING_WIDTH = 820;

export function arrange(room: Size): Arrangement {
  const { width, height } = room;
  if (height < LEAST_HEIGHT_TO_FIT && width > height) {
    const pageWidth = Math.min(width, MOST_SCROLLING_WIDTH);
    const page = { width: pageWidth, height: Math.ceil(pageWidth * PAGE_ASPECT) };
    return { room, sheet: { width, height: page.height }, page, pagesPerSheet: 1 };
  }
  const pagesPerSheet = width > height * 1.1 ? 2 : 1;
  const page = { width: Math.floor(Math.min(width / pagesPerSheet, height / PAGE_ASPECT)), height };
  return { room, sheet: room, page, pagesPerSheet };
}

export const sheetOf = (page: PageNumber, { pagesPerSheet }: Arrangement): number =>
  Math.floor((page - 1) / pagesPerSheet);

/** From right to left: the odd page comes first. */
export function pagesOnSheet(sheet: number, { pagesPerSheet }: Arrangement): PageNumber[] {
  return Array.from({ length: pagesPerSheet }, (_, index) => (sheet * pagesPerSheet + index + 1) as PageNumber);
}

/** Where the left edge of a sheet's first or second page lies. */
export function pageLeft(index: number, { sheet, page, pagesPerSheet }: Arrangement): number {
  return Math.round((sheet.width + page.width * pagesPerSheet) / 2) - page.width * (index + 1);
}

/** The sheet's zoom, and where its top left corner lies in the room. */
export type Viewport = Point & Readonly<{ zoom: number }>;

export const AT_REST: Viewport = { zoom: 1, x: 0, y: 0 };

const within = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Moved as far as wanted, but never off the sheet. */
export function panned({ zoom, x, y }: Viewport, by: Point, { room, sheet }: Arrangement): Viewport {
  return {
    zoom,
    x: within(x + by.x, room.width - sheet.width * zoom, 0),
    y: within(y + by.y, room.height - sheet.height * zoom, 0),
  };
}

/** The least pan that shows a run of words on the sheet: all its lines if they fit, and always its first word. */
export function panToShow(viewport: Viewport, words: readonly Box[], arrangement: Arrangement): Point {
  const [{ zoom, x, y }, { room }] = [viewport, arrangement];
  const [first, last] = [words[0], words.at(-1)];
  if (!first || !last) return { x: 0, y: 0 };
  const least = (start: number, end: number, length: number): number => Math.max(-start, Math.min(0, length - end));
  const by = {
    x: least(x + first.x * zoom, x + (first.x + first.width) * zoom, room.width),
    y: least(y + first.y * zoom, y + (last.y + last.height) * zoom, room.height),
  };
  const moved = panned(viewport, by, arrangement);
  return { x: moved.x - x, y: moved.y - y };
}

export const toSheetPoint = ({ zoom, x, y }: Viewport, point: Point): Point => ({
  x: (point.x - x) / zoom,
  y: (point.y - y) / zoom,
});

/** Zoomed so that what lies under `focus` stays there. */
export function zoomed(viewport: Viewport, wanted: number, focus: Point, arrangement: Arrangement): Viewport {
  const zoom = within(wanted, 1, MOST_ZOOM);
  const held = toSheetPoint(viewport, focus);
  return panned({ zoom, x: 0, y: 0 }, { x: focus.x - held.x * zoom, y: focus.y - held.y * zoom }, arrangement);
}

/** 1 turns onward, -1 back. An Arabic book is leafed onward by dragging to the right. */
export function turnOfSwipe(distance: number, velocity: number, width: number): -1 | 0 | 1 {
  const reach = distance + velocity * 0.2;
  const isEnough = Math.abs(reach) > Math.min(width / 4, 120) && Math.sign(reach) === Math.sign(distance);
  return isEnough ? (Math.sign(distance) as -1 | 1) : 0;
}
