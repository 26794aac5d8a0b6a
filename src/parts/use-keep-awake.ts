import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { keepAwake } from '@/device/keep-awake';

/** Keeps the screen on while this screen is in front. */
export function useKeepAwake(): void {
  const [isFocused, tag] = [useIsFocused(), useId()];
  useEffect(() => (isFocused ? keepAwake(tag) : undefined), [isFocused, tag]);
}
