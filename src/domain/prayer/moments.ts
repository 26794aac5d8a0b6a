import { MINUTE_MS, type Day } from './day';
import { hijriDate, RAMADAN } from './hijri';
import { PRAYERS, type Prayer } from './prayers';
import { dayIn } from './time-zone';
import type { Timetable } from './timetable';

export type PrayerTime = Readonly<{ prayer: Prayer; day: Day; at: number }>;

/** Starts from yesterday, whose Isha, and even Maghrib, may fall after midnight. */
export function nextPrayer(timetable: Timetable, now: number): PrayerTime {
  for (let day = dayIn(now, timetable.timeZone) - 1; ; day++) {
    const { times } = timetable.on(day);
    const prayer = PRAYERS.find((name) => times[name] > now);
    if (prayer) return { prayer, day, at: times[prayer] };
  }
}

/** The night that follows a day runs from Maghrib to Fajr. */
export function nightAfter(timetable: Timetable, day: Day): Readonly<{ middle: number; lastThird: number }> {
  const start = timetable.on(day).times.maghrib;
  const minutes = (timetable.on(day + 1).times.fajr - start) / MINUTE_MS;
  return {
    middle: start + Math.floor(minutes / 2) * MINUTE_MS,
    lastThird: start + Math.ceil((minutes * 2) / 3) * MINUTE_MS,
  };
}

/** The fast that is under way, or that begins at the coming Fajr. Undefined outside Ramadan. */
export function currentFast(
  timetable: Timetable,
  now: number,
  hijriAdjustment: number,
): Readonly<{ suhoorEnds: number; iftar: number }> | undefined {
  const next = nextPrayer(timetable, now);
  const day = next.prayer === 'isha' ? next.day + 1 : next.day;
  if (hijriDate(day, hijriAdjustment)?.month !== RAMADAN) return undefined;
  const { fajr, maghrib } = timetable.on(day).times;
  return { suhoorEnds: fajr, iftar: maghrib };
}
