import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { DailyReminderControl } from '@/parts/daily-reminder-control';
import { useMinute } from '@/parts/use-minute';
import { deviceDay } from '@/services/device-day';
import { isUnfinished, KHATM_REMINDER, khatmPlansAtom, type KhatmPlan } from '@/services/khatm';
import { IconButton } from '@/ui/icon-button';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { PlanSection } from './plan-section';
import { PlanSheet } from './plan-sheet';

export function KhatmScreen(): ReactNode {
  const { t } = useLingui();
  const now = useMinute();
  const today = deviceDay(now);
  const plans = useAtomValue(khatmPlansAtom);
  const [editing, edit] = useState<{ plan?: KhatmPlan }>();
  const newPlan = { label: t`New plan`, onPress: () => edit({}) };
  return (
    <Screen title={t`Khatm`} actions={!!plans?.length && <IconButton icon={Plus} {...newPlan} />}>
      {!plans && <Loading />}
      {plans?.length === 0 && (
        <StateMessage
          icon={CalendarCheck}
          title={t`Read the whole Quran, a little each day`}
          message={t`Finish by a date, in Ramadan or at your own pace. A plan keeps its own place, apart from Continue reading.`}
          action={newPlan}
        />
      )}
      {plans?.map((plan) => (
        <PlanSection key={plan.id} plan={plan} today={today} onEdit={() => edit({ plan })} />
      ))}
      {plans?.some(isUnfinished) && <DailyReminderControl {...KHATM_REMINDER} />}
      {editing && <PlanSheet plan={editing.plan} today={today} now={now} onClose={() => edit(undefined)} />}
    </Screen>
  );
}
