import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Fit } from '@/domain/search/text-search';
import { useLocale } from '@/services/locale';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

type Props = Readonly<{ count: number; fit?: Fit; children?: ReactNode }>;

/** How many ayahs match, and how well. Screen readers announce it as it changes. */
export function ResultSummary({ count, fit = 'exact', children }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  return (
    <View style={styles.summary}>
      {children}
      <View accessible role="status" aria-live="polite">
        <View style={styles.count}>
          <Text variant="label" tone="muted">
            {t`Ayahs found:`}
          </Text>
          <Text variant="label" testID="search-count">
            {formatDigits(count)}
          </Text>
        </View>
        {fit !== 'exact' && (
          <Text variant="caption" tone="muted">
            {fit === 'close'
              ? t`Nothing is spelled exactly so. These are the closest spellings.`
              : t`These ayahs hold all your words, though not side by side.`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  count: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
