import { createEvents, type EventAttributes } from 'ics';
import { isoDate, type Day } from './day';
import { prayerTime, type PrayerTime } from './moments';
import { PRAYERS } from './prayers';
import type { Timetable } from './timetable';

const EVENT_MINUTES = 10;
/** `ics` writes a duration of zero as `PT`, which is invalid. */
const ON_TIME = { seconds: 1, before: false };

/** An iCalendar file with an alarm at each prayer. It does not name the place, since calendars are often synced. */
export function calendarFile(timetable: Timetable, days: readonly Day[], name: (time: PrayerTime) => string): string {
  const times = days.flatMap((day) => PRAYERS.map((prayer) => prayerTime(timetable, day, prayer)));
  const events = times.map((time): EventAttributes => ({
    // Importing a newer file updates these events, and adds no second set.
    uid: `${isoDate(time.day)}-${time.prayer}@offline-quran-reader`,
    title: name(time),
    start: time.at,
    startInputType: 'utc',
    duration: { minutes: EVENT_MINUTES },
    transp: 'TRANSPARENT',
    alarms: [{ action: 'display', description: name(time), trigger: ON_TIME }],
  }));
  const { error, value } = createEvents(events, { productId: 'offline-quran-reader' });
  if (!value) throw error;
  return value;
}
