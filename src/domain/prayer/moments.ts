import { MINUTE_MS, type Day } from './day';
import { hijriDate, RAMADAN } from './hijri';
import { PRAYERS, type Prayer } from './prayers';
import { dayIn } from './time-zone';
import type { Timetable } from './timetable';

export type PrayerTime = Readonly<{ prayer: Prayer; day: Day; at: number; isEstimated: boolean }>;

export function prayerTime(timetable: Timetable, day: Day, prayer: Prayer): PrayerTime {
  const { times, estimated } = timetable.on(day);
  return { prayer, day, at: times[prayer], isEstimated: estimated.includes(prayer) };
}

/** Starts from yesterday, whose Isha, and even Maghrib, may fall after midnight. */
export function nextPrayer(timetable: Timetable, now: number): PrayerTime {
  for (let day = dayIn(now, timetable.timeZone) - 1; ; day++) {
    const { times } = timetable.on(day);
    const prayer = PRAYERS.find((name) => times[name] > now);
    if (prayer) return prayerTime(timetable, day, prayer);
  }
}

/** The night that follows a day runs from Maghrib to Fajr. */
export function nightAfter(
  timetable: Timetable,
  day: Day,
): Readonly<{ middle: number; lastThird: number; isEstimated: boolean }> {
  const [start, end] = [prayerTime(timetable, day, 'maghrib'), prayerTime(timetable, day + 1, 'fajr')];
  const minutes = (end.at - start.at) / MINUTE_MS;
  return {
    middle: start.at + Math.floor(minutes / 2) * MINUTE_MS,
    lastThird: start.at + Math.ceil((minutes * 2) / 3) * MINUTE_MS,
    isEstimated: start.isEstimated || end.isEstimated,
  };
}

/** The fast that is under way, or that begins at the coming Fajr. Undefined outside Ramadan. */
export function currentFast(
  timetable: Timetable,
  now: number,
  hijriAdjustment: number,
): Readonly<{ suhoorEnds: PrayerTime; iftar: PrayerTime }> | undefined {
  const next = nextPrayer(timetable, now);
  const day = next.prayer === 'isha' ? next.day + 1 : next.day;
  if (hijriDate(day, hijriAdjustment)?.month !== RAMADAN) return undefined;
  return { suhoorEnds: prayerTime(timetable, day, 'fajr'), iftar: prayerTime(timetable, day, 'maghrib') };
}
