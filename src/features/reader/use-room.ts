import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '@/domain/mushaf/layout';
import { TOUCH_SIZE } from '@/ui/theme';

const LOW_WINDOW = { width: 640, height: 500 };

type Room = Readonly<{
  /** What the bars leave for the text. */
  room: Size;
  measure: (event: LayoutChangeEvent) => void;
  padding: ViewStyle;
  /** A phone on its side, which has width to spare for two bars but no height. */
  isLow: boolean;
}>;

export function useRoom(): Room {
  const [insets, window] = [useSafeAreaInsets(), useWindowDimensions()];
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  // The first page is drawn for the room that the header and toolbar usually leave, without waiting to be measured.
  const [room, setRoom] = useState({
    width: Math.floor(window.width - 2 * padding.paddingHorizontal),
    height: Math.floor(window.height - insets.top - insets.bottom - 2 * TOUCH_SIZE - 2),
  });
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setRoom({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
  }
  return { room, measure, padding, isLow: window.height < LOW_WINDOW.height && window.width >= LOW_WINDOW.width };
}
