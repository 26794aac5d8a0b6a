import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ayahRef, FIRST_AYAH } from '@/domain/quran/ayah';
import { juzOf } from '@/domain/quran/divisions';
import { readingLink } from '@/domain/quran/links';
import { pageOf } from '@/domain/quran/pages';
import { juzName, pageName, surahName } from '@/services/quran-names';
import { readingPlaceAtom } from '@/services/reading-place';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Star } from '@/ui/star';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** At the usual text size. In less room, the ornament gives way to the words. */
const LEAST_WIDTH_FOR_STAR = 260;

export function ContinueCard(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const saved = useAtomValue(readingPlaceAtom);
  const ayah = saved ?? FIRST_AYAH;
  const hasRoom = useWindowDimensions().width / useFontScale() >= LEAST_WIDTH_FOR_STAR;
  return (
    <Touchable
      testID="continue-reading"
      onPress={() => router.push(readingLink(ayah))}
      style={[styles.card, { backgroundColor: colors.feature }]}
    >
      <View style={styles.text}>
        <Text variant="label" tone="onFeatureGold">
          {saved ? t`Continue reading` : t`Start reading`}
        </Text>
        <Text variant="title" tone="onFeature" maxFontSizeMultiplier={1.5}>
          {surahName(ayahRef(ayah).surah)}
        </Text>
        <Text tone="onFeature">{`${pageName(pageOf(ayah))} · ${juzName(juzOf(ayah))}`}</Text>
      </View>
      {hasRoom && (
        <Star size={88} tone="onFeatureGold">
          <Star size={68} tone="onFeatureGold">
            <Icon icon={BookOpen} tone="onFeature" size={26} />
          </Star>
        </Star>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg, borderRadius: radius.md },
  text: { flex: 1, gap: 2 },
});
