import { deviceZone } from '@/device/device-zone';
import { DAY_MS, type Day } from '@/domain/prayer/day';
import { dayIn } from '@/domain/prayer/time-zone';
import { currentLocale } from './locale';

/** The date on the device's own calendar. */
export const deviceDay = (now = Date.now()): Day => dayIn(now, deviceZone());

export function dayName(
  day: Day,
  parts: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long', year: 'numeric' },
): string {
  return currentLocale().formatDate(day * DAY_MS, { ...parts, timeZone: 'UTC' });
}
