import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { createContext, memo, use, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ayahKey, ayahRef, type AyahId } from '@/domain/quran/ayah';
import { juzOf, juzRange } from '@/domain/quran/divisions';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { surah } from '@/domain/quran/surah';
import { QuranText } from '@/parts/quran-text';
import { SurahHeading } from '@/parts/surah-heading';
import { TranslationText } from '@/parts/translation-text';
import { useArabicSize } from '@/parts/use-arabic-size';
import { useTajweedColors } from '@/parts/use-tajweed-colors';
import { useLocale } from '@/services/locale';
import { juzName, pageName } from '@/services/quran-names';
import { translationSizeAtom } from '@/services/text-size';
import { activeTranslationAtom, secondTranslationAtom, showTransliterationAtom } from '@/services/translations';
import { Divider } from '@/ui/divider';
import { useFontScale } from '@/ui/font-scale';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { ayahButtonProps } from './ayah-targets';
import type { ReadingAids } from './reading-aids';

function Translations({ ayah }: Readonly<{ ayah: AyahId }>): ReactNode {
  const [first, second] = [useAtomValue(activeTranslationAtom), useAtomValue(secondTranslationAtom)];
  const showsTransliteration = useAtomValue(showTransliterationAtom);
  return (
    <View style={styles.translations}>
      {showsTransliteration && <TranslationText translation="translit" ayah={ayah} tone="goldInk" />}
      {first && <TranslationText translation={first} ayah={ayah} inSequence testID={`translation-${ayahKey(ayah)}`} />}
      {second && second !== first && <TranslationText translation={second} ayah={ayah} inSequence tone="muted" />}
    </View>
  );
}

/** The page and the juz that begin with this ayah. */
function beginnings(ayah: AyahId): string[] {
  const [page, juz] = [pageOf(ayah), juzOf(ayah)];
  return [
    ...(juzRange(juz).first === ayah ? [juzName(juz)] : []),
    ...(pageRange(page).first === ayah ? [pageName(page)] : []),
  ];
}

/** Changes with all that a row's height depends on. */
export function useRowShape(): string {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const sizes = [useArabicSize(), useAtomValue(translationSizeAtom), useFontScale(), width];
  const texts = [useAtomValue(activeTranslationAtom), useAtomValue(secondTranslationAtom)];
  return [...sizes, ...texts, useAtomValue(showTransliterationAtom)].join();
}

/** Not a prop, because the list would hand a change of it to all its rows in one go. */
export const RowAids = createContext<ReadingAids>(undefined!);

type Props = Readonly<{ ayah: AyahId; isTranslated: boolean }>;

export const AyahRow = memo(function AyahRow({ ayah, isTranslated }: Props): ReactNode {
  const { t } = useLingui();
  const aids = use(RowAids);
  const size = useArabicSize();
  const glyphColors = useTajweedColors(pageOf(ayah));
  const [ref, key] = [ayahRef(ayah), useLocale().formatDigits(ayahKey(ayah))];
  const openMenu = (): void => aids.openMenu({ ayah });
  const rightClick = {
    onContextMenu: (event: MouseEvent) => {
      event.preventDefault();
      openMenu();
    },
  };
  return (
    <View style={styles.row}>
      {ref.ayah === 1 ? <SurahHeading surah={surah(ref.surah)} size={size} /> : <Divider />}
      <View style={styles.caption}>
        <Text variant="caption" tone="muted">
          {key}
        </Text>
        <Text variant="caption" tone="goldInk" style={styles.fill}>
          {beginnings(ayah).join(' · ')}
        </Text>
        <IconButton icon={Ellipsis} tone="muted" label={t`Menu of ayah ${key}`} onPress={openMenu} />
      </View>
      <Pressable accessible={false} tabIndex={-1} onLongPress={openMenu} style={styles.text} {...rightClick}>
        <QuranText
          {...ayahButtonProps(ayah, t`Opens the ayah’s menu`, aids.openMenu)}
          ayah={ayah}
          size={size}
          markings={aids.markings}
          isHidden={aids.isHidden}
          glyphColors={glyphColors}
          onPressWord={aids.tapWord}
          onHoldWord={(held) => aids.openMenu({ ayah, word: held?.isMarker ? undefined : held?.word })}
        />
        {isTranslated && <Translations ayah={ayah} />}
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginEnd: -space.md },
  fill: { flex: 1 },
  text: { cursor: 'auto' },
  translations: { gap: space.sm, paddingTop: space.xs },
});
