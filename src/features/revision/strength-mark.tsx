import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Strength } from '@/domain/hifz/revision';
import { useTheme } from '@/ui/theme';

/** Strength shows as depth of one colour, so that it does not rest on telling hues apart. */
const OPACITY = { weak: 0.3, fair: 0.62, strong: 1 } as const;

type Props = Readonly<{ strength: Strength | 'none'; width: number; height?: number }>;

export function StrengthMark({ strength, width, height = width }: Props): ReactNode {
  const { colors } = useTheme();
  const fill =
    strength === 'none'
      ? { backgroundColor: colors.sunken }
      : strength === 'new'
        ? { borderWidth: 1, borderColor: colors.accent }
        : { backgroundColor: colors.accent, opacity: OPACITY[strength] };
  return <View style={[{ width, height, borderRadius: width / 5 }, fill]} />;
}
