import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, renewed every so often and on coming back to the app, since timers stand still in the background. */
export function useNow(everyMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const [timer, subscription] = [setInterval(tick, everyMs), AppState.addEventListener('change', tick)];
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [everyMs]);
  return now;
}
