import { t } from '@lingui/core/macro';
import { atom } from 'jotai';
import { deviceZone } from '@/device/device-zone';
import { notifications, type Notification } from '@/device/notifications';
import { topUpTask } from '@/device/top-up-task';
import { planReminders } from '@/domain/prayer/reminder-plan';
import { loadMessages } from '../messages';
import { showNotice } from '../notices';
import { loadTimetable } from '../prayer/timetable';
import { store } from '../store';
import { allowReminders, checkReminderPermission, nameChannels } from './permission';
import { dailyRemindersAtom, prayerRemindersAtom } from './wishes';
import { wordReminder } from './wording';

const TEST_ID = 'test';
const TEST_DELAY_SECONDS = 10;
/** iOS refuses a time that has passed by when it reads it. */
const LEAD_MS = 1000;

/** What the system held after the last rescheduling, soonest first. */
export const scheduledAtom = atom<readonly Notification[] | undefined>(undefined);

async function wanted(): Promise<Notification[]> {
  if ((await checkReminderPermission()) !== 'granted') return [];
  await loadMessages();
  const timetable = await loadTimetable();
  const { prayers, sound } = store.get(prayerRemindersAtom);
  const wishes = { prayers, daily: store.get(dailyRemindersAtom), timetable, deviceZone: deviceZone() };
  return planReminders(wishes, Date.now()).map((planned) => {
    const { id, at, link } = planned;
    return { id, at, link, sound, ...wordReminder(planned) };
  });
}

async function bringIntoLine(): Promise<void> {
  const plan = await wanted();
  const ids = new Set([TEST_ID, ...plan.map(({ id }) => id)]);
  for (const { id } of await notifications.scheduled()) if (!ids.has(id)) await notifications.cancel(id);
  if (plan.length > 0) await nameChannels();
  // Each is set again, listed or not: after a force stop Android lists alarms that are no longer armed.
  for (const notification of plan) {
    if (notification.at > Date.now() + LEAD_MS) await notifications.schedule(notification);
  }
  const held = (await notifications.scheduled()).filter(({ id }) => id !== TEST_ID);
  store.set(
    scheduledAtom,
    held.sort((one, other) => one.at - other.at),
  );
  await topUpTask.setWanted(plan.length > 0).catch((error: unknown) => console.warn('No background top-up.', error));
}

let running: Promise<unknown> = Promise.resolve();
let waiting: Promise<void> | undefined;

/** Makes the system's notifications match the settings. Runs never overlap, and calls made meanwhile share the next. */
export function reschedule(): Promise<void> {
  waiting ??= running.then(() => {
    waiting = undefined;
    return bringIntoLine();
  });
  running = waiting.catch(() => {});
  return waiting;
}

export function rescheduleOrTell(): void {
  reschedule().catch(() => {
    const action = { label: t`Try again`, run: rescheduleOrTell };
    showNotice({ message: t`Your reminders could not be set.`, isFailure: true, action });
  });
}

/** Comes after a delay, so that there is time to lock the phone. False if reminders are not allowed. */
export async function sendTestReminder(): Promise<boolean> {
  if (!(await allowReminders())) return false;
  await nameChannels();
  await notifications.schedule({
    id: TEST_ID,
    at: Date.now() + TEST_DELAY_SECONDS * 1000,
    title: t`Test reminder`,
    body: t`Your prayer reminders will arrive like this.`,
    link: '/prayer',
    sound: store.get(prayerRemindersAtom).sound,
  });
  return true;
}
