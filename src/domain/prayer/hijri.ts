import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';
import { gregorianDate, toDay, type CalendarDate, type Day } from './day';

export const RAMADAN = 9;

/** The span of the Umm al-Qura table. */
const FIRST_DAY = toDay({ year: 1924, month: 8, day: 1 });
const LAST_DAY = toDay({ year: 2077, month: 11, day: 16 });

/** The Umm al-Qura date, `adjustment` days on. Undefined outside the calendar's table. */
export function hijriDate(day: Day, adjustment = 0): CalendarDate | undefined {
  const adjusted = day + adjustment;
  return adjusted < FIRST_DAY || adjusted > LAST_DAY ? undefined : gregorianToHijri(gregorianDate(adjusted));
}

/** The Ramadan that is under way on a day, or else the next. */
export function ramadanFrom(day: Day, adjustment = 0): Readonly<{ first: Day; last: Day }> | undefined {
  const date = hijriDate(day, adjustment);
  if (!date) return undefined;
  const year = date.month > RAMADAN ? date.year + 1 : date.year;
  if (year > hijriDate(LAST_DAY)!.year) return undefined;
  const start = (month: number): Day => toDay(hijriToGregorian({ year, month, day: 1 })) - adjustment;
  return { first: start(RAMADAN), last: start(RAMADAN + 1) - 1 };
}
