import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import type { AyahId } from '@/domain/quran/ayah';
import { excerptAround } from '@/domain/search/excerpt';
import type { Marking } from '@/parts/bands';
import { QuranText } from '@/parts/quran-text';
import { useArabicSize } from '@/parts/use-arabic-size';
import { useAyahData } from '@/services/mushaf';
import { Text } from '@/ui/text';
import type { Result } from './use-search';

/** Results are for scanning, so their Arabic is a little smaller than the reader's. */
const SIZE_SHARE = 0.85;

export type Hit = Readonly<{ ayah: AyahId; result?: Result }>;

/** An ayah with the words that a result matched or, with no result, the whole of it. */
export const HitArabic = memo(function HitArabic({ ayah, result }: Hit): ReactNode {
  const { t } = useLingui();
  const size = Math.round(useArabicSize() * SIZE_SHARE);
  const data = useAyahData(ayah);
  const words = result?.source === 'quran' ? result.wordsIn(ayah).map((word) => word + 1) : [];
  const excerpt = result && data && excerptAround(words, data.forms.length - 1);
  const marking: Marking = { includes: ({ word }) => words.includes(word), tone: 'highlight', testID: 'search-mark' };
  return (
    <>
      <QuranText ayah={ayah} size={size} {...excerpt} markings={[marking]} />
      {excerpt && <Text variant="caption" tone="goldInk">{t`Part of a longer ayah`}</Text>}
    </>
  );
});
