import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CAN_ANIMATE_NATIVELY } from '@/device/animation';
import { turnBetween } from '@/domain/qibla/heading';
import { space, useTheme } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';

const GLIDE_MS = 120;
const MAX_SIZE = 360;

type Props = Readonly<{ heading: number | undefined; label: string; children: ReactNode }>;

/** Turns its face against the heading, under a fixed pointer. With no heading it stays north up. */
export function Dial({ heading, label, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isStill = useReducedMotion();
  const [angle] = useState(() => new Animated.Value(0));
  // Counts on past 360, so that crossing north is a short step and not a whole turn back.
  const wound = useRef(0);
  useEffect(() => {
    wound.current += turnBetween(wound.current, heading ?? 0);
    const glide = {
      duration: isStill ? 0 : GLIDE_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: CAN_ANIMATE_NATIVELY,
    };
    Animated.timing(angle, { toValue: wound.current, ...glide }).start();
  }, [angle, heading, isStill]);
  const [rotate] = useState(() => angle.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] }));

  const size = Math.min(MAX_SIZE, width - 2 * space.xl, height / 2);
  return (
    <View accessible role="img" aria-label={label} style={styles.dial}>
      <Svg width={20} height={14} viewBox="0 0 20 14">
        {heading !== undefined && <Path d="M0 0 H20 L10 14 Z" fill={colors.accent} />}
      </Svg>
      <Animated.View style={{ width: size, height: size, transform: [{ rotate }] }}>{children}</Animated.View>
    </View>
  );
}

// The corners of the turning square would otherwise widen the page.
const styles = StyleSheet.create({ dial: { alignItems: 'center', gap: space.xs, overflow: 'hidden' } });
