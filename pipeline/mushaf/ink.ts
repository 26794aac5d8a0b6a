import { quranShaper, type Shaped } from './shaper';

/** The leftmost and rightmost ink in each horizontal band, in font units. */
type Profile = Map<number, [left: number, right: number]>;

const BAND = 48;
const STEPS_PER_CURVE = 12;
const outlines = new Map<number, [number, number][]>();
const profiles = new Map<string, Profile>();

/** Points along a glyph's outline. TrueType has only lines and quadratic curves. */
export function outlinePoints(glyph: number): readonly [number, number][] {
  const known = outlines.get(glyph);
  if (known) return known;
  const points: [number, number][] = [];
  for (const { type, values } of quranShaper.font.glyphToJson(glyph)) {
    if (type === 'Z') continue;
    const [x, y] = values.slice(-2) as [number, number];
    const [fromX, fromY] = type === 'M' ? [x, y] : points.at(-1)!;
    const [viaX, viaY] = type === 'Q' ? (values as [number, number]) : [(fromX + x) / 2, (fromY + y) / 2];
    const steps = Math.max(1, Math.min(STEPS_PER_CURVE * 4, Math.ceil(Math.hypot(x - fromX, y - fromY) / (BAND / 2))));
    for (let step = 1; step <= steps; step++) {
      const t = step / steps;
      const along = (from: number, via: number, to: number): number =>
        (1 - t) ** 2 * from + 2 * t * (1 - t) * via + t * t * to;
      points.push([along(fromX, viaX, x), along(fromY, viaY, y)]);
    }
  }
  outlines.set(glyph, points);
  return points;
}

function widen(profile: Profile, band: number, left: number, right: number): void {
  const span = profile.get(band);
  if (span) [span[0], span[1]] = [Math.min(span[0], left), Math.max(span[1], right)];
  else profile.set(band, [left, right]);
}

function glyphProfile(glyph: number, yOffset: number): Profile {
  const key = `${glyph} ${yOffset}`;
  if (!profiles.has(key)) {
    const profile: Profile = new Map();
    for (const [x, y] of outlinePoints(glyph)) widen(profile, Math.floor((y + yOffset) / BAND), x, x);
    profiles.set(key, profile);
  }
  return profiles.get(key)!;
}

function wordProfile({ text, glyphs }: Shaped): Profile {
  if (!profiles.has(text)) {
    const profile: Profile = new Map();
    let pen = 0;
    for (const { glyph, advance, xOffset, yOffset } of glyphs) {
      const x = pen + xOffset;
      for (const [band, [left, right]] of glyphProfile(glyph, yOffset)) widen(profile, band, x + left, x + right);
      pen += advance;
    }
    profiles.set(text, profile);
  }
  return profiles.get(text)!;
}

/** The gap at which the ink of a word would just touch that of the next, which stands to its left. */
export function touchingGap(word: Shaped, next: Shaped): number {
  const other = wordProfile(next);
  let gap = -Infinity;
  for (const [band, [left]] of wordProfile(word)) {
    for (let near = band - 1; near <= band + 1; near++) {
      gap = Math.max(gap, (other.get(near)?.[1] ?? -Infinity) - next.width - left);
    }
  }
  return gap;
}
