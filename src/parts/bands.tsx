import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandsOf, type Layout, type PlacedWord } from '@/domain/mushaf/layout';
import { radius, useTheme, type Colors } from '@/ui/theme';

export type Marking = Readonly<{
  includes: (word: PlacedWord) => boolean;
  tone?: keyof Colors;
  testID?: string;
  ref?: Ref<View>;
}>;

/** Coloured bands behind words. They are views under the canvas, so a change of them redraws no text. */
export function Bands({ layout, markings }: Readonly<{ layout: Layout; markings: readonly Marking[] }>): ReactNode {
  const { colors } = useTheme();
  return markings.map(({ includes, tone, testID, ref }, marking) =>
    bandsOf(layout, includes).map(({ x, y, width, height }, band) => (
      <View
        key={`${marking} ${band}`}
        ref={ref}
        testID={testID}
        style={[styles.band, { left: x, top: y + 1, width, height: height - 2, backgroundColor: tone && colors[tone] }]}
      />
    )),
  );
}

const styles = StyleSheet.create({ band: { position: 'absolute', borderRadius: radius.sm, pointerEvents: 'none' } });
