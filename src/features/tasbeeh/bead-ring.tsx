import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/ui/theme';

const RADIUS = 46;
const MOST_BEADS = 100;
const LARGEST_BEAD = 3.2;

/** Beads `from` up to `to` of `total`, clockwise from the top, as one path. */
function beads(from: number, to: number, total: number): string {
  const size = Math.min(LARGEST_BEAD, (0.8 * Math.PI * RADIUS) / total);
  return Array.from({ length: to - from }, (_, index) => {
    const angle = (2 * Math.PI * (from + index)) / total;
    const [x, y] = [50 + RADIUS * Math.sin(angle) - size, 50 - RADIUS * Math.cos(angle)];
    return `M${x} ${y}a${size} ${size} 0 1 0 ${2 * size} 0a${size} ${size} 0 1 0 ${-2 * size} 0`;
  }).join('');
}

type Props = Readonly<{ count: number; target: number | null }>;

/** A string of beads that fills up to the target. Over a hundred, each bead stands for several. It fills its parent. */
export function BeadRing({ count, target }: Props): ReactNode {
  const { colors } = useTheme();
  const total = Math.min(target ?? 0, MOST_BEADS);
  const told = target ? Math.floor((Math.min(count, target) * total) / target) : 0;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={RADIUS} fill="none" stroke={colors.gold} strokeWidth={0.4} />
        <Path d={beads(told, total, total)} fill={colors.feature} stroke={colors.gold} strokeWidth={0.4} />
        <Path d={beads(0, told, total)} fill={colors.onFeatureGold} />
      </Svg>
    </View>
  );
}
