import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Direction } from '@/domain/language';
import { Directed } from './directed';
import { radius, TOUCH_SIZE, useTheme } from './theme';

type Props = Readonly<{
  label: string;
  value: number;
  /** The value as it is spoken. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  /** Called all through a drag, and once at its end. */
  onChange?: (value: number) => void;
  onCommit?: (value: number) => void;
  direction?: Direction;
  testID?: string;
}>;

const THUMB = 22;

export function Slider(props: Props): ReactNode {
  const theme = useTheme();
  const { label, value, valueText, min, max, step = 1, onChange, onCommit, direction = theme.direction } = props;
  const [dragged, setDragged] = useState<number>();
  const track = useRef({ left: 0, width: 1 });
  const clamp = (wanted: number): number => Math.min(max, Math.max(min, wanted));

  function valueAt({ nativeEvent }: GestureResponderEvent): number {
    const fromLeft = (nativeEvent.pageX - track.current.left - THUMB / 2) / (track.current.width - THUMB);
    return clamp(min + Math.round(((direction === 'rtl' ? 1 - fromLeft : fromLeft) * (max - min)) / step) * step);
  }
  function drag(event: GestureResponderEvent): void {
    setDragged(valueAt(event));
    onChange?.(valueAt(event));
  }
  function commit(next: number): void {
    setDragged(undefined);
    onChange?.(next);
    onCommit?.(next);
  }
  function onKeyDown(event: KeyboardEvent): void {
    const rightward = direction === 'rtl' ? -step : step;
    const moves = {
      ArrowUp: step,
      ArrowDown: -step,
      ArrowRight: rightward,
      ArrowLeft: -rightward,
      Home: -max,
      End: max,
    };
    if (!(event.key in moves)) return;
    event.preventDefault();
    commit(clamp(value + moves[event.key as keyof typeof moves]));
  }

  const share = max > min ? (clamp(dragged ?? value) - min) / (max - min) : 0;
  return (
    <Directed
      direction={direction}
      testID={props.testID}
      // Not `role`: only this name lets VoiceOver change the value.
      accessibilityRole="adjustable"
      accessible
      focusable
      aria-label={label}
      aria-valuemin={Math.round(min)}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        commit(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step)))
      }
      {...{ onKeyDown }}
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        drag(event);
        // On Android this keeps a scroll view from taking the drag.
        return true;
      }}
      onResponderMove={drag}
      onResponderRelease={(event) => commit(valueAt(event))}
      onResponderTerminate={() => setDragged(undefined)}
      style={styles.slider}
    >
      <View style={[styles.track, { flexGrow: share, backgroundColor: theme.colors.accent }]} />
      <View style={[styles.thumb, { backgroundColor: theme.colors.accent }]} />
      <View style={[styles.track, { flexGrow: 1 - share, backgroundColor: theme.colors.border }]} />
    </Directed>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', alignItems: 'center', height: TOUCH_SIZE, userSelect: 'none' },
  track: { height: 4, borderRadius: radius.round, pointerEvents: 'none' },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.round, pointerEvents: 'none' },
});
