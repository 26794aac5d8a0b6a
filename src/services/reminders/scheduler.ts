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
import { allowReminders, checkReminderPermission, nameChannels, reminderPermissionAtom } from './permission';
import { dailyRemindersAtom, prayerRemindersAtom } from './wishes';
import { wordReminder } from './wording';

const TEST_ID = 'test';
const TEST_DELAY_SECONDS = 10;
/** iOS refuses a time that has passed by when it reads it. */
const LEAD_MS = 1000;

/** What the system held after the last rescheduling, soonest first. */
export const scheduledAtom = atom<readonly Notification[] | undefined>(undefined);

/** A fresh location can move a prayer a little later just after its reminder came. It must not come again. */
const SAME_REMINDER_MS = 15 * 60_000;
const cameAt = new Map<string, number>();

async function wanted(): Promise<Notification[]> {
  if ((await checkReminderPermission()) !== 'granted') return [];
  await loadMessages();
  const timetable = await loadTimetable();
  const { prayers, sound } = store.get(prayerRemindersAtom);
  const wishes = { prayers, daily: store.get(dailyRemindersAtom), timetable, deviceZone: deviceZone() };
  const now = Date.now();
  for (const { id, at } of planReminders(wishes, now - SAME_REMINDER_MS)) if (at <= now) cameAt.set(id, at);
  const toCome = planReminders(wishes, now).filter(
    ({ id, at }) => at - (cameAt.get(id) ?? -Infinity) > SAME_REMINDER_MS,
  );
  return toCome.map((planned) => {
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

/** After a restore on a new device, reminders are on before the system has been asked. */
function askIfNeeded(): void {
  const areWanted = store.get(prayerRemindersAtom).prayers.length + store.get(dailyRemindersAtom).length > 0;
  if (!areWanted || store.get(reminderPermissionAtom) !== 'askable') return;
  const action = { label: t`Allow`, run: () => void allowReminders() };
  showNotice({ message: t`Reminders need your permission to show notifications.`, isFailure: true, action });
}

export function rescheduleOrTell(): void {
  reschedule().then(askIfNeeded, () => {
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
