import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useTheme } from './theme';

export function Card({ padded = true, style, ...rest }: ViewProps & { padded?: boolean }): ReactNode {
  const { colors } = useTheme();
  const ground = { backgroundColor: colors.surface, borderColor: colors.border };
  return <View {...rest} style={[styles.card, ground, padded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.md },
  padded: { padding: space.lg, gap: space.md },
});
