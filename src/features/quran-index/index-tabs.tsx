import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/ui/chip';
import { space } from '@/ui/theme';

export type IndexTab = 'surah' | 'juz';

export function IndexTabs({
  value,
  onChange,
}: Readonly<{ value: IndexTab; onChange: (tab: IndexTab) => void }>): ReactNode {
  const { t } = useLingui();
  const labels = { surah: t`Surah`, juz: t`Juz` };
  return (
    <View role="tablist" style={styles.tabs}>
      {(['surah', 'juz'] as const).map((tab) => (
        <Chip
          key={tab}
          role="tab"
          aria-selected={tab === value}
          selected={tab === value}
          label={labels[tab]}
          onPress={() => onChange(tab)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { flexDirection: 'row', gap: space.sm }, tab: { flex: 1 } });
