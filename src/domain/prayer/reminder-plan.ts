import * as v from 'valibot';
import { isoDate, MINUTE_MS, type Day } from './day';
import { prayerTime } from './moments';
import { PRAYERS, type Prayer } from './prayers';
import { dayIn, instantAt } from './time-zone';
import type { Timetable } from './timetable';

export const dailyReminderSchema = v.object({
  id: v.string(),
  kind: v.picklist(['morning-azkar', 'evening-azkar', 'khatm']),
  /** Minutes past midnight on the device's clock, or minutes after a prayer. */
  time: v.object({
    after: v.optional(v.picklist(PRAYERS)),
    minutes: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(24 * 60 - 1)),
  }),
  /** A path inside the app, which a tap opens. */
  link: v.pipe(v.string(), v.regex(/^\/(?![/\\])/)),
});

export type DailyReminder = Readonly<v.InferOutput<typeof dailyReminderSchema>>;

export type PlannedReminder = Readonly<{
  /** The same for the same reminder on the same day, so that scheduling it again replaces it. */
  id: string;
  at: number;
  kind: Prayer | DailyReminder['kind'] | 'last-notice';
  link: string;
  /** Whether a prayer's time is an estimate. */
  isEstimated?: boolean;
}>;

export type Wishes = Readonly<{
  prayers: readonly Prayer[];
  daily: readonly DailyReminder[];
  timetable: Timetable | undefined;
  deviceZone: string;
}>;

type Moment = Pick<PlannedReminder, 'at' | 'isEstimated'>;

const OCCURRENCES = 7;
/** iOS keeps 64 and drops the rest. One is the last notice, and one is left for a test reminder. */
const ROOM = 62;

const soonestFirst = (one: PlannedReminder, other: PlannedReminder): number => one.at - other.at;

export function planReminders({ prayers, daily, timetable, deviceZone }: Wishes, now: number): PlannedReminder[] {
  function series(reminder: Omit<PlannedReminder, 'at'>, zone: string, on: (day: Day) => Moment): PlannedReminder[] {
    const planned: PlannedReminder[] = [];
    for (let day = dayIn(now, zone) - 1; planned.length < OCCURRENCES; day++) {
      const moment = on(day);
      if (moment.at > now) planned.push({ ...reminder, ...moment, id: `${isoDate(day)}-${reminder.id}` });
    }
    return planned;
  }
  function afterPrayer(reminder: Omit<PlannedReminder, 'at'>, prayer: Prayer, delay: number): PlannedReminder[] {
    if (!timetable) return [];
    return series(reminder, timetable.timeZone, (day) => {
      const { at, isEstimated } = prayerTime(timetable, day, prayer);
      return { at: at + delay * MINUTE_MS, isEstimated };
    });
  }

  const ofPrayers = PRAYERS.filter((prayer) => prayers.includes(prayer))
    .flatMap((prayer) => afterPrayer({ id: prayer, kind: prayer, link: '/prayer' }, prayer, 0))
    .sort(soonestFirst);
  const ofDaily = daily
    .flatMap(({ time, ...reminder }) =>
      time.after
        ? afterPrayer(reminder, time.after, time.minutes)
        : series(reminder, deviceZone, (day) => ({ at: instantAt(day, time.minutes, deviceZone) })),
    )
    .sort(soonestFirst)
    .slice(0, ROOM - ofPrayers.length);

  const last = ofPrayers.at(-1) ?? ofDaily.at(-1);
  if (!last) return [];
  const notice = { id: 'last-notice', kind: 'last-notice', at: last.at + MINUTE_MS, link: '/prayer' } as const;
  return [...ofPrayers, ...ofDaily, notice].sort(soonestFirst);
}
