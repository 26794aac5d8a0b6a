import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { CAN_ANIMATE_NATIVELY } from '@/device/animation';
import { Icon } from '@/ui/icon';
import { space, useTheme } from '@/ui/theme';
import { useStableCallback } from '@/ui/use-stable-callback';

const DELETING_DISTANCE = 96;

type Props = Readonly<{
  testID: string;
  /** While a swipe is under way, the press that began it must not count. */
  onSwiping: () => void;
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}>;

/** A swipe in either direction deletes. The row comes back if that fails. */
export function SwipeToDelete({ testID, onSwiping, onDelete, children }: Props): ReactNode {
  const { colors } = useTheme();
  const [shift] = useState(() => new Animated.Value(0));
  const move = useStableCallback((distance: number) => {
    onSwiping();
    shift.setValue(distance);
  });
  const end = useStableCallback(async (isFarEnough: boolean) => {
    onSwiping();
    if (isFarEnough && (await onDelete())) return shift.setValue(0);
    Animated.timing(shift, { toValue: 0, duration: 120, useNativeDriver: CAN_ANIMATE_NATIVELY }).start();
  });
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .runOnJS(true)
        .activeOffsetX([-16, 16])
        .failOffsetY([-12, 12])
        .onUpdate(({ translationX }) => move(translationX))
        .onEnd(({ translationX }, isDone) => void end(isDone && Math.abs(translationX) > DELETING_DISTANCE)),
    [testID, move, end],
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.track}>
        <View style={[StyleSheet.absoluteFill, styles.behind, { backgroundColor: colors.dangerSoft }]}>
          <Icon icon={Trash} tone="danger" />
          <Icon icon={Trash} tone="danger" />
        </View>
        <Animated.View style={{ backgroundColor: colors.background, transform: [{ translateX: shift }] }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden' },
  behind: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
    marginVertical: 1,
  },
});
