import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps } from './row';
import { radius, useTheme } from './theme';

type Props = Omit<RowProps, 'onPress' | 'trailing'> & { value: boolean; onChange: (value: boolean) => void };

/** A row that is a switch as a whole. */
export function Toggle({ value, onChange, ...row }: Props): ReactNode {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent, alignItems: 'flex-end' as const }
    : { backgroundColor: colors.sunken, borderColor: colors.outline };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.outline }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: radius.round },
  thumb: { width: 20, height: 20, borderRadius: radius.round },
});
