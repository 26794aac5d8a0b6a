import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Colors } from './theme';

type Props = Readonly<{ label: string; /** From 0 to 1. */ progress: number; tone?: keyof Colors }>;

export function ProgressBar({ label, progress, tone = 'accent' }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
