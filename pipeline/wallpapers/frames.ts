import { starPath } from '@/domain/mushaf/ornaments';
import { WALLPAPER_SIZE } from '@/domain/wallpapers';
import type { Palette } from './palettes';
import { rosette, starPattern, type PatternName } from './patterns';

const { width: WIDTH, height: HEIGHT } = WALLPAPER_SIZE;
export const MIDDLE = WIDTH / 2;

/** A lock screen has its clock above the first of these, and its buttons below the second. No text goes there. */
export const TEXT_TOP = 0.3 * HEIGHT;
export const TEXT_BOTTOM = 0.89 * HEIGHT;

export const MEDALLION_CENTRE = { x: MIDDLE, y: 1620 };

const line = (path: string, color: string, width: number, fill = 'none'): string =>
  `<path d="${path}" fill="${fill}" stroke="${color}" stroke-width="${width}" stroke-linejoin="round"/>`;

/** The whole picture: a ground of interlaced stars, and whatever lies on it. */
export function picture({ ground, pattern }: Palette, name: PatternName, repeats: number, content: string): string {
  const stars = starPattern(name, WALLPAPER_SIZE, repeats);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${ground}"/>${line(stars, pattern, 14)}${line(stars, ground, 7)}${content}</svg>`;
}

export function star(x: number, y: number, radius: number, { gold, panel }: Palette): string {
  return line(starPath({ x, y }, radius), gold, 3, panel) + line(starPath({ x, y }, radius * 0.45), gold, 1, gold);
}

export function divider(y: number, palette: Palette): string {
  return line(`M${MIDDLE - 190} ${y}h380`, palette.gold, 2) + star(MIDDLE, y, 24, palette);
}

/** A panel, parted from the ground by a clear margin, with a double rule. `outline` gives its path at an inset. */
function framed(outline: (inset: number) => string, { ground, panel, gold }: Palette): string {
  return line(outline(0), ground, 44) + line(outline(0), gold, 6, panel) + line(outline(24), gold, 2);
}

/** A pointed arch that rises from the foot of the picture. */
export function arch(palette: Palette): string {
  const outline = (inset: number): string => {
    const [reach, tip, spring] = [530 - inset, TEXT_TOP + 20 + inset * 1.6, 1440];
    const [left, right, shoulder, neck] = [MIDDLE - reach, MIDDLE + reach, 1110 + inset, tip + 190 - inset / 2];
    return (
      `M${left} ${HEIGHT + 50}V${spring}C${left} ${shoulder} ${MIDDLE - 130} ${neck} ${MIDDLE} ${tip}` +
      `C${MIDDLE + 130} ${neck} ${right} ${shoulder} ${right} ${spring}V${HEIGHT + 50}`
    );
  };
  return framed(outline, palette) + star(MIDDLE, 1180, 54, palette);
}

/** A sixteen-pointed sun, ringed with small stars. */
export function medallion(palette: Palette): string {
  const { x, y } = MEDALLION_CENTRE;
  const ring = Array.from({ length: 32 }, (_, index) => {
    const angle = (index * Math.PI) / 16;
    return star(x + 444 * Math.cos(angle), y + 444 * Math.sin(angle), index % 2 ? 9 : 17, palette);
  });
  const circle = `<circle cx="${x}" cy="${y}" r="410" fill="none" stroke="${palette.gold}" stroke-width="3"/>`;
  return (
    framed((inset) => rosette(MEDALLION_CENTRE, [580 - inset * 1.2, 508 - inset * 1.2], 16), palette) +
    ring.join('') +
    circle
  );
}

/** A tablet with notched corners, between two heights. */
export function tablet(top: number, bottom: number, palette: Palette): string {
  const outline = (inset: number): string => {
    const [left, right, upper, lower, cut] = [90 + inset, WIDTH - 90 - inset, top + inset, bottom - inset, 44];
    const notch = (x: number, y: number): string => `A${cut} ${cut} 0 0 0 ${x} ${y}`;
    return (
      `M${left + cut} ${upper}H${right - cut}${notch(right, upper + cut)}V${lower - cut}${notch(right - cut, lower)}` +
      `H${left + cut}${notch(left, lower - cut)}V${upper + cut}${notch(left + cut, upper)}Z`
    );
  };
  return framed(outline, palette) + star(MIDDLE, top + 12, 44, palette) + star(MIDDLE, bottom - 12, 44, palette);
}
