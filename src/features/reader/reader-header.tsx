import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ayahRef, type AyahRange, type SurahNumber } from '@/domain/quran/ayah';
import { hasSajdah, hizbMarkIn, juzOf } from '@/domain/quran/divisions';
import { pageOf } from '@/domain/quran/pages';
import { useLocale } from '@/services/locale';
import { surahName } from '@/services/quran-names';
import { BackButton } from '@/ui/back-button';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { useWindowTitle } from '@/ui/use-window-title';

const QUARTERS = ['', ' ¼', ' ½', ' ¾'];

const Back = memo(BackButton);
const Actions = memo(function Actions({ onOptions }: Readonly<{ onOptions: () => void }>): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <IconButton icon={Search} label={t`Search`} onPress={() => router.push('/search')} />
      <IconButton icon={SlidersHorizontal} label={t`Reading options`} onPress={onOptions} />
    </>
  );
});

type Props = AyahRange & Readonly<{ onOptions: () => void }>;

/** `first` and `last` are the ayahs in view. */
export const ReaderHeader = memo(function ReaderHeader({ first, last, onOptions }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits, direction } = useLocale();
  const span = (from: number, to: number): string => formatDigits(from === to ? from : `${from}–${to}`);
  const [firstSurah, lastSurah] = [ayahRef(first).surah, ayahRef(last).surah];
  const surahs = Array.from({ length: lastSurah - firstSurah + 1 }, (_, index) =>
    surahName((firstSurah + index) as SurahNumber),
  );
  const title = surahs.join(direction === 'rtl' ? '، ' : ', ');

  const [juz, page] = [span(juzOf(first), juzOf(last)), span(pageOf(first), pageOf(last))];
  const details = [t`Page ${page}`, t`Juz ${juz}`];
  const mark = hizbMarkIn({ first, last });
  if (mark) {
    const hizb = formatDigits(mark.hizb) + QUARTERS[mark.quartersIn];
    details.push(t`Hizb ${hizb}`);
  }
  if (hasSajdah({ first, last })) details.push(t`Sajdah`);
  useWindowTitle(title);

  return (
    <View style={styles.header}>
      <Back />
      <View testID="reader-header" aria-live="polite" style={styles.titles}>
        <Text
          role="heading"
          aria-level={1}
          variant="label"
          size={surahs.length > 2 ? 13 : 15}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        <Text variant="caption" size={12} tone="muted" maxFontSizeMultiplier={1.3}>
          {details.join(' · ')}
        </Text>
      </View>
      <Actions onOptions={onOptions} />
    </View>
  );
});

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' }, titles: { flex: 1 } });
