import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/ui/theme';
import { ScreenBoundary } from './screen-boundary';

/** Screens draw their own headers, which mirror and grow with the text on every platform alike. */
export function ScreenStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    />
  );
}
