import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { keyboard, type Shortcuts } from '@/device/keyboard';

/** Keyboard shortcuts that hold while this screen is in front and no field or dialog has the keys. */
export function useShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? keyboard.listen(shortcuts) : undefined), [isFocused, shortcuts]);
}
