import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SurahNumber } from '@/domain/quran/ayah';
import { useLocale } from '@/services/locale';
import { juzName, pageName, surahName } from '@/services/quran-names';
import { Chip } from '@/ui/chip';
import { StateMessage } from '@/ui/state-message';
import { space } from '@/ui/theme';

const AL_KAHF = 18 as SurahNumber;

export function SearchTips({ onSuggest }: Readonly<{ onSuggest: (query: string) => void }>): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const named = [t`Ayat al-Kursi`, `${surahName(AL_KAHF)} ${formatDigits(10)}`];
  const examples = ['الصبر', ...named, formatDigits('2:186'), juzName(30), pageName(50)];
  return (
    <StateMessage
      icon={Search}
      title={t`Find any ayah`}
      message={t`Type Arabic with or without vowels, words of your translation, a surah’s name or a place.`}
    >
      <View role="group" aria-label={t`Examples`} style={styles.examples}>
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => onSuggest(example)} />
        ))}
      </View>
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm, maxWidth: 420 },
});
