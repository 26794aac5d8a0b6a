import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

/** How far from today the user has stepped. It is forgotten on leaving, or a later glance would take it for today. */
export function useDaysAhead(): [number, (days: number) => void] {
  const [daysAhead, setDaysAhead] = useState(0);
  useFocusEffect(
    useCallback(() => {
      const leaving = AppState.addEventListener('change', (state) => state === 'background' && setDaysAhead(0));
      return () => {
        leaving?.remove();
        setDaysAhead(0);
      };
    }, []),
  );
  return [daysAhead, setDaysAhead];
}
