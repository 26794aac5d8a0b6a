import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formWidth, UNITS_PER_EM } from '@/domain/mushaf/mushaf-data';
import { centredForm } from '@/domain/mushaf/page-layout';
import { juzRange } from '@/domain/quran/divisions';
import { JUZ_NAMES } from '@/domain/quran/juz-names';
import { readingLink } from '@/domain/quran/links';
import { pageOf } from '@/domain/quran/pages';
import { useLocale } from '@/services/locale';
import { useTypeface } from '@/services/mushaf';
import { juzName, pageName } from '@/services/quran-names';
import { Row } from '@/ui/row';
import { LayoutCanvas } from './layout-canvas';
import { NumberStar } from './number-star';

const EM = 19;
const HEIGHT = 46;

function OpeningWords({ juz }: Readonly<{ juz: number }>): ReactNode {
  const typeface = useTypeface();
  const layout = useMemo(() => {
    if (!typeface) return undefined;
    const form = typeface.table.juzNames[juz - 1]!;
    // Marks reach a little beyond their letters.
    const width = Math.ceil((formWidth(typeface.table, form) / UNITS_PER_EM + 0.5) * EM);
    const label = centredForm(typeface.table, form, { x: 0, y: 0, width, height: HEIGHT }, EM);
    return { width, height: HEIGHT, words: [], labels: [label], ornaments: [] };
  }, [typeface, juz]);
  return (
    <View aria-hidden style={[styles.words, { width: layout?.width }]}>
      {typeface && layout && <LayoutCanvas typeface={typeface} layout={layout} />}
    </View>
  );
}

/** A juz in a list, with the opening words by which it is known. It opens the reader at its start. */
export function JuzRow({ juz }: Readonly<{ juz: number }>): ReactNode {
  const { direction } = useLocale();
  const { first } = juzRange(juz);
  const page = pageName(pageOf(first));
  return (
    <Row
      testID={`juz-${juz}`}
      leading={<NumberStar number={juz} />}
      title={juzName(juz)}
      subtitle={direction === 'rtl' ? page : `${JUZ_NAMES[juz - 1]!.translit} · ${page}`}
      trailing={<OpeningWords juz={juz} />}
      onPress={() => router.push(readingLink(first))}
    />
  );
}

const styles = StyleSheet.create({ words: { height: HEIGHT } });
