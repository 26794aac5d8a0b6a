import { CalculationParameters, Coordinates, HighLatitudeRule, Madhab, PrayerTimes, Rounding } from 'adhan';
import { DAY_MS, MINUTE_MS, type Day } from './day';
import type { riseAndSet } from './exact-sun';
import type { AsrSchool, Method, MethodName } from './methods';
import type { Point } from './place';
import { TIME_NAMES, type TimeName, type Times } from './prayers';
import type { PrayerSettings } from './settings';

/** A day by the sun alone: not rounded, and with no margins or offsets. */
export type SunTimes = Times & { sunset: number; estimated: readonly TimeName[] };
export type RiseAndSet = typeof riseAndSet;

/** The last latitude at which the sun rises and sets every day, with room for every prayer. */
const POLAR_LATITUDE = 65;
export const isPolar = ({ latitude }: Point): boolean => Math.abs(latitude) > POLAR_LATITUDE;

const RULES = {
  angle: HighLatitudeRule.TwilightAngle,
  seventh: HighLatitudeRule.SeventhOfTheNight,
  middleNight: HighLatitudeRule.MiddleOfTheNight,
} as const;
const NONE: readonly TimeName[] = [];

export function adhanParameters(
  name: MethodName,
  { fajrAngle, ishaAngle, ishaMinutes, maghribAngle }: Method,
  asr: AsrSchool,
  rule: PrayerSettings['highLatitude'],
): CalculationParameters {
  const kind = name === 'Moonsighting' ? 'MoonsightingCommittee' : 'Other';
  const parameters = new CalculationParameters(kind, fajrAngle, ishaAngle, ishaMinutes, maghribAngle);
  parameters.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = RULES[rule];
  parameters.rounding = Rounding.None;
  return parameters;
}

/** `solarDay` is the date by the sun at that longitude. Where adhan finds no time, it is NaN. */
export function sunTimes({ latitude, longitude }: Point, solarDay: Day, parameters: CalculationParameters): SunTimes {
  // adhan reads the date in the device's zone.
  const date = new Date(1970, 0, 1 + solarDay, 12);
  // At exactly 180° west it gives the day of 180° east.
  const times = new PrayerTimes(new Coordinates(latitude, Math.max(longitude, -179.9999)), date, parameters);
  return {
    fajr: times.fajr.getTime(),
    sunrise: times.sunrise.getTime(),
    dhuhr: times.dhuhr.getTime(),
    asr: times.asr.getTime(),
    sunset: times.sunset.getTime(),
    maghrib: times.maghrib.getTime(),
    isha: times.isha.getTime(),
    estimated: NONE,
  };
}

const isBetween = (time: number, from: number, to: number): boolean => time > from && time < to;

/**
 * Near a pole adhan misses sunsets that exist, and gives times that are valid dates on the wrong day. So the real
 * sunrise and sunset are searched for and kept, and only what fails is estimated.
 */
export function polarSunTimes(
  point: Point,
  solarDay: Day,
  parameters: CalculationParameters,
  search: RiseAndSet,
): SunTimes {
  const nearestOrdinary = { ...point, latitude: Math.sign(point.latitude) * POLAR_LATITUDE };
  const borrowed = sunTimes(nearestOrdinary, solarDay, parameters);
  const { dhuhr } = borrowed;
  const real = search(point, dhuhr);
  if (!real.sunrise && !real.sunset) return { ...borrowed, estimated: TIME_NAMES.filter((name) => name !== 'dhuhr') };

  const { sunrise = borrowed.sunrise, sunset = borrowed.sunset } = real;
  const here = sunTimes(point, solarDay, parameters);
  const night = Math.max(DAY_MS - (sunset - sunrise), 0);
  const portions = parameters.nightPortions();
  const estimated: TimeName[] = [];
  function kept(name: TimeName, isSound: boolean, estimate: number): number {
    if (!isSound) estimated.push(name);
    return isSound ? here[name] : estimate;
  }
  if (!real.sunrise) estimated.push('sunrise');
  if (!real.sunset) estimated.push('maghrib');

  // adhan's rules for twilight rest on its own sunrise and sunset.
  const agrees = Math.abs(here.sunrise - sunrise) + Math.abs(here.sunset - sunset) < 10 * MINUTE_MS;
  const ishaGap = parameters.ishaInterval * MINUTE_MS || portions.isha * night;
  const otherAsr = isBetween(borrowed.asr, dhuhr, sunset) ? borrowed.asr : (dhuhr + sunset) / 2;
  return {
    fajr: kept('fajr', agrees && isBetween(here.fajr, sunrise - night, sunrise), sunrise - portions.fajr * night),
    sunrise,
    dhuhr,
    asr: kept('asr', isBetween(here.asr, dhuhr, sunset), otherAsr),
    sunset,
    maghrib: agrees && here.maghrib > here.sunset ? Math.max(here.maghrib, sunset) : sunset,
    isha: kept('isha', agrees && isBetween(here.isha, sunset, sunset + night), sunset + ishaGap),
    estimated,
  };
}
