import type { ReactNode } from 'react';
import { useLocale } from '@/services/locale';
import { Star } from '@/ui/star';
import { Text } from '@/ui/text';

/** The number of a surah, juz or item in a list. */
export function NumberStar({ number }: Readonly<{ number: number }>): ReactNode {
  return (
    <Star size={42}>
      <Text variant="label" size={13} language="en" align="center" maxFontSizeMultiplier={1.15}>
        {useLocale().formatDigits(number)}
      </Text>
    </Star>
  );
}
