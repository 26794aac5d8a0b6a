import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ayahRef } from '@/domain/quran/ayah';
import { ayahLink } from '@/domain/quran/links';
import { pageOf } from '@/domain/quran/pages';
import { TranslationText } from '@/parts/translation-text';
import { useLocale } from '@/services/locale';
import { ayahName, pageName } from '@/services/quran-names';
import { activeTranslationAtom } from '@/services/translations';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { HitArabic, type Hit } from './hit-arabic';
import { MarkedTranslation } from './marked-translation';

/** An ayah among the results. It opens the reader there. */
export const HitRow = memo(function HitRow(hit: Hit): ReactNode {
  // The names below follow the language.
  useLocale();
  const { ayah, result } = hit;
  const translation = useAtomValue(activeTranslationAtom);
  // Drawing is most of a row's cost, so it follows the rest, and yields to the next key.
  const drawn = useDeferredValue<Hit | null>(hit, null);
  const isStale = drawn?.ayah !== ayah;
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
      <View aria-hidden={isStale} style={[!drawn && styles.awaited, isStale && styles.stale]}>
        {drawn && <HitArabic {...drawn} />}
      </View>
      {result && result.source !== 'quran' ? (
        <MarkedTranslation translation={result.source} ayah={ayah} words={result.wordsIn(ayah)} />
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
  awaited: { height: 100 },
  stale: { opacity: 0 },
});
