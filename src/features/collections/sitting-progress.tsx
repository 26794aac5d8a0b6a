import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/services/locale';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function SittingProgress(props: Readonly<{ done: number; total: number }>): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [done, total] = [formatDigits(props.done), formatDigits(props.total)];
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label={t`Progress`} progress={props.done / props.total} />
      </View>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>{t`${done} of ${total} done`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  bar: { flex: 1 },
});
