import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import type { WordRef } from '@/domain/mushaf/layout';
import { pageOf } from '@/domain/quran/pages';
import { RULES } from '@/domain/tajweed/rules';
import { QuranText } from '@/parts/quran-text';
import { TajweedRule } from '@/parts/tajweed-rule';
import { useTajweedColors } from '@/parts/use-tajweed-colors';
import { ayahName } from '@/services/quran-names';
import { useTajweed } from '@/services/tajweed';
import { Divider } from '@/ui/divider';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';

type Props = Readonly<{ word: WordRef; onClose: () => void }>;

export function TajweedSheet({ word: { ayah, word: tapped }, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const words = useTajweed(pageOf(ayah))?.[ayah];
  const glyphColors = useTajweedColors(pageOf(ayah));
  if (!words) return null;

  // A tap on the ayah's marker counts for its last word.
  const word = Math.min(tapped, words.length);
  const [rules] = words[word - 1]!;
  function openLegend(): void {
    onClose();
    router.push('/settings/tajweed');
  }
  return (
    <Sheet title={ayahName(ayah)} onClose={onClose} padded={false}>
      <QuranText ayah={ayah} fromWord={word} toWord={word} size={52} align="center" glyphColors={glyphColors} />
      {rules.map((rule) => (
        <TajweedRule key={rule} rule={RULES[rule]!} />
      ))}
      {rules.length === 0 && <Row tone="muted" title={t`None of the coloured rules applies to this word.`} />}
      <Divider />
      <Row chevron icon={Palette} title={t`What the colours mean`} onPress={openLegend} />
    </Sheet>
  );
}
