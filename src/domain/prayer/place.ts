import * as v from 'valibot';
import { HOUR_MS } from './day';
import { FIXED_ZONES, usableZone, zoneOffsetMs } from './time-zone';

export type Point = Readonly<{ latitude: number; longitude: number }>;

export const MAX_NAME_LENGTH = 80;

export const placeSchema = v.object({
  latitude: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  longitude: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  /** Empty far from any city. */
  name: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
  /** ISO 3166 code, which chooses the default method. Empty far from any city. */
  country: v.pipe(v.string(), v.maxLength(2)),
  timeZone: v.pipe(v.string(), v.transform(usableZone), v.string('This device does not know the time zone.')),
  /** Present when the place follows the device: when it was last located, and the device's zone then. */
  located: v.optional(
    v.object({
      at: v.number(),
      deviceZone: v.string(),
      /** The zone of the cities around it, if none of them kept the device's clock. */
      localZone: v.optional(v.string()),
      isZoneChosen: v.optional(v.boolean()),
    }),
  ),
});

export type Place = Readonly<v.InferOutput<typeof placeSchema>>;

const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;

/** The haversine formula. */
export function distanceKm(from: Point, to: Point): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2;
  const cosines = Math.cos(from.latitude * RADIANS) * Math.cos(to.latitude * RADIANS);
  const central = haversine(to.latitude - from.latitude) + cosines * haversine(to.longitude - from.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(central, 1)));
}

const REFRESH_MS = 6 * HOUR_MS;
const JOURNEY_KM = 10;

/** Whether an automatic place should be located anew. `recent` is a later position that cost nothing to get. */
export function needsLocating(place: Place, now: number, deviceZone: string, recent?: Point): boolean {
  if (!place.located) return false;
  const isOld = Math.abs(now - place.located.at) >= REFRESH_MS;
  return isOld || place.located.deviceZone !== deviceZone || (!!recent && distanceKm(place, recent) > JOURNEY_KM);
}

/**
 * Whether the device's clock differs from the place's, as after a journey. A fixed offset, or a zone that was set on
 * a place located under this very clock, is the user's correction of the device, and does not count.
 */
export function isOnAnotherClock({ timeZone, located }: Place, now: number, deviceZone: string): boolean {
  const isMeant = located ? located.deviceZone === deviceZone : FIXED_ZONES.includes(timeZone);
  return !isMeant && zoneOffsetMs(now, timeZone) !== zoneOffsetMs(now, deviceZone);
}

/** The zone of the people nearby, if an automatic place shows another clock, as on a phone that missed a flight. */
export function missedLocalZone({ timeZone, located }: Place, now: number): string | undefined {
  const zone = located?.localZone && !located.isZoneChosen ? usableZone(located.localZone) : undefined;
  return zone && zoneOffsetMs(now, zone) !== zoneOffsetMs(now, timeZone) ? zone : undefined;
}

export function withChosenZone(place: Place, timeZone: string): Place {
  return { ...place, timeZone, located: place.located && { ...place.located, isZoneChosen: true } };
}
