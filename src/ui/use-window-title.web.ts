import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { useWindowTitle as native } from './use-window-title';

export const useWindowTitle: typeof native = (title) => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) document.title = title;
  }, [isFocused, title]);
};
