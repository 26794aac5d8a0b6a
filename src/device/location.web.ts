import { browserPermission } from './browser-permission';
import type { location as native } from './location';

const FIX_TIMEOUT_MS = 30_000;
const FRESH_MS = 5000;

function position(): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, { maximumAge: FRESH_MS, timeout: FIX_TIMEOUT_MS }),
  );
}

const current: typeof native.current = async () => {
  const result = await position();
  return 'coords' in result ? result.coords : undefined;
};

export const location: typeof native = {
  permission: () => browserPermission('geolocation'),
  // A browser asks only when a position is wanted.
  request: async () => {
    const result = await position();
    return 'coords' in result || result.code !== result.PERMISSION_DENIED;
  },
  // A browser shares no position between pages, so only a new one can show a journey.
  lastKnown: current,
  current,
};
