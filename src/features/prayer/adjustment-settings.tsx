import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { deviceZone } from '@/device/device-zone';
import { PRAYERS } from '@/domain/prayer/prayers';
import { MAX_HIJRI_ADJUSTMENT, MAX_OFFSET_MINUTES } from '@/domain/prayer/settings';
import { dayIn } from '@/domain/prayer/time-zone';
import { useMinute } from '@/parts/use-minute';
import { useLocale } from '@/services/locale';
import { hijriText } from '@/services/prayer/hijri';
import { timeName } from '@/services/prayer/names';
import { useTimetable } from '@/services/prayer/timetable';
import { Section } from '@/ui/section';
import { Stepper } from '@/ui/stepper';
import { usePrayerSettings } from './use-prayer-settings';

const sign = (value: number): string => (value > 0 ? '+' : value < 0 ? '−' : '');

export function AdjustmentSettings(): ReactNode {
  const { t } = useLingui();
  const { formatNumber, formatTime } = useLocale();
  const [{ offsets, hijriAdjustment }, change] = usePrayerSettings();
  const timetable = useTimetable();
  const today = dayIn(useMinute(), timetable?.timeZone ?? deviceZone());
  const [hijri, days] = [hijriText(today), Math.abs(hijriAdjustment)];
  return (
    <>
      <Section title={t`Adjust times`} footer={t`To match your mosque’s timetable.`}>
        {PRAYERS.map((prayer) => {
          const offset = offsets[prayer] ?? 0;
          const minutes = sign(offset) + formatNumber(Math.abs(offset));
          const time = timetable && formatTime(timetable.on(today).times[prayer], timetable.timeZone);
          return (
            <Stepper
              key={prayer}
              label={time ? `${timeName(prayer)} ${time}` : timeName(prayer)}
              min={-MAX_OFFSET_MINUTES}
              max={MAX_OFFSET_MINUTES}
              value={offset}
              valueText={t`${minutes} min`}
              onChange={(value) => change({ offsets: { ...offsets, [prayer]: value } })}
            />
          );
        })}
      </Section>
      <Section
        title={t`Hijri date`}
        footer={t`Today is ${hijri}. Dates follow the Umm al-Qura calendar; adjust them where the moon is sighted on another day.`}
      >
        <Stepper
          label={t`Hijri adjustment`}
          min={-MAX_HIJRI_ADJUSTMENT}
          max={MAX_HIJRI_ADJUSTMENT}
          value={hijriAdjustment}
          valueText={sign(hijriAdjustment) + plural(days, { one: '# day', other: '# days' })}
          onChange={(value) => change({ hijriAdjustment: value })}
        />
      </Section>
    </>
  );
}
