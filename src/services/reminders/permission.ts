import { t } from '@lingui/core/macro';
import { atom } from 'jotai';
import { notifications } from '@/device/notifications';
import type { Permission } from '@/device/permission';
import { showNotice } from '../notices';
import { store } from '../store';

/** Undefined until the system has been asked. */
export const reminderPermissionAtom = atom<Permission | undefined>(undefined);

export async function checkReminderPermission(): Promise<Permission> {
  const permission = await notifications.permission();
  store.set(reminderPermissionAtom, permission);
  return permission;
}

export function nameChannels(): Promise<void> {
  return notifications.nameChannels({ default: t`Reminders`, silent: t`Silent reminders` });
}

/** Whether reminders can be shown, after asking the user if the system allows that. */
export async function allowReminders(): Promise<boolean> {
  if ((await checkReminderPermission()) === 'askable') {
    await nameChannels();
    await notifications.request();
  }
  const permission = await checkReminderPermission();
  if (permission === 'askable') showNotice({ message: t`Reminders need your permission to show notifications.` });
  return permission === 'granted';
}
