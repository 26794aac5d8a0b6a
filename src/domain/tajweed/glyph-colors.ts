import type { GlyphColor } from '../mushaf/drawing';
import { FAMILY_OF, RULES, type Family } from './rules';
import type { Tint } from './tajweed-data';

export function glyphColorsOf(tints: readonly Tint[], colors: Readonly<Record<Family, string>>): GlyphColor[] {
  return tints.map(([index, rule, left, right, bottom]) => ({
    index,
    color: colors[FAMILY_OF[RULES[rule]!]],
    part: left === undefined ? undefined : [left, right!, bottom],
  }));
}
