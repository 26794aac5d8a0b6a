import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ayahRef, type AyahId } from '@/domain/quran/ayah';
import { ayahLink } from '@/domain/quran/links';
import { pageOf } from '@/domain/quran/pages';
import { excerptAround } from '@/domain/search/excerpt';
import type { Marking } from '@/parts/bands';
import { QuranText } from '@/parts/quran-text';
import { TranslationText } from '@/parts/translation-text';
import { useAyahData } from '@/services/mushaf';
import { ayahName, pageName } from '@/services/quran-names';
import { arabicSizeAtom } from '@/services/text-size';
import { activeTranslationAtom } from '@/services/translations';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { MarkedTranslation } from './marked-translation';
import type { Result } from './use-search';

/** Results are for scanning, so their Arabic is a little smaller than the reader's. */
const SIZE_SHARE = 0.85;

type Props = Readonly<{ ayah: AyahId; result?: Result }>;

/** An ayah with the words that a result matched or, with no result, the whole of it. It opens the reader there. */
export const HitRow = memo(function HitRow({ ayah, result }: Props): ReactNode {
  const { t } = useLingui();
  const size = Math.round(useAtomValue(arabicSizeAtom) * SIZE_SHARE);
  const translation = useAtomValue(activeTranslationAtom);
  const words = useMemo(() => result?.wordsIn(ayah) ?? [], [result, ayah]);
  const arabicWords = result?.source === 'quran' ? words.map((word) => word + 1) : [];
  const data = useAyahData(ayah);
  const excerpt = result && data && excerptAround(arabicWords, data.forms.length - 1);
  const marking: Marking = {
    includes: ({ word }) => arabicWords.includes(word),
    tone: 'highlight',
    testID: 'search-mark',
  };
  const ref = ayahRef(ayah);

  return (
    <Touchable
      testID={`search-hit-${ref.surah}-${ref.ayah}`}
      style={styles.hit}
      onPress={() => router.push(ayahLink(ayah))}
    >
      <View style={styles.heading}>
        <Text variant="label" tone="accent">
          {ayahName(ayah)}
        </Text>
        <Text variant="caption" tone="muted">
          {pageName(pageOf(ayah))}
        </Text>
      </View>
      <QuranText ayah={ayah} size={size} {...excerpt} markings={[marking]} />
      {excerpt && <Text variant="caption" tone="goldInk">{t`Part of a longer ayah`}</Text>}
      {result && result.source !== 'quran' ? (
        <MarkedTranslation translation={result.source} ayah={ayah} words={words} />
      ) : (
        translation && (
          <TranslationText translation={translation} ayah={ayah} tone="muted" numberOfLines={result && 2} />
        )
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  hit: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
