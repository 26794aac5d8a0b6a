import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { COLUMN_WIDTH, space } from './theme';

/** A view's width. Until it is measured, that of a screen's padded column, which is right for most. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const column = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg;
  const [measured, setMeasured] = useState<number>();
  return [
    measured ?? column,
    ({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(Math.floor(layout.width)),
  ];
}
