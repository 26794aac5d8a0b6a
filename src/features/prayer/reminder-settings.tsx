import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { notifications, type Sound } from '@/device/notifications';
import { LinkRow } from '@/parts/link-row';
import { ReminderBlocked, useRemindersBlocked } from '@/parts/reminder-blocked';
import { showNotice } from '@/services/notices';
import { sendTestReminder } from '@/services/reminders/scheduler';
import { prayerRemindersAtom } from '@/services/reminders/wishes';
import { ChoiceRow } from '@/ui/choice-row';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

export function ReminderSettings(): ReactNode {
  const { t } = useLingui();
  const [reminders, setReminders] = useAtom(prayerRemindersAtom);
  const isBlocked = useRemindersBlocked();
  async function sendTest(): Promise<void> {
    try {
      if (await sendTestReminder()) showNotice({ message: t`A test reminder will come in ten seconds.` });
    } catch {
      showNotice({ message: t`The test reminder could not be set.`, isFailure: true });
    }
  }
  return (
    <Section
      title={t`Reminders`}
      footer={notifications.comeWhenClosed ? undefined : t`In a browser, reminders come only while the app is open.`}
    >
      <ChoiceRow<Sound>
        icon={Volume2}
        label={t`Reminder sound`}
        options={[
          { value: 'default', label: t`Default sound` },
          { value: 'silent', label: t`Silent` },
        ]}
        value={reminders.sound}
        onChange={(sound) => setReminders({ ...reminders, sound })}
      />
      <LinkRow icon={ListChecks} title={t`Scheduled reminders`} href="/settings/reminders" />
      {isBlocked ? <ReminderBlocked /> : <Row icon={BellRing} title={t`Send a test reminder`} onPress={sendTest} />}
      <LinkRow icon={CalendarPlus} title={t`Export to your calendar`} href="/prayer-month" />
    </Section>
  );
}
