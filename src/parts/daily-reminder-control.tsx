import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { notifications } from '@/device/notifications';
import { MINUTE_MS } from '@/domain/prayer/day';
import { PRAYERS, type Prayer } from '@/domain/prayer/prayers';
import type { DailyReminder } from '@/domain/prayer/reminder-plan';
import { useLocale } from '@/services/locale';
import { timeName } from '@/services/prayer/names';
import { placeAtom } from '@/services/prayer/place';
import { allowReminders } from '@/services/reminders/permission';
import { dailyRemindersAtom, removeDailyReminder, setDailyReminder } from '@/services/reminders/wishes';
import { ChoiceRow } from '@/ui/choice-row';
import { Section } from '@/ui/section';
import { Stepper } from '@/ui/stepper';
import { Toggle } from '@/ui/toggle';
import { LinkRow } from './link-row';
import { ReminderBlocked, useRemindersBlocked } from './reminder-blocked';

type Time = DailyReminder['time'];

/** What is offered first: after a prayer where there is a place, and otherwise by the clock. */
const USUAL = {
  'morning-azkar': { after: 'fajr', clock: 7 * 60 },
  'evening-azkar': { after: 'asr', clock: 17 * 60 },
  khatm: { after: undefined, clock: 20 * 60 },
} as const;
const USUAL_DELAY = 20;

/** A section that switches one daily reminder on and off, and sets its time. */
export function DailyReminderControl(reminder: Omit<DailyReminder, 'time'>): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useLocale();
  const isBlocked = useRemindersBlocked();
  const hasPlace = useAtomValue(placeAtom) !== undefined;
  const saved = useAtomValue(dailyRemindersAtom).find(({ id }) => id === reminder.id)?.time;
  const time = isBlocked ? undefined : saved;
  const after = time?.after;
  const minutes = time?.minutes ?? 0;

  const setTime = (changed: Time): void => setDailyReminder({ ...reminder, time: changed });
  const follow = (prayer: Prayer | undefined): void =>
    setTime(prayer ? { after: prayer, minutes: USUAL_DELAY } : { minutes: USUAL[reminder.kind].clock });
  async function toggle(isOn: boolean): Promise<void> {
    if (!isOn) removeDailyReminder(reminder.id);
    else if (await allowReminders()) follow(hasPlace ? USUAL[reminder.kind].after : undefined);
  }
  const options = PRAYERS.map((value) => {
    const prayer = timeName(value);
    return { value, label: t`After ${prayer}` };
  });
  const range = after
    ? { label: t`Delay`, max: 180, step: 5, valueText: plural(minutes, { one: '# minute', other: '# minutes' }) }
    : { label: t`Time`, max: 24 * 60 - 15, step: 15, valueText: formatTime(minutes * MINUTE_MS, 'UTC') };

  return (
    <Section
      footer={
        time && !notifications.comeWhenClosed ? t`In a browser, reminders come only while the app is open.` : undefined
      }
    >
      <Toggle icon={Bell} title={t`Daily reminder`} value={!!time} disabled={isBlocked} onChange={toggle} />
      {isBlocked && <ReminderBlocked />}
      {time && (
        <ChoiceRow<Prayer | undefined>
          label={t`When`}
          options={[{ value: undefined, label: t`At a set time` }, ...options]}
          value={after}
          onChange={follow}
        />
      )}
      {time && (
        <Stepper {...range} min={0} value={minutes} onChange={(value) => setTime({ ...time, minutes: value })} />
      )}
      {after && !hasPlace && <LinkRow title={t`Set your location to get this reminder`} href="/settings/prayer" />}
    </Section>
  );
}
