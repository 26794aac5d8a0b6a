import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { centredForm, surahHeading } from '@/domain/mushaf/page-layout';
import type { Surah } from '@/domain/quran/surah';
import { useTypeface } from '@/services/mushaf';
import { directionProps } from '@/ui/direction-props';
import { useWidth } from '@/ui/use-width';
import { LayoutCanvas } from './layout-canvas';

/** The basmala is about eight em wide. */
const BASMALA_ROOM = 9.5;

/** A surah's frame and basmala, for a list of ayahs whose Arabic has the given size. */
export function SurahHeading({ surah, size }: Readonly<{ surah: Surah; size: number }>): ReactNode {
  const typeface = useTypeface();
  const [width, onLayout] = useWidth();
  const [titleEm, basmalaEm] = [Math.min(width / 16, 30), Math.min(size, width / BASMALA_ROOM)];
  const [titleHeight, basmalaHeight] = [
    Math.ceil(titleEm * 2.6),
    surah.opensWithBasmala ? Math.ceil(basmalaEm * 2.2) : 0,
  ];

  const layout = useMemo(() => {
    if (!typeface) return undefined;
    const { table } = typeface;
    const line = { x: 1, y: 0, width: width - 2, height: titleHeight };
    const [title, ornaments] = surahHeading(table, surah.number, line, titleEm);
    const basmala = centredForm(table, table.basmala, { ...line, y: titleHeight, height: basmalaHeight }, basmalaEm);
    const labels = surah.opensWithBasmala ? [title, basmala] : [title];
    return { width, height: titleHeight + basmalaHeight, words: [], labels, ornaments };
  }, [typeface, surah, width, titleEm, basmalaEm, titleHeight, basmalaHeight]);

  return (
    <View
      accessible
      role="img"
      aria-label={`سورة ${surah.nameArabic}`}
      {...directionProps('rtl', 'ar').props}
      onLayout={onLayout}
      style={{ height: titleHeight + basmalaHeight, overflow: 'hidden' }}
    >
      {typeface && layout && <LayoutCanvas typeface={typeface} layout={layout} />}
    </View>
  );
}
