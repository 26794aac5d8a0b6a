import type { haptics as native } from './haptics';

export const haptics: typeof native = {
  // Safari has no Vibration API.
  vibrate: () => void navigator.vibrate?.(200),
  // A browser can only run the motor, which is too coarse for a click.
  tick: () => {},
};
