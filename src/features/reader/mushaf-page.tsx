import { memo, useCallback, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/domain/mushaf/layout';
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
import type { ReportPage } from './use-drawn-sheets';

type Props = Readonly<{
  page: PageNumber;
  size: Size;
  left: number;
  zoom: number;
  isInView: boolean;
  aids: ReadingAids;
  report: ReportPage;
}>;

export const MushafPage = memo(function MushafPage(props: Props): ReactNode {
  const { page, size, left, zoom, isInView, aids, report } = props;
  const typeface = useTypeface();
  const data = usePageData(page);
  const glyphColors = useTajweedColors(page);
  const { first } = pageRange(page);
  const layout = useMemo(
    () => typeface && data && layoutPage(typeface.table, data, first, size),
    [typeface, data, first, size],
  );

  // The canvas is used for one page after another, and stays hidden while it still holds the last.
  const [onCanvas, setOnCanvas] = useState<PageNumber>();
  const onDrawn = useCallback(() => setOnCanvas(page), [page]);
  const isDrawn = onCanvas === page && !!layout;
  const hasTargets = useAfterPaint(isInView && isDrawn);
  useLayoutEffect(() => (isDrawn ? report(page, layout) : undefined), [report, isDrawn, page, layout]);

  if (!typeface || !data || !layout) {
    if (onCanvas) setOnCanvas(undefined);
    return null;
  }
  return (
    <View
      testID={isInView && isDrawn ? `mushaf-page-${page}` : undefined}
      style={[styles.page, size, { left }, !isDrawn && styles.hidden]}
    >
      <Bands layout={layout} markings={aids.markings} />
      <LayoutCanvas
        typeface={typeface}
        layout={layout}
        zoom={zoom}
        onDrawn={onDrawn}
        isHidden={aids.isHidden}
        glyphColors={glyphColors}
      />
      {hasTargets && isDrawn && (
        <AyahTargets layout={layout} first={first} ayahs={data.ayahs} openMenu={aids.openMenu} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ page: { position: 'absolute', top: 0 }, hidden: { opacity: 0 } });
