import { DAY_MS, MINUTE_MS, type Day } from './day';
import { hijriDate, RAMADAN } from './hijri';
import { METHODS, type Method } from './methods';
import type { Place } from './place';
import { TIME_NAMES, type TimeName, type Times } from './prayers';
import { inEffect, type PrayerSettings } from './settings';
import { adhanParameters, isPolar, polarSunTimes, sunTimes, type RiseAndSet, type SunTimes } from './sun-times';
import { zoneOffsetMs } from './time-zone';

export type DayTimes = Readonly<{
  /** Whole minutes, in order, and with Isha before the next day's Fajr. */
  times: Readonly<Times>;
  /** The times that come from a rule, because the sun gives none. */
  estimated: readonly TimeName[];
  /** The times that were moved to keep the order. */
  moved: readonly TimeName[];
  hasRamadanIsha: boolean;
}>;

/** The times of any day at one place. A day is a date in the place's own zone. */
export type Timetable = Readonly<{ timeZone: string; on: (day: Day) => DayTimes }>;

const RAMADAN_ISHA_MINUTES = 30;

function remembered<T>(make: (day: Day) => T): (day: Day) => T {
  const made = new Map<Day, T>();
  return (day) => made.get(day) ?? made.set(day, make(day)).get(day)!;
}

/** Maghrib, which ends the fast, is never moved earlier: the others give way to it and to Dhuhr. */
function inOrder(times: Times, lastMaghrib: number, nextFajr: number): Times {
  const { dhuhr } = times;
  const maghrib = Math.max(times.maghrib, dhuhr + 2 * MINUTE_MS);
  const fajr = Math.max(Math.min(latestFajr(times), dhuhr - 2 * MINUTE_MS), lastMaghrib + 2 * MINUTE_MS);
  return {
    fajr,
    sunrise: Math.max(Math.min(times.sunrise, dhuhr - MINUTE_MS), fajr + MINUTE_MS),
    dhuhr,
    asr: Math.min(Math.max(times.asr, dhuhr + MINUTE_MS), maghrib - MINUTE_MS),
    maghrib,
    isha: Math.max(Math.min(times.isha, nextFajr - MINUTE_MS), maghrib + MINUTE_MS),
  };
}

const latestFajr = ({ fajr, sunrise }: Times): number => Math.min(fajr, sunrise - MINUTE_MS);

/** A polar place needs `search`, which is too large to load for everyone. */
export function timetable(place: Place, settings: PrayerSettings, search?: RiseAndSet): Timetable {
  const { method: name, asr } = inEffect(settings, place.country);
  const method: Method = name === 'Custom' ? { ...METHODS.Custom, ...settings.customAngles } : METHODS[name];
  const parameters = adhanParameters(name, method, asr, settings.highLatitude);
  const portions = parameters.nightPortions();
  const offsets: Partial<Record<TimeName, number>> = settings.offsets;
  if (isPolar(place) && !search) throw new Error('A polar place needs the exact sunrise and sunset.');

  // Samoa and its like keep a date one ahead of the sun's.
  let daysAheadOfSun: number | undefined;
  const bySun = remembered((day): SunTimes => {
    daysAheadOfSun ??= Math.round(zoneOffsetMs(day * DAY_MS, place.timeZone) / DAY_MS - place.longitude / 360);
    const solarDay = day - daysAheadOfSun;
    return isPolar(place) ? polarSunTimes(place, solarDay, parameters, search!) : sunTimes(place, solarDay, parameters);
  });

  // The authority's calendar decides, whatever the user's Hijri adjustment.
  const hasRamadanIsha = (day: Day): boolean =>
    name === 'Makkah' && settings.ramadanIsha && hijriDate(day)?.month === RAMADAN;

  function minute(time: TimeName, instant: number): number {
    const cautious = time === 'sunrise' ? Math.floor : Math.ceil;
    const round = method.roundsToNearest && time !== 'maghrib' ? Math.round : cautious;
    return (round(instant / MINUTE_MS + (method.margins?.[time] ?? 0)) + (offsets[time] ?? 0)) * MINUTE_MS;
  }

  const byClock = remembered((day): Times => {
    const sun = bySun(day);
    return {
      fajr: minute('fajr', sun.fajr),
      sunrise: minute('sunrise', sun.sunrise),
      dhuhr: minute('dhuhr', sun.dhuhr),
      asr: minute('asr', sun.asr),
      maghrib: minute('maghrib', sun.maghrib),
      isha: minute('isha', sun.isha + (hasRamadanIsha(day) ? RAMADAN_ISHA_MINUTES * MINUTE_MS : 0)),
    };
  });

  /** adhan does not say when it used the high-latitude rule, but the time is then that very share of the night. */
  function estimatedOn(day: Day): readonly TimeName[] {
    const { fajr, sunrise, sunset, isha, estimated } = bySun(day);
    const night = bySun(day + 1).sunrise - sunset;
    const tolerance = isPolar(place) ? 2 * MINUTE_MS : 1500;
    const byRule = {
      fajr: Math.abs(sunrise - fajr - portions.fajr * night) < tolerance,
      isha: Math.abs(isha - sunset - portions.isha * night) < tolerance,
    } as Partial<Record<TimeName, boolean>>;
    if (name === 'Moonsighting' || !(byRule.fajr || byRule.isha)) return estimated;
    return TIME_NAMES.filter((time) => byRule[time] || estimated.includes(time));
  }

  function on(day: Day): DayTimes {
    const asked = byClock(day);
    const times = inOrder(asked, byClock(day - 1).maghrib, latestFajr(byClock(day + 1)));
    const moved = TIME_NAMES.filter((time) => times[time] !== asked[time]);
    return { times, estimated: estimatedOn(day), moved, hasRamadanIsha: hasRamadanIsha(day) };
  }
  return { timeZone: place.timeZone, on };
}
