import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formWidth, UNITS_PER_EM } from '@/domain/mushaf/mushaf-data';
import { centredForm } from '@/domain/mushaf/page-layout';
import { juzRange } from '@/domain/quran/divisions';
import { JUZ_NAMES } from '@/domain/quran/juz-names';
import { readingLink } from '@/domain/quran/links';
import { pageOf } from '@/domain/quran/pages';
import { useLocale } from '@/services/locale';
import { useTypeface } from '@/services/mushaf';
import { juzName, pageName } from '@/services/quran-names';
import { useFontScale } from '@/ui/font-scale';
import { Row } from '@/ui/row';
import { LayoutCanvas } from './layout-canvas';
import { NumberStar } from './number-star';

const EM = 19;
const HEIGHT = 46;
const MOST_SCALE = 1.4;

function OpeningWords({ juz, scale }: Readonly<{ juz: number; scale: number }>): ReactNode {
  const typeface = useTypeface();
  const [room, height] = [useWindowDimensions().width / 3, Math.round(HEIGHT * Math.max(1, scale))];
  const layout = useMemo(() => {
    if (!typeface) return undefined;
    const form = typeface.table.juzNames[juz - 1]!;
    // Marks reach a little beyond their letters.
    const widthInEm = formWidth(typeface.table, form) / UNITS_PER_EM + 0.5;
    const em = Math.max(EM, Math.min(EM * scale, room / widthInEm));
    const width = Math.ceil(widthInEm * em);
    const label = centredForm(typeface.table, form, { x: 0, y: 0, width, height }, em);
    return { width, height, words: [], labels: [label], ornaments: [] };
  }, [typeface, juz, scale, room, height]);
  return (
    <View aria-hidden style={{ width: layout?.width, height }}>
      {typeface && layout && <LayoutCanvas typeface={typeface} layout={layout} />}
    </View>
  );
}

/** A juz in a list, with the opening words by which it is known. It opens the reader at its start. */
export function JuzRow({ juz }: Readonly<{ juz: number }>): ReactNode {
  const { direction } = useLocale();
  // With no transliteration beside them the words are the juz's only name, and there is room for them to grow.
  const scale = Math.min(useFontScale(), direction === 'rtl' ? MOST_SCALE : 1);
  const { first } = juzRange(juz);
  const page = pageName(pageOf(first));
  return (
    <Row
      testID={`juz-${juz}`}
      leading={<NumberStar number={juz} />}
      title={juzName(juz)}
      subtitle={direction === 'rtl' ? page : `${JUZ_NAMES[juz - 1]!.translit} · ${page}`}
      trailing={<OpeningWords juz={juz} scale={scale} />}
      onPress={() => router.push(readingLink(first))}
    />
  );
}
