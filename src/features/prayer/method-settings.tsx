import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { METHOD_NAMES, METHODS, usualIn, type AsrSchool, type Method, type MethodName } from '@/domain/prayer/methods';
import { CUSTOM_ANGLES, inEffect, type PrayerSettings } from '@/domain/prayer/settings';
import { useLocale } from '@/services/locale';
import { placeAtom } from '@/services/prayer/place';
import { ChoiceRow } from '@/ui/choice-row';
import { Section } from '@/ui/section';
import { Stepper } from '@/ui/stepper';
import { Toggle } from '@/ui/toggle';
import { usePrayerSettings } from './use-prayer-settings';
import { asrName, methodName } from './wording';

export function MethodSettings(): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useLocale();
  const [settings, change] = usePrayerSettings();
  const country = useAtomValue(placeAtom)?.country ?? '';
  const { method } = inEffect(settings, country);

  function rule(name: MethodName): string | undefined {
    if (name === 'Custom') return undefined;
    if (name === 'Moonsighting') return t`Fajr and Isha follow the season`;
    const { fajrAngle, ishaAngle = 0, ishaMinutes }: Method = METHODS[name];
    const [fajr, isha] = [formatNumber(fajrAngle), formatNumber(ishaMinutes ?? ishaAngle)];
    return ishaMinutes ? t`Fajr ${fajr}°, Isha ${isha} min after Maghrib` : t`Fajr ${fajr}°, Isha ${isha}°`;
  }
  const automatic = (usual: string): { value: null; label: string; description: string } => ({
    value: null,
    label: t`Automatic: ${usual}`,
    description: t`What is usual in the country you are in`,
  });
  const angle = (key: 'fajrAngle' | 'ishaAngle', label: string): ReactNode => (
    <Stepper
      {...CUSTOM_ANGLES}
      label={label}
      step={0.5}
      value={settings.customAngles[key]}
      valueText={`${formatNumber(settings.customAngles[key])}°`}
      onChange={(value) => change({ customAngles: { ...settings.customAngles, [key]: value } })}
    />
  );
  return (
    <Section
      title={t`Calculation`}
      footer={
        method === 'Moonsighting'
          ? t`The Moonsighting Committee has a high-latitude rule of its own, which takes the place of this one.`
          : undefined
      }
    >
      <ChoiceRow<MethodName | null>
        label={t`Calculation method`}
        options={[
          automatic(methodName(usualIn(country).method)),
          ...METHOD_NAMES.map((value) => ({ value, label: methodName(value), description: rule(value) })),
        ]}
        value={settings.method}
        onChange={(value) => change({ method: value })}
      />
      {method === 'Custom' && angle('fajrAngle', t`Fajr angle`)}
      {method === 'Custom' && angle('ishaAngle', t`Isha angle`)}
      {method === 'Makkah' && (
        <Toggle
          title={t`Later Isha in Ramadan`}
          subtitle={t`Umm al-Qura adds 30 minutes. Some mosques do not.`}
          value={settings.ramadanIsha}
          onChange={(ramadanIsha) => change({ ramadanIsha })}
        />
      )}
      <ChoiceRow<AsrSchool | null>
        label={t`Asr method`}
        options={[
          automatic(asrName(usualIn(country).asr)),
          {
            value: 'standard',
            label: asrName('standard'),
            description: t`Shafii, Maliki and Hanbali: one shadow’s length`,
          },
          { value: 'hanafi', label: asrName('hanafi'), description: t`Later: two shadows’ length` },
        ]}
        value={settings.asr}
        onChange={(asr) => change({ asr })}
      />
      <ChoiceRow<PrayerSettings['highLatitude']>
        label={t`High-latitude rule`}
        options={[
          {
            value: 'angle',
            label: t`Angle-based`,
            description: t`Twilight lasts at most a share of the night that follows from the method’s angle`,
          },
          {
            value: 'seventh',
            label: t`One seventh of the night`,
            description: t`Isha within the first seventh, and Fajr within the last`,
          },
          {
            value: 'middleNight',
            label: t`Middle of the night`,
            description: t`Isha before the middle, and Fajr after it`,
          },
        ]}
        value={settings.highLatitude}
        onChange={(highLatitude) => change({ highLatitude })}
      />
    </Section>
  );
}
