import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import BookText from 'lucide-react-native/icons/book-text';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Equal from 'lucide-react-native/icons/equal-approximately';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bookmarkId } from '@/domain/bookmark';
import { wordKey } from '@/domain/hifz/hiding';
import { ayahKey, ayahRef, type AyahId } from '@/domain/quran/ayah';
import { groupOf } from '@/domain/quran/translations';
import { pushLink } from '@/parts/follow-link';
import { QuranText } from '@/parts/quran-text';
import { bookmarkIdsAtom, toggleBookmark } from '@/services/bookmarks';
import { useCached } from '@/services/lazy-cache';
import { useLocale } from '@/services/locale';
import { useAyahData } from '@/services/mushaf';
import { ayahName } from '@/services/quran-names';
import { canShare, copyText, shareText } from '@/services/share-text';
import { useSimilarAyahs } from '@/services/similar-ayahs';
import { activeTranslationAtom, translationTexts } from '@/services/translations';
import { mistakesAtom, toggleMistake } from '@/services/word-mistakes';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { MenuTarget } from './reading-aids';

type Props = Readonly<{
  target: MenuTarget;
  isTranslated: boolean;
  onShowTranslation: (ayah: AyahId) => void;
  onPlay: (ayah: AyahId) => void;
  onClose: () => void;
}>;

export function AyahMenu({
  target: { ayah, word },
  isTranslated,
  onShowTranslation,
  onPlay,
  onClose,
}: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const text = useAyahData(ayah)?.text;
  const translation = useAtomValue(activeTranslationAtom);
  const texts = useCached(translationTexts, (isTranslated && translation) || undefined);
  const isBookmarked = useAtomValue(bookmarkIdsAtom).has(bookmarkId({ kind: 'ayah', ayah }));
  const isMistake = useAtomValue(mistakesAtom).has(wordKey({ ayah, word: word ?? 0 }));
  const similarCount = useSimilarAyahs(ayah)?.length;
  const ref = ayahRef(ayah);

  const shared = [text, texts && groupOf(texts, ayah).text, ayahName(ayah)].filter(Boolean).join('\n\n');
  const closing = (action: () => unknown) => (): void => {
    onClose();
    void action();
  };
  return (
    <Sheet title={ayahName(ayah)} padded={false} onClose={onClose}>
      <Row
        icon={Bookmark}
        title={isBookmarked ? t`Remove bookmark` : t`Bookmark`}
        onPress={closing(() => toggleBookmark({ kind: 'ayah', ayah }))}
      />
      {!isTranslated && (
        <Row icon={BookText} title={t`Show translation`} onPress={closing(() => onShowTranslation(ayah))} />
      )}
      <Row icon={Play} title={t`Play from here`} onPress={closing(() => onPlay(ayah))} />
      {!!text && <Row icon={Copy} title={t`Copy text`} onPress={closing(() => copyText(text))} />}
      {/* iOS cannot open the share sheet from a dialog that is closing. */}
      {!!text && canShare && <Row icon={Share} title={t`Share`} onPress={() => void shareText(shared).then(onClose)} />}
      <Row icon={Repeat} title={t`Drill from here`} onPress={closing(() => pushLink(`/drill?from=${ayahKey(ayah)}`))} />
      {!!word && (
        <Row
          icon={Flag}
          title={isMistake ? t`Clear the mistake mark` : t`Mark word as a mistake`}
          trailing={
            <QuranText ayah={ayah} fromWord={word} toWord={word} size={20} align="center" style={styles.word} />
          }
          onPress={closing(() => toggleMistake({ ayah, word }))}
        />
      )}
      {!!similarCount && (
        <Row
          icon={Equal}
          title={t`Similar ayahs`}
          trailing={<Text tone="muted">{formatDigits(similarCount)}</Text>}
          onPress={closing(() => pushLink(`/similar/${ref.surah}/${ref.ayah}`))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ word: { width: 112 } });
