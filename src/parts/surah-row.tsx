import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { readingLink } from '@/domain/quran/links';
import type { Surah } from '@/domain/quran/surah';
import { useLocale } from '@/services/locale';
import { pageName, surahName } from '@/services/quran-names';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { NumberStar } from './number-star';

/** A surah in a list. It opens the reader at its start. */
export function SurahRow({ surah }: Readonly<{ surah: Surah }>): ReactNode {
  const { t } = useLingui();
  const { direction, formatDigits } = useLocale();
  const { number, nameArabic, nameTranslit, ayahCount, startPage, first } = surah;
  const ayahs = formatDigits(t`${plural(ayahCount, { one: '# ayah', other: '# ayahs' })}`);
  const otherName =
    direction === 'rtl' ? (
      <Text variant="caption" tone="muted" language="en" maxFontSizeMultiplier={1.2}>
        {nameTranslit}
      </Text>
    ) : (
      <Text script="arabic" size={22} tone="accent" maxFontSizeMultiplier={1.2}>
        {nameArabic}
      </Text>
    );
  return (
    <Row
      testID={`surah-${number}`}
      leading={<NumberStar number={number} />}
      title={surahName(number)}
      subtitle={[ayahs, pageName(startPage)].join(' · ')}
      trailing={otherName}
      onPress={() => router.push(readingLink(first))}
    />
  );
}
