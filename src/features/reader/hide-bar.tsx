import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { isHidden, wordKey, type Hiding } from '@/domain/hifz/hiding';
import { ayahsIn, type AyahId, type AyahRange } from '@/domain/quran/ayah';
import { wordsOf } from '@/domain/quran/words';
import { useShortcuts } from '@/parts/use-shortcuts';
import { loadAyahText } from '@/services/mushaf';
import { mistakesAtom, toggleMistake } from '@/services/word-mistakes';
import { COLUMN_WIDTH } from '@/ui/theme';
import { useStableCallback } from '@/ui/use-stable-callback';
import { BarButton } from './bar-button';
import type { HideAndReveal } from './use-hide-and-reveal';

type Props = Readonly<{
  hide: HideAndReveal;
  hiding: Hiding;
  /** The ayahs in view, and what to do once they all show. */
  inView: AyahRange;
  turnOnward: () => void;
  /** Hide again goes back to where the revealing began, but not before this. */
  sheetStart: AyahId;
  moveTo: (ayah: AyahId) => void;
}>;

export function HideBar({ hide, hiding, inView, turnOnward, sheetStart, moveTo }: Props): ReactNode {
  const { t } = useLingui();
  const { lastRevealed } = hide;
  const isMistake = useAtomValue(mistakesAtom).has(lastRevealed ? wordKey(lastRevealed) : '');
  const begunAt = useRef<AyahId>(undefined);
  useEffect(() => void (begunAt.current = undefined), [hide.attempt]);

  async function revealNext(extent: 'word' | 'ayah'): Promise<void> {
    for (const ayah of ayahsIn(inView)) {
      const words = wordsOf(await loadAyahText(ayah));
      const index = words.findIndex((_, at) => isHidden(hiding, { ayah, word: at + 1 }));
      if (index < 0) continue;
      hide.reveal({ ayah, word: index + 1 }, extent);
      begunAt.current ??= inView.first;
      moveTo(ayah);
      return AccessibilityInfo.announceForAccessibility(
        extent === 'word' ? words[index]! : words.slice(index).join(' '),
      );
    }
    turnOnward();
  }
  const nextWord = useStableCallback(() => void revealNext('word'));
  const nextAyah = useStableCallback(() => void revealNext('ayah'));
  const markMistake = useStableCallback(() => void (lastRevealed && toggleMistake(lastRevealed)));
  const hideAgain = useStableCallback(() => {
    hide.hide(hiding.keepsFirstWords);
    moveTo(Math.max(sheetStart, Math.min(begunAt.current ?? Infinity, inView.first)) as AyahId);
  });
  const showAll = useStableCallback(hide.showAll);
  useShortcuts({ ' ': nextWord, Enter: nextAyah, m: markMistake });

  return (
    <View style={styles.bar}>
      <BarButton icon={ChevronLeft} caption={t`Next word`} onPress={nextWord} />
      <BarButton icon={ChevronsLeft} caption={t`Next ayah`} onPress={nextAyah} />
      <BarButton
        icon={Flag}
        caption={t`Mistake`}
        isOn={isMistake}
        filled={isMistake}
        disabled={!lastRevealed}
        onPress={markMistake}
      />
      <BarButton icon={EyeOff} caption={t`Hide again`} onPress={hideAgain} />
      <BarButton icon={Eye} caption={t`Show all`} onPress={showAll} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
