import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { MOST_REPEATS, type Drill } from '@/domain/audio/drill';
import { ayahKey, FIRST_AYAH, parseAyahKey } from '@/domain/quran/ayah';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { beginDrill, LastDrillRow } from '@/parts/last-drill-row';
import { useLocale } from '@/services/locale';
import { lastDrillAtom } from '@/services/player/settings';
import { lessonPlaceAtom, readingPlaceAtom } from '@/services/reading-place';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Stepper } from '@/ui/stepper';
import { Toggle } from '@/ui/toggle';
import { RangeFields, readRange } from './range-fields';

type Manner = Omit<Drill, 'first' | 'last'>;

const USUAL: Manner = { repeats: 3, rounds: 1, pauseFactor: 0, buildsUp: false };

export function DrillScreen({ from, to }: Readonly<{ from?: string; to?: string }>): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const lastDrill = useAtomValue(lastDrillAtom);
  const [lesson, reading] = [useAtomValue(lessonPlaceAtom), useAtomValue(readingPlaceAtom)];
  const [typed, setTyped] = useState(() => {
    const first = parseAyahKey(from ?? '') ?? lesson ?? lastDrill?.last ?? reading ?? FIRST_AYAH;
    return {
      from: formatDigits(from ?? ayahKey(first)),
      to: formatDigits(to ?? ayahKey(pageRange(pageOf(first)).last)),
    };
  });
  const [manner, setManner] = useState<Manner>(lastDrill ?? USUAL);
  const change = (part: Partial<Manner>): void => setManner({ ...manner, ...part });
  const times = (count: number): string => plural(count, { one: '# time', other: '# times' });
  const { range } = readRange(typed);

  return (
    <Screen title={t`Drill`}>
      {lastDrill && (
        <Section>
          <LastDrillRow />
        </Section>
      )}
      <Section title={t`Ayahs`} padded>
        <RangeFields typed={typed} onChange={setTyped} />
      </Section>
      <Section title={t`Repeats`}>
        <Stepper
          label={manner.buildsUp ? t`Each step` : t`Each ayah`}
          value={manner.repeats}
          valueText={times(manner.repeats)}
          min={1}
          max={MOST_REPEATS}
          onChange={(repeats) => change({ repeats })}
        />
        {manner.rounds !== null && (
          <Stepper
            label={t`The whole range`}
            value={manner.rounds}
            valueText={times(manner.rounds)}
            min={1}
            max={MOST_REPEATS}
            onChange={(rounds) => change({ rounds })}
          />
        )}
        <Toggle
          title={t`Without end`}
          value={manner.rounds === null}
          onChange={(isEndless) => change({ rounds: isEndless ? null : 1 })}
        />
        <Toggle
          title={t`Build up`}
          subtitle={t`The first ayah, then the first two, then the first three`}
          value={manner.buildsUp}
          onChange={(buildsUp) => change({ buildsUp })}
        />
      </Section>
      <Section title={t`Pause to recite back`} footer={t`“Equal” is as long as the reciter took for the ayah.`} padded>
        <Choice<Manner['pauseFactor']>
          label={t`Pause to recite back`}
          layout="chips"
          value={manner.pauseFactor}
          onChange={(pauseFactor) => change({ pauseFactor })}
          options={[
            { value: 0, label: t`None` },
            { value: 0.5, label: t`Short` },
            { value: 1, label: t`Equal` },
            { value: 1.5, label: t`Long` },
          ]}
        />
      </Section>
      <Button
        icon={Play}
        label={t`Start the drill`}
        disabled={!range}
        onPress={() => range && beginDrill({ ...manner, ...range })}
      />
    </Screen>
  );
}
