import { Stack, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { coveredScreens } from '@/device/covered-screens';
import { InTurn } from '@/ui/in-turn';
import { useTheme } from '@/ui/theme';
import { ScreenBoundary } from './screen-boundary';

/** A screen under the one that a link opened is not made until it is come to. */
function OnceOpened({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const isFocused = useIsFocused();
  const [wasOpened, setOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setOpened(true);
  return wasOpened && <InTurn>{children}</InTurn>;
}

function Coverable({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return <View style={[styles.fill, !useIsFocused() && coveredScreens.style]}>{children}</View>;
}

/** Screens draw their own headers, which mirror and grow with the text on every platform alike. */
export function ScreenStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        presentation: coveredScreens.presentation,
        // From iOS 26 a swipe anywhere would go back, and that is the swipe that turns a page.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
      // The tabs do not wait: a navigator that came late would put the browser's history out of step.
      screenLayout={({ route, children }) => (
        <Coverable>
          <ScreenBoundary>{route.name === '(tabs)' ? children : <OnceOpened>{children}</OnceOpened>}</ScreenBoundary>
        </Coverable>
      )}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
