import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SURAHS } from '@/domain/quran/surah';
import { filterJuz, filterSurahs } from '@/domain/search/index-filter';
import { MAX_QUERY_LENGTH } from '@/domain/search/text-search';
import { useLocale } from '@/services/locale';
import { juzName, surahName } from '@/services/quran-names';
import { Choice } from '@/ui/choice';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/theme';

type Props = Readonly<{ unit: 'surah' | 'juz'; label: string; value?: number; onChange: (value: number) => void }>;

/** Picks a surah or juz, which is found as in the index: most students begin at the far end of the list. */
export function RangeEndRow({ unit, label, value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [isOpen, setOpen] = useState(false);
  const [query, setQuery] = useState('');
  const name = (number: number): string =>
    unit === 'juz' ? juzName(number) : `${formatDigits(number)}. ${surahName(SURAHS[number - 1]!.number)}`;
  const found = unit === 'juz' ? filterJuz(query) : filterSurahs(query).map(({ number }) => number);
  function close(): void {
    setOpen(false);
    setQuery('');
  }
  function choose(number: number): void {
    close();
    onChange(number);
  }
  return (
    <>
      <Row chevron title={label} subtitle={value ? name(value) : undefined} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} padded={false} onClose={close}>
          <View style={styles.search}>
            <SearchField
              label={t`Filter by name or number`}
              maxLength={MAX_QUERY_LENGTH}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          {found.length > 0 ? (
            <Choice
              label={label}
              options={found.map((number) => ({ value: number, label: name(number) }))}
              value={value}
              onChange={choose}
            />
          ) : (
            <Row
              tone="muted"
              title={unit === 'surah' ? t`No surah has that name or number` : t`No juz has that name or number`}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
