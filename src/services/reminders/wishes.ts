import { array, object, picklist } from 'valibot';
import { PRAYERS, type Prayer } from '@/domain/prayer/prayers';
import { dailyReminderSchema, type DailyReminder } from '@/domain/prayer/reminder-plan';
import { storedValue } from '../db/stored-value';
import { store } from '../store';

export const prayerRemindersAtom = storedValue<Readonly<{ prayers: readonly Prayer[]; sound: 'default' | 'silent' }>>({
  key: 'prayer-reminders',
  schema: object({ prayers: array(picklist(PRAYERS)), sound: picklist(['default', 'silent']) }),
  initial: { prayers: [], sound: 'default' },
});

export const dailyRemindersAtom = storedValue<readonly DailyReminder[]>({
  key: 'daily-reminders',
  schema: array(dailyReminderSchema),
  initial: [],
});

export function setPrayerReminder(prayer: Prayer, isOn: boolean): void {
  store.set(prayerRemindersAtom, ({ prayers, sound }) => ({
    prayers: PRAYERS.filter((each) => (each === prayer ? isOn : prayers.includes(each))),
    sound,
  }));
}

export function removeDailyReminder(id: string): void {
  store.set(dailyRemindersAtom, (reminders) => reminders.filter((reminder) => reminder.id !== id));
}

/** Replaces the reminder with the same id. The scheduler follows by itself. */
export function setDailyReminder(reminder: DailyReminder): void {
  store.set(dailyRemindersAtom, (reminders) => [...reminders.filter(({ id }) => id !== reminder.id), reminder]);
}
