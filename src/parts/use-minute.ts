import { startTransition, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/domain/prayer/day';

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The start of the current minute, kept up to date. */
export function useMinute(): number {
  const [minute, setMinute] = useState(thisMinute);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      clearTimeout(timer);
      startTransition(() => setMinute(thisMinute()));
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    tick();
    // Timers stand still while the app is in the background.
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      foreground?.remove();
    };
  }, []);
  return minute;
}
