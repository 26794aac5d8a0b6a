import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { wordAt, type Layout, type PlacedWord } from '@/domain/mushaf/layout';

type Props = Readonly<{ layout: Layout; onPress?: (word: PlacedWord) => void; onHold?: (word?: PlacedWord) => void }>;

/** Lies over drawn text, and tells which word a finger or a mouse pressed. */
export function WordPresses({ layout, onPress, onHold }: Props): ReactNode {
  // On the web only the start of a press says where it is.
  const pressed = useRef<PlacedWord>(undefined);
  return (
    <Pressable
      accessible={false}
      focusable={false}
      tabIndex={-1}
      style={[StyleSheet.absoluteFill, styles.layer]}
      onPressIn={({ nativeEvent }) =>
        (pressed.current = wordAt(layout, { x: nativeEvent.locationX, y: nativeEvent.locationY }))
      }
      onPress={() => pressed.current && onPress?.(pressed.current)}
      onLongPress={onHold && (() => onHold(pressed.current))}
    />
  );
}

const styles = StyleSheet.create({ layer: { cursor: 'auto' } });
