import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme, type Colors } from './theme';

/** Two squares, one turned by 45°, cross at this share of the radius. */
const NOTCH = Math.SQRT1_2 / Math.cos(Math.PI / 8);

const POINTS = Array.from({ length: 16 }, (_, index) => {
  const [reach, angle] = [index % 2 ? 48 * NOTCH : 48, (index * Math.PI) / 8];
  return `${50 + reach * Math.cos(angle)},${50 + reach * Math.sin(angle)}`;
}).join(' ');

type Props = Readonly<{ size: number; tone?: keyof Colors; fill?: keyof Colors; children?: ReactNode }>;

/** The eight-pointed star, with a number or an icon in its middle. */
export function Star({ size, tone = 'gold', fill, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Polygon points={POINTS} fill={fill ? colors[fill] : 'none'} stroke={colors[tone]} strokeWidth={120 / size} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center', justifyContent: 'center' } });
