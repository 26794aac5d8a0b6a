import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/services/locale';
import { Text } from '@/ui/text';

type Props = Readonly<{ at: number; isEstimated: boolean; timeZone: string; variant?: 'heading' | 'label' }>;

/** A time at the end of a row, which says if it is an estimate. */
export function ClockTime({ at, isEstimated, timeZone, variant = 'label' }: Props): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useLocale();
  return (
    <View style={styles.time}>
      <Text variant={variant} tone="accent" maxFontSizeMultiplier={1.5}>
        {formatTime(at, timeZone)}
      </Text>
      {isEstimated && <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>{t`Estimated`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ time: { alignItems: 'flex-end' } });
