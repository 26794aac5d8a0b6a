import { t } from '@lingui/core/macro';
import { cityName } from '@/domain/prayer/city-names';
import type { Place } from '@/domain/prayer/place';
import type { TimeName } from '@/domain/prayer/prayers';
import { currentLocale } from '../locale';

export function timeName(name: TimeName): string {
  return { fajr: t`Fajr`, sunrise: t`Sunrise`, dhuhr: t`Dhuhr`, asr: t`Asr`, maghrib: t`Maghrib`, isha: t`Isha` }[name];
}

type Timed = Readonly<{ prayer: TimeName; at: number; isEstimated?: boolean }>;

/** A prayer's name, which says if its time is an estimate. */
export function prayerName(timed: Timed): string {
  const prayer = timeName(timed.prayer);
  return timed.isEstimated ? t`${prayer} (estimated)` : prayer;
}

export function prayerAtTime(timed: Timed, timeZone: string): string {
  const [prayer, time] = [prayerName(timed), currentLocale().formatTime(timed.at, timeZone)];
  return t`${prayer} at ${time}`;
}

export function coordinatesText(place: Place): string {
  const degrees = (value: number): string =>
    currentLocale().formatNumber(Math.abs(value), { maximumFractionDigits: 4 });
  const [latitude, longitude] = [degrees(place.latitude), degrees(place.longitude)];
  const northward = place.latitude < 0 ? t`${latitude}° S` : t`${latitude}° N`;
  const eastward = place.longitude < 0 ? t`${longitude}° W` : t`${longitude}° E`;
  return `${northward} ${eastward}`;
}

export const placeName = (place: Place): string => cityName(place, currentLocale().language) || coordinatesText(place);
