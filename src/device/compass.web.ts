import { readingFromAngles } from '@/domain/qibla/heading';
import type { compass as native } from './compass';

type SafariEvent = DeviceOrientationEvent & { webkitCompassHeading?: number; webkitCompassAccuracy?: number };
const events = (): { requestPermission?: () => Promise<unknown> } | undefined =>
  window.DeviceOrientationEvent as object;

export const compass: typeof native = {
  // Safari on iPhones and iPads.
  needsTap: () => events()?.requestPermission !== undefined && !('ondeviceorientationabsolute' in window),
  allow: async () => void (await events()?.requestPermission?.()),

  watch(report) {
    function read({ alpha, beta, gamma, absolute, webkitCompassHeading, webkitCompassAccuracy }: SafariEvent): void {
      // Unless it is absolute, `alpha` counts from wherever the device pointed when the page opened.
      const fromNorth = webkitCompassHeading === undefined ? (absolute ? alpha : null) : -webkitCompassHeading;
      if (fromNorth === null) return;
      // On an iPad only the older property counts from the same upright as the sensors.
      const screenAngle = window.orientation ?? screen.orientation.angle;
      report({
        ...readingFromAngles(fromNorth, beta ?? 0, gamma ?? 0, screenAngle),
        errorDegrees: webkitCompassAccuracy,
      });
    }
    const listening = new AbortController();
    for (const type of ['deviceorientationabsolute', 'deviceorientation'] as const) {
      window.addEventListener(type, read, { signal: listening.signal });
    }
    return () => listening.abort();
  },
};
