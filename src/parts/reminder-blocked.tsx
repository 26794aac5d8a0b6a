import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactNode } from 'react';
import { appSettings } from '@/device/app-settings';
import { checkReminderPermission, reminderPermissionAtom } from '@/services/reminders/permission';
import { Row } from '@/ui/row';

export function useRemindersBlocked(): boolean {
  useEffect(() => void checkReminderPermission(), []);
  return useAtomValue(reminderPermissionAtom) === 'denied';
}

/** Says why reminders cannot be switched on, and leads to the system's settings where the app can open them. */
export function ReminderBlocked(): ReactNode {
  const { t } = useLingui();
  const remedy = appSettings.canOpen
    ? { subtitle: t`Open the system settings and allow notifications.`, chevron: true, onPress: appSettings.open }
    : { subtitle: t`Allow notifications for this site in your browser’s settings.` };
  return <Row icon={BellOff} title={t`Reminders are off, because notifications are blocked`} {...remedy} />;
}
