import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Point } from '@/domain/mushaf/layout';
import { isStrayTap } from '@/ui/stray-tap';
import { useStableCallback } from '@/ui/use-stable-callback';

export type PageGestureHandlers = Readonly<{
  /** `total` is the whole drag so far, `step` its latest part. */
  onDrag: (total: Point, step: Point) => void;
  onDragEnd: (total: Point, velocity: Point) => void;
  onPinch: (factor: number, focus: Point) => void;
  onPinchEnd: () => void;
  onTap: (point: Point) => void;
  /** Without it a tap is reported at once, with no wait for a second. */
  onDoubleTap?: (point: Point) => void;
  /** A long press, or a right-click. */
  onHold: (point: Point) => void;
  onWheel: (step: Point) => void;
}>;

export function PageGestures({ children, ...handlers }: PageGestureHandlers & { children: ReactNode }): ReactNode {
  const onDrag = useStableCallback(handlers.onDrag);
  const onDragEnd = useStableCallback(handlers.onDragEnd);
  const onPinch = useStableCallback(handlers.onPinch);
  const onPinchEnd = useStableCallback(handlers.onPinchEnd);
  const onHold = useStableCallback(handlers.onHold);
  const onWheel = useStableCallback(handlers.onWheel);
  const onTap = useStableCallback(handlers.onTap);
  const onDoubleTap = useStableCallback((point: Point) => handlers.onDoubleTap?.(point));
  const hasDoubleTap = handlers.onDoubleTap !== undefined;

  const gesture = useMemo(() => {
    const total = (event: { translationX: number; translationY: number }): Point => ({
      x: event.translationX,
      y: event.translationY,
    });
    const drag = Gesture.Pan()
      .withTestId('page-drag')
      .maxPointers(1)
      .onChange((event) => onDrag(total(event), { x: event.changeX, y: event.changeY }))
      .onEnd((event, isDone) =>
        onDragEnd(isDone ? total(event) : { x: 0, y: 0 }, { x: event.velocityX, y: event.velocityY }),
      );
    const pinch = Gesture.Pinch()
      .onChange((event) => onPinch(event.scaleChange, { x: event.focalX, y: event.focalY }))
      .onEnd(() => onPinchEnd());
    const hold = Gesture.LongPress()
      .withTestId('page-hold')
      .minDuration(400)
      .onStart((point) => onHold(point));
    const doubleTap = Gesture.Tap()
      .enabled(hasDoubleTap)
      .numberOfTaps(2)
      .maxDelay(220)
      .maxDistance(30)
      .onStart((point) => onDoubleTap(point));
    // Whoever opens a surah with a double tap must not find the toolbar gone.
    const touch = { isStray: false };
    const tap = Gesture.Tap()
      .withTestId('page-tap')
      .maxDuration(380)
      .maxDistance(10)
      .onBegin(({ absoluteX: pageX, absoluteY: pageY }) => {
        touch.isStray = isStrayTap('page', { pageX, pageY });
      })
      .onStart((point) => {
        if (!touch.isStray) onTap(point);
      });
    for (const each of [drag, pinch, hold, doubleTap, tap]) each.runOnJS(true);
    return Gesture.Race(
      Gesture.Simultaneous(pinch, drag),
      hold,
      hasDoubleTap ? Gesture.Exclusive(doubleTap, tap) : tap,
    );
  }, [hasDoubleTap, onDrag, onDragEnd, onPinch, onPinchEnd, onHold, onTap, onDoubleTap]);

  // The same element each time, as the detector sets all its gestures up anew whenever it renders.
  return useMemo(() => {
    const mouse = {
      onWheel: ({ deltaX, deltaY }: WheelEvent) => onWheel({ x: -deltaX, y: -deltaY }),
      onContextMenu: (event: MouseEvent) => {
        event.preventDefault();
        const { left, top } = (event.currentTarget as Element).getBoundingClientRect();
        onHold({ x: event.clientX - left, y: event.clientY - top });
      },
    };
    return (
      <GestureHandlerRootView style={styles.fill}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill} {...mouse}>
            {children}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    );
  }, [gesture, onWheel, onHold, children]);
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
