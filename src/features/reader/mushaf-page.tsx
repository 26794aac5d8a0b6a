import { memo, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Layout, Size } from '@/domain/mushaf/layout';
import { layoutPage } from '@/domain/mushaf/page-layout';
import type { PageNumber } from '@/domain/quran/page-number';
import { pageRange } from '@/domain/quran/pages';
import { Bands } from '@/parts/bands';
import { LayoutCanvas } from '@/parts/layout-canvas';
import { useTajweedColors } from '@/parts/use-tajweed-colors';
import { usePageData, useTypeface } from '@/services/mushaf';
import { useAfterPaint } from './after-paint';
import { AyahTargets } from './ayah-targets';
import type { ReadingAids } from './reading-aids';

type Props = Readonly<{
  page: PageNumber;
  size: Size;
  left: number;
  zoom: number;
  isInView: boolean;
  aids: ReadingAids;
  /** The pager finds the word under a finger here. */
  layouts: Map<PageNumber, Layout>;
}>;

export const MushafPage = memo(function MushafPage(props: Props): ReactNode {
  const { page, size, left, zoom, isInView, aids, layouts } = props;
  const typeface = useTypeface();
  const data = usePageData(page);
  const glyphColors = useTajweedColors(page);
  const hasTargets = useAfterPaint(isInView);
  const { first } = pageRange(page);
  const layout = useMemo(
    () => typeface && data && layoutPage(typeface.table, data, first, size),
    [typeface, data, first, size],
  );

  useLayoutEffect(() => {
    if (layout) layouts.set(page, layout);
    return () => void layouts.delete(page);
  }, [layouts, page, layout]);

  if (!typeface || !data || !layout) return null;
  return (
    <View testID={isInView ? `mushaf-page-${page}` : undefined} style={[styles.page, size, { left }]}>
      <Bands layout={layout} markings={aids.markings} />
      <LayoutCanvas
        typeface={typeface}
        layout={layout}
        zoom={zoom}
        isHidden={aids.isHidden}
        glyphColors={glyphColors}
      />
      {hasTargets && <AyahTargets layout={layout} first={first} ayahs={data.ayahs} openMenu={aids.openMenu} />}
    </View>
  );
});

const styles = StyleSheet.create({ page: { position: 'absolute', top: 0 } });
