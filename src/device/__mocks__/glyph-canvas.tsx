import { useLayoutEffect } from 'react';
import { View } from 'react-native';

export const loadGlyphFont = async () => ({});

export function GlyphCanvas({ drawing, onDrawn }) {
  useLayoutEffect(() => onDrawn?.(), [drawing, onDrawn]);
  return <View testID="glyph-canvas" drawing={drawing} />;
}
