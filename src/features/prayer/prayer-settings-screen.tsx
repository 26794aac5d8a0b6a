import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { AdjustmentSettings } from './adjustment-settings';
import { MethodSettings } from './method-settings';
import { PlaceSettings } from './place-settings';
import { ReminderSettings } from './reminder-settings';

export function PrayerSettingsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Prayer Settings`}>
      <PlaceSettings />
      <MethodSettings />
      <ReminderSettings />
      <AdjustmentSettings />
    </Screen>
  );
}
