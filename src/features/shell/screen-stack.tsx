import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTheme } from '@/ui/theme';
import { ScreenBoundary } from './screen-boundary';

/** Screens draw their own headers, which mirror and grow with the text on every platform alike. */
export function ScreenStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere would go back, and that is the swipe that turns a page.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    />
  );
}
