import { memo, useMemo, type ReactNode } from 'react';
import { GlyphCanvas } from '@/device/glyph-canvas';
import { toDrawing, type Inking } from '@/domain/mushaf/drawing';
import type { Layout } from '@/domain/mushaf/layout';
import type { Typeface } from '@/services/mushaf';
import { useTheme } from '@/ui/theme';

type Props = Inking & Readonly<{ typeface: Typeface; layout: Layout; zoom?: number; onDrawn?: () => void }>;

/** Draws laid-out Quran text in the theme's colours, on a clear ground. */
export const LayoutCanvas = memo(function LayoutCanvas(props: Props): ReactNode {
  const { typeface, layout, zoom, onDrawn, isHidden, glyphColors } = props;
  const { colors } = useTheme();
  const drawing = useMemo(
    () => toDrawing(typeface.table, layout, colors, { isHidden, glyphColors }),
    [typeface, layout, colors, isHidden, glyphColors],
  );
  return <GlyphCanvas font={typeface.font} drawing={drawing} zoom={zoom} onDrawn={onDrawn} />;
});
