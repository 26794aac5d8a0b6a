import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/services/locale';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

type Props = Readonly<{ left: number; repeat: number; onPress: () => void }>;

/** Counts an item down to zero, and fills as it goes. It stays enabled at zero, so that it keeps the keyboard's focus. */
export function CountdownButton({ left, repeat, onPress }: Props): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const count = useLocale().formatDigits(left);
  const isDone = left === 0;
  return (
    <Touchable
      aria-label={isDone ? t`Done` : t`Count. Left to say: ${count}`}
      style={[styles.button, { backgroundColor: isDone ? colors.accentSoft : colors.accent }]}
      onPress={onPress}
    >
      {isDone ? (
        <Icon icon={Check} tone="accent" />
      ) : (
        <Text variant="title" tone="onAccent" language="en">
          {count}
        </Text>
      )}
      <Text variant="label" tone={isDone ? 'accent' : 'onAccent'} style={styles.label}>
        {isDone ? t`Done` : t`Tap to count`}
      </Text>
      {!isDone && (
        <View style={[styles.said, { width: `${100 - (100 * left) / repeat}%`, backgroundColor: colors.gold }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    minHeight: 60,
    borderRadius: radius.md,
    overflow: 'hidden',
    userSelect: 'none',
  },
  label: { flexShrink: 1 },
  said: { position: 'absolute', start: 0, bottom: 0, height: 5 },
});
