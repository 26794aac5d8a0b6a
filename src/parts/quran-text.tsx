import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Inking } from '@/domain/mushaf/drawing';
import { FLOW_PITCH, flowLayout, flowWords } from '@/domain/mushaf/flow-layout';
import type { PlacedWord } from '@/domain/mushaf/layout';
import type { AyahId } from '@/domain/quran/ayah';
import { wordsOf } from '@/domain/quran/words';
import { useAyahData, useTypeface } from '@/services/mushaf';
import { Directed } from '@/ui/directed';
import { directionProps } from '@/ui/direction-props';
import { useWidth } from '@/ui/use-width';
import { Bands, type Marking } from './bands';
import { LayoutCanvas } from './layout-canvas';
import { WordPresses } from './word-presses';

type Props = Inking &
  Omit<ViewProps, 'children'> &
  Readonly<{
    ayah: AyahId;
    /** The first and last word shown, from 1. The ayah's marker follows its last word. */
    fromWord?: number;
    toWord?: number;
    size: number;
    align?: 'start' | 'center';
    markings?: readonly Marking[];
    onPressWord?: (word: PlacedWord) => void;
    /** A long press, which may fall between words. */
    onHoldWord?: (word?: PlacedWord) => void;
  }>;

/** An ayah, or some of its words, drawn from the mushaf's font and flowed to the width at hand. */
export function QuranText(props: Props): ReactNode {
  const { ayah, fromWord = 1, toWord = Infinity, size, align = 'start', markings = [], ...others } = props;
  const { onPressWord, onHoldWord, isHidden, glyphColors, ...view } = others;
  const typeface = useTypeface();
  const data = useAyahData(ayah);
  const [width, onLayout] = useWidth();

  const blocks = useMemo(() => {
    if (!typeface || !data) return [];
    const shown = flowWords(ayah, data).slice(fromWord - 1, toWord >= data.forms.length - 1 ? undefined : toWord);
    return flowLayout(typeface.table, shown, { width, em: size, align });
  }, [typeface, data, ayah, fromWord, toWord, width, size, align]);

  const text =
    data &&
    wordsOf(data.text)
      .slice(fromWord - 1, toWord)
      .join(' ');
  return (
    <View
      {...(text && { accessible: true, role: 'img', 'aria-label': text })}
      {...directionProps('rtl', 'ar').props}
      {...view}
      onLayout={onLayout}
      style={[styles.text, { minHeight: size * FLOW_PITCH }, view.style]}
    >
      {blocks.map((layout, index) => (
        // Other words take a new canvas, since the old one would show its own until they are drawn.
        <Directed key={`${ayah} ${fromWord} ${toWord} ${index}`} direction="ltr" style={{ height: layout.height }}>
          <Bands layout={layout} markings={markings} />
          <LayoutCanvas typeface={typeface!} layout={layout} isHidden={isHidden} glyphColors={glyphColors} />
          {(onPressWord || onHoldWord) && <WordPresses layout={layout} onPress={onPressWord} onHold={onHoldWord} />}
        </Directed>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'stretch', overflow: 'hidden' } });
