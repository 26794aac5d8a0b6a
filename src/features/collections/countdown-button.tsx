import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/services/locale';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Star } from '@/ui/star';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

const HEIGHT = 64;

type Props = Readonly<{ left: number; onPress: () => void }>;

/**
 * Counts an item down to zero. The number stands beside the button, where the thumb does not cover it.
 * The button stays enabled at zero, so that it keeps the keyboard's focus.
 */
export function CountdownButton({ left, onPress }: Props): ReactNode {
  const { t } = useLingui();
  const count = useLocale().formatDigits(left);
  const isDone = left === 0;
  return (
    <View style={styles.row}>
      <View aria-hidden>
        <Star size={HEIGHT} tone="accent" fill="accentSoft">
          {isDone ? (
            <Icon icon={Check} tone="accent" />
          ) : (
            <Text variant="title" size={left < 100 ? 26 : 20} tone="accent" language="en" allowFontScaling={false}>
              {count}
            </Text>
          )}
        </Star>
      </View>
      <Button
        kind={isDone ? 'secondary' : 'primary'}
        label={isDone ? t`Done` : t`Tap to count`}
        aria-label={isDone ? t`Done` : t`Count. Left to say: ${count}`}
        maxFontSizeMultiplier={1.4}
        style={styles.button}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, userSelect: 'none' },
  button: { flex: 1, minHeight: HEIGHT },
});
