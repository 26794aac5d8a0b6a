import ICAL from 'ical.js';
import { isoDate, type Day } from './day';
import { prayerTime, type PrayerTime } from './moments';
import { PRAYERS } from './prayers';
import type { Timetable } from './timetable';

/** In jCal, the JSON form of iCalendar (RFC 7265). */
type Property = [name: string, parameters: object, type: string, value: string];
type Component = [name: string, properties: Property[], components: Component[]];

const text = (name: string, value: string): Property => [name, {}, 'text', value];
const duration = (name: string, value: string): Property => [name, {}, 'duration', value];
const instant = (name: string, at: number): Property => [
  name,
  {},
  'date-time',
  `${new Date(at).toISOString().slice(0, 19)}Z`,
];

function event(time: PrayerTime, title: string, now: number): Component {
  const alarm = [text('action', 'DISPLAY'), text('description', title), duration('trigger', 'PT0S')];
  const properties = [
    // Importing a newer file updates these events, and adds no second set.
    text('uid', `${isoDate(time.day)}-${time.prayer}@offline-quran-reader`),
    text('summary', title),
    instant('dtstamp', now),
    instant('dtstart', time.at),
    duration('duration', 'PT10M'),
    text('transp', 'TRANSPARENT'),
  ];
  return ['vevent', properties, [['valarm', alarm, []]]];
}

/** An iCalendar file with an alarm at each prayer. It does not name the place, since calendars are often synced. */
export function calendarFile(
  timetable: Timetable,
  days: readonly Day[],
  name: (time: PrayerTime) => string,
  now: number,
): string {
  const times = days.flatMap((day) => PRAYERS.map((prayer) => prayerTime(timetable, day, prayer)));
  const about = [text('version', '2.0'), text('prodid', 'offline-quran-reader'), text('method', 'PUBLISH')];
  return ICAL.stringify(['vcalendar', about, times.map((time) => event(time, name(time), now))]);
}
