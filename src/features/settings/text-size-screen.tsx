import { useLingui } from '@lingui/react/macro';
import { useAtom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AyahId } from '@/domain/quran/ayah';
import { QuranText } from '@/parts/quran-text';
import { TranslationText } from '@/parts/translation-text';
import { useArabicSize } from '@/parts/use-arabic-size';
import type { StoredValue } from '@/services/db/stored-value';
import { useLocale } from '@/services/locale';
import {
  ARABIC_SIZES,
  arabicSizeAtom,
  TRANSLATION_SIZES,
  translationSizeAtom,
  type SizeRange,
} from '@/services/text-size';
import { activeTranslationAtom } from '@/services/translations';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Slider } from '@/ui/slider';
import { Stepper } from '@/ui/stepper';
import { space } from '@/ui/theme';

const SAMPLE = 2 as AyahId;

function SizeControl({
  label,
  atom,
  range,
}: Readonly<{ label: string; atom: StoredValue<number>; range: SizeRange }>): ReactNode {
  const [value, onChange] = useAtom(atom);
  const control = {
    label,
    value,
    onChange,
    min: range.min,
    max: range.max,
    valueText: useLocale().formatDigits(value),
  };
  return (
    <View>
      <Stepper {...control} step={2} />
      <View style={styles.slider}>
        <Slider {...control} />
      </View>
    </View>
  );
}

export function TextSizeScreen(): ReactNode {
  const { t } = useLingui();
  const [arabicSize, translation] = [useArabicSize(), useAtomValue(activeTranslationAtom)];
  return (
    <Screen title={t`Text size`}>
      <Section>
        <SizeControl label={t`Arabic`} atom={arabicSizeAtom} range={ARABIC_SIZES} />
        <SizeControl label={t`Translation`} atom={translationSizeAtom} range={TRANSLATION_SIZES} />
      </Section>
      <Section
        title={t`Preview`}
        padded
        footer={t`For large print, the translation view and the devotions. To enlarge a mushaf page, zoom it.`}
      >
        <QuranText ayah={SAMPLE} size={arabicSize} />
        <TranslationText translation={translation ?? 'en'} ayah={SAMPLE} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ slider: { paddingHorizontal: space.lg } });
