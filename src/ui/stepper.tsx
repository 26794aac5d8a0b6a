import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Text } from './text';
import { space } from './theme';

type Props = Readonly<{
  label: string;
  value: number;
  /** The value as it is shown and spoken, with its unit. */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  testID?: string;
}>;

export function Stepper({ label, value, valueText, min, max, step = 1, onChange, testID }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          tone="accent"
          label={t`Decrease ${label}, now ${valueText}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text testID={testID} aria-live="polite" variant="label" align="center" style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon={Plus}
          tone="accent"
          label={t`Increase ${label}, now ${valueText}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto', maxWidth: '100%' },
  value: { minWidth: 56, flexShrink: 1 },
});
