import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { keyboard, type Shortcuts } from '@/device/keyboard';

/** Keyboard shortcuts that hold from a screen's first frame, while it is in front and no field or dialog has the keys. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  useLayoutEffect(() => (isFocused ? keyboard.listen(shortcuts) : undefined), [isFocused, shortcuts]);
}
