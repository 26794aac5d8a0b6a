import type { Box, Ornament, Point } from './layout';

/** Two squares, one turned by 45°, cross at this share of the radius. */
const NOTCH = Math.SQRT1_2 / Math.cos(Math.PI / 8);

const polygon = (points: readonly Point[]): string =>
  `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;

/** The eight-pointed star that is this app's one motif, as an SVG path. */
export function starPath({ x, y }: Point, radius: number): string {
  return polygon(
    Array.from({ length: 16 }, (_, index) => {
      const [reach, angle] = [index % 2 ? radius * NOTCH : radius, (index * Math.PI) / 8];
      return { x: x + reach * Math.cos(angle), y: y + reach * Math.sin(angle) };
    }),
  );
}

function rectangle({ x, y, width, height }: Box, inset = 0): string {
  const [left, right, top, bottom] = [x + inset, x + width - inset, y + inset, y + height - inset];
  return polygon([
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]);
}

/** Stars that touch tip to tip, each with a smaller one at its heart. */
function stars(centres: readonly Point[], radius: number, line: number): Ornament[] {
  const all = (scale: number): string => centres.map((centre) => starPath(centre, radius * scale)).join('');
  return [
    { path: all(1), tone: 'page' },
    { path: all(1), tone: 'gold', strokeWidth: line },
    { path: all(0.6), tone: 'accent', strokeWidth: line * 0.8 },
    { path: all(0.26), tone: 'gold' },
  ];
}

/** A band of stars with a pointed panel in the middle for the surah's name. */
export function surahFrame(box: Box, em: number): Ornament[] {
  const [line, inset] = [em * 0.04, em * 0.12];
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const radius = box.height / 2 - inset - line;
  const perSide = Math.max(1, Math.floor((box.width / 2 - 4 * em) / (2 * radius)));
  const reach = box.width / 2 - inset - line;
  const centres = [-1, 1].flatMap((side) =>
    Array.from({ length: perSide }, (_, index) => ({
      x: middle.x + side * (reach - radius * (2 * index + 1)),
      y: middle.y,
    })),
  );
  const tip = reach - 2 * radius * perSide;
  const outline = [
    [-tip, 0],
    [radius - tip, -radius],
    [tip - radius, -radius],
    [tip, 0],
    [tip - radius, radius],
    [radius - tip, radius],
  ];
  const panel = polygon(outline.map(([x, y]) => ({ x: middle.x + x!, y: middle.y + y! })));
  return [
    { path: rectangle(box, inset), tone: 'accentSoft' },
    { path: rectangle(box), tone: 'accent', strokeWidth: line * 1.4 },
    { path: rectangle(box, inset), tone: 'gold', strokeWidth: line },
    { path: panel, tone: 'page' },
    { path: panel, tone: 'gold', strokeWidth: line },
    ...stars(centres, radius, line),
  ];
}

/** The border of the first two pages: `columns` by `rows` cells, with a star in each cell along the edge. */
export function pageFrame(corner: Point, cell: number, columns: number, rows: number): Ornament[] {
  const box = { ...corner, width: columns * cell, height: rows * cell };
  const line = cell * 0.03;
  const centres = Array.from(
    { length: columns * rows },
    (_, index) => [index % columns, Math.floor(index / columns)] as const,
  )
    .filter(([column, row]) => column === 0 || row === 0 || column === columns - 1 || row === rows - 1)
    .map(([column, row]) => ({ x: box.x + (column + 0.5) * cell, y: box.y + (row + 0.5) * cell }));
  // The inside stays unpainted, since highlights lie under the page.
  const sides = [
    { ...box, height: cell },
    { ...box, width: cell },
    { ...box, y: box.y + box.height - cell, height: cell },
    { ...box, x: box.x + box.width - cell, width: cell },
  ];
  return [
    { path: sides.map((side) => rectangle(side)).join(''), tone: 'accentSoft' },
    { path: rectangle(box) + rectangle(box, cell), tone: 'gold', strokeWidth: line },
    { path: rectangle(box, -cell * 0.1) + rectangle(box, cell * 1.1), tone: 'accent', strokeWidth: line * 1.6 },
    ...stars(centres, cell / 2, line),
  ];
}
