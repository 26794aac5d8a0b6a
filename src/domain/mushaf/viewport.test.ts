import fc from 'fast-check';
import { arrange, AT_REST, pagesOnSheet, panned, sheetOf, toSheetPoint, turnOfSwipe, zoomed } from './viewport';

test.each([
  { device: 'a phone', room: { width: 390, height: 746 }, pages: [250], scrolls: false },
  { device: 'a phone on its side', room: { width: 844, height: 292 }, pages: [250], scrolls: true },
  { device: 'a laptop', room: { width: 1280, height: 702 }, pages: [249, 250], scrolls: false },
])('$device shows pages $pages', ({ room, pages, scrolls }) => {
  const arrangement = arrange(room);
  expect(pagesOnSheet(sheetOf(250, arrangement), arrangement)).toEqual(pages);
  expect(arrangement.sheet.height > room.height).toBe(scrolls);
});

test('zooming holds the point under the fingers, and panning never leaves the sheet', () => {
  const arrangement = arrange({ width: 400, height: 800 });
  const point = (most) =>
    fc.record({ x: fc.integer({ min: -most, max: 400 }), y: fc.integer({ min: -most, max: 800 }) });
  fc.assert(
    fc.property(point(0), fc.integer({ min: 1, max: 9 }), point(9000), (focus, zoom, drag) => {
      const viewport = zoomed(AT_REST, zoom, focus, arrangement);
      expect(toSheetPoint(viewport, focus).x).toBeCloseTo(focus.x);
      const moved = panned(viewport, drag, arrangement);
      expect(toSheetPoint(moved, { x: 0, y: 0 }).x).toBeGreaterThanOrEqual(0);
      expect(toSheetPoint(moved, { x: 400, y: 800 }).y).toBeLessThanOrEqual(800);
    }),
    { seed: 3 },
  );
});

test.each([
  { swipe: 'far to the right', distance: 150, velocity: 0, turn: 1 },
  { swipe: 'a flick to the left', distance: -30, velocity: -900, turn: -1 },
  { swipe: 'a slip', distance: 30, velocity: 0, turn: 0 },
  { swipe: 'taken back', distance: 110, velocity: -1500, turn: 0 },
])('$swipe turns by $turn', ({ distance, velocity, turn }) => {
  expect(turnOfSwipe(distance, velocity, 390)).toBe(turn);
});
