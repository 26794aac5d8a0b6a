import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { daysOfMonths, gregorianDate, type Day } from '@/domain/prayer/day';
import { dayName } from '@/services/device-day';
import { hijriText } from '@/services/prayer/hijri';
import { ChoiceRow } from '@/ui/choice-row';
import { Section } from '@/ui/section';

const MONTHS_AHEAD = 25;

type Props = Readonly<{ today: Day; value: Day; onChange: (day: Day) => void }>;

/** Picks a date from today on, by its month and then its day. */
export function LastDayRows({ today, value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const months = daysOfMonths(today, MONTHS_AHEAD).filter((day) => gregorianDate(day).day === 1);
  const days = daysOfMonths(value);
  function chooseMonth(first: Day): void {
    onChange(Math.max(today, Math.min(first + value - days[0]!, daysOfMonths(first).at(-1)!)));
  }
  return (
    <Section title={t`Last day`}>
      <ChoiceRow
        label={t`Month`}
        options={months.map((day) => ({ value: day, label: dayName(day, { month: 'long', year: 'numeric' }) }))}
        value={days[0]}
        onChange={chooseMonth}
      />
      <ChoiceRow
        label={t`Day`}
        options={days
          .filter((day) => day >= today)
          .map((day) => ({
            value: day,
            label: dayName(day, { weekday: 'long', day: 'numeric', month: 'long' }),
            description: hijriText(day),
          }))}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}
