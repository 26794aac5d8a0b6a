import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { Inking } from '@/domain/mushaf/drawing';
import type { PageNumber } from '@/domain/quran/page-number';
import { glyphColorsOf } from '@/domain/tajweed/glyph-colors';
import { RULES, type Rule } from '@/domain/tajweed/rules';
import { tajweedOnAtom } from '@/services/reader-view';
import { useTajweed } from '@/services/tajweed';
import { TAJWEED_COLORS } from '@/ui/tajweed-colors';
import { useTheme } from '@/ui/theme';

/** The colours of every rule on a page, or of `only` one, whether or not the reader has them on. */
export function useRuleColors(page: PageNumber | undefined, only?: Rule): Inking['glyphColors'] {
  const chunk = useTajweed(page);
  const colors = TAJWEED_COLORS[useTheme().name];
  return useMemo((): Inking['glyphColors'] => {
    if (!chunk) return undefined;
    return ({ ayah, word, isStretched }) => {
      const [, natural = [], stretched = natural] = chunk[ayah]?.[word - 1] ?? [];
      const tints = isStretched ? stretched : natural;
      return glyphColorsOf(only ? tints.filter(([, rule]) => RULES[rule] === only) : tints, colors);
    };
  }, [chunk, colors, only]);
}

export function useTajweedColors(page: PageNumber): Inking['glyphColors'] {
  return useRuleColors(useAtomValue(tajweedOnAtom) ? page : undefined);
}
