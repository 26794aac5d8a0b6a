import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type Colors } from './theme';

export type IconProps = Readonly<{
  icon: LucideIcon;
  tone?: keyof Colors;
  size?: number;
  filled?: boolean;
  /** For an icon that points back or onward: it is flipped in a right-to-left interface. */
  mirrored?: boolean;
}>;

export function Icon({ icon: Drawing, tone = 'ink', size = 22, filled, mirrored }: IconProps): ReactNode {
  const { colors, direction } = useTheme();
  return (
    <View aria-hidden style={[styles.icon, mirrored && direction === 'rtl' && styles.flipped]}>
      <Drawing color={colors[tone]} fill={filled ? colors[tone] : 'none'} size={size} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
  flipped: { transform: [{ scaleX: -1 }] },
});
