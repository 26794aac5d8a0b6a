import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/services/locale';
import { Choice } from '@/ui/choice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import type { Source } from './searches';
import type { Result } from './use-search';

type Props = Readonly<{ results: readonly Result[]; shown: Result | undefined; onChoose: (source: Source) => void }>;

/** How many ayahs match and how well, with a choice of text where both the Arabic and the translation do. */
export function ResultSummary({ results, shown, onChoose }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const count = shown?.ayahs.length ?? 0;
  const options = results.map(({ source, ayahs }) => {
    const found = formatDigits(ayahs.length);
    return { value: source, label: source === 'quran' ? t`Arabic (${found})` : t`Translation (${found})` };
  });
  return (
    <View style={styles.summary}>
      {options.length > 1 && (
        <Choice layout="chips" label={t`Search in`} options={options} value={shown?.source} onChange={onChoose} />
      )}
      <View accessible role="status" aria-live="polite">
        <View style={styles.count}>
          <Text variant="label" tone="muted">
            {t`${plural(count, { one: 'Matching ayah:', other: 'Matching ayahs:' })}`}
          </Text>
          <Text variant="label" testID="search-count">
            {formatDigits(count)}
          </Text>
        </View>
        {shown && shown.fit !== 'exact' && (
          <Text variant="caption" tone="muted">
            {shown.fit === 'close'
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
