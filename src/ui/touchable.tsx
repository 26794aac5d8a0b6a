import { useId, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { isStrayTap } from './stray-tap';
import { TOUCH_SIZE } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  /** For a control whose press changes what it does, such as Download to Cancel. A double tap then does one job. */
  job?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of every control: large enough for a thumb, and showing that it is pressed or disabled. */
export function Touchable({ role = 'button', style, onPress, job = '', disabled, ...rest }: TouchableProps): ReactNode {
  const id = useId() + job;
  // React Native Web lets the space bar press buttons only.
  const spaceBar = role !== 'button' && {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={(event?: GestureResponderEvent) => {
        if (!isStrayTap(id, event?.nativeEvent)) onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...spaceBar}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
