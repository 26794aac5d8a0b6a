export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A date with no time or zone, as the number of days since 1970-01-01. The next day is `day + 1`. */
export type Day = number;

/** `month` runs from 1 to 12. */
export type CalendarDate = Readonly<{ year: number; month: number; day: number }>;

/** A month or day past its end runs on into the next. */
export const toDay = ({ year, month, day }: CalendarDate): Day => Date.UTC(year, month - 1, day) / DAY_MS;

export function gregorianDate(day: Day): CalendarDate {
  const date = new Date(day * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export const isoDate = (day: Day): string => new Date(day * DAY_MS).toISOString().slice(0, 10);

/** The days of `count` months, from the first of the month that holds `day`. */
export function daysOfMonths(day: Day, count = 1): Day[] {
  const { year, month } = gregorianDate(day);
  const first = toDay({ year, month, day: 1 });
  return Array.from({ length: toDay({ year, month: month + count, day: 1 }) - first }, (_, index) => first + index);
}
