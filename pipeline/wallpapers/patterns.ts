import type { Point } from '@/domain/mushaf/layout';

/** The path through points at these distances from a centre in turn, evenly spaced around it. */
export function rosette({ x, y }: Point, reaches: readonly number[], points: number, turn = 0): string {
  const corners = Array.from({ length: points * reaches.length }, (_, index) => {
    const [reach, angle] = [reaches[index % reaches.length]!, turn + (2 * Math.PI * index) / (points * reaches.length)];
    return `${(x + reach * Math.cos(angle)).toFixed(2)} ${(y + reach * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${corners.join('L')}Z`;
}

/** A regular polygon: its centre, sides, distance to a side, and the direction of one side's middle. */
type Tile = readonly [x: number, y: number, sides: number, apothem: number, turn?: number];

/** One repeat, a unit wide, of a tiling. Lines leave the middle of each side at `contactDegrees` to it. */
type Tiling = Readonly<{ height: number; contactDegrees: number; tiles: readonly Tile[] }>;

const ROOT_3 = Math.sqrt(3);
const TRIANGLE = 1 / ROOT_3 - 0.5;

const honeycomb = (sides: number): Tile[] => [
  [0, 0, sides, 0.5],
  [0.5, ROOT_3 / 2, sides, 0.5],
];

const TILINGS = {
  eightfold: {
    height: 1,
    contactDegrees: 67.5,
    tiles: [
      [0, 0, 8, 0.5],
      [0.5, 0.5, 4, Math.SQRT1_2 - 0.5, Math.PI / 4],
    ],
  },
  sixfold: { height: ROOT_3, contactDegrees: 72, tiles: honeycomb(6) },
  twelvefold: {
    height: ROOT_3,
    contactDegrees: 70,
    tiles: [
      ...honeycomb(12),
      [0.5, ROOT_3 / 6, 3, TRIANGLE, Math.PI / 2],
      [0, ROOT_3 / 3, 3, TRIANGLE, -Math.PI / 2],
      [0, (2 * ROOT_3) / 3, 3, TRIANGLE, Math.PI / 2],
      [0.5, (5 * ROOT_3) / 6, 3, TRIANGLE, -Math.PI / 2],
    ],
  },
} as const satisfies Record<string, Tiling>;

export type PatternName = keyof typeof TILINGS;

/** A star pattern by Hankin's method of polygons in contact, as a path that covers an area and is centred across it. */
export function starPattern(
  name: PatternName,
  area: Readonly<{ width: number; height: number }>,
  repeats: number,
): string {
  const { height, contactDegrees, tiles }: Tiling = TILINGS[name];
  const [unit, contact] = [area.width / repeats, (contactDegrees * Math.PI) / 180];
  const stars: string[] = [];
  for (let row = 0; row <= area.height / (unit * height) + 1; row++) {
    for (let column = -repeats; column <= repeats; column++) {
      for (const [x, y, sides, apothem, turn] of tiles) {
        const centre = { x: area.width / 2 + (column + x) * unit, y: (row * height + y) * unit };
        if (centre.x < -unit || centre.x > area.width + unit) continue;
        const notch = (apothem * Math.cos(contact)) / Math.cos(contact - Math.PI / sides);
        stars.push(rosette(centre, [apothem * unit, notch * unit], sides, turn));
      }
    }
  }
  return stars.join('');
}
