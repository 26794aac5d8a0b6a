import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { sleepAtom } from '@/services/player/sleep';
import { ChoiceRow } from '@/ui/choice-row';

const MINUTES = [10, 15, 30, 45, 60];

type Value = number | 'surah' | 'off';

export function SleepTimer({ hasSurah }: Readonly<{ hasSurah: boolean }>): ReactNode {
  const { t } = useLingui();
  const [sleep, setSleep] = useAtom(sleepAtom);
  function choose(value: Value): void {
    if (typeof value === 'number') setSleep({ minutes: value, at: Date.now() + value * 60_000 });
    else setSleep(value === 'off' ? undefined : value);
  }
  return (
    <ChoiceRow<Value>
      icon={Moon}
      label={t`Sleep timer`}
      value={typeof sleep === 'object' ? sleep.minutes : (sleep ?? 'off')}
      onChange={choose}
      options={[
        { value: 'off', label: t`Off` },
        ...MINUTES.map((minutes) => ({
          value: minutes,
          label: plural(minutes, { one: '# minute', other: '# minutes' }),
        })),
        ...(hasSurah ? [{ value: 'surah' as const, label: t`End of surah` }] : []),
      ]}
    />
  );
}
