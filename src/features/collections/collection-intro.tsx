import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CollectionId } from '@/domain/collections/item';
import { useLocale } from '@/services/locale';
import { Star } from '@/ui/star';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { COLLECTION_LABELS } from './collection-labels';

type Props = Readonly<{ collection: CollectionId; count: number; detail?: string; children?: ReactNode }>;

/** The head of a collection's list: how many items it has and what they are, above its own controls. */
export function CollectionIntro({ collection, count, detail, children }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  return (
    <View style={styles.intro}>
      <View style={[styles.banner, { backgroundColor: useTheme().colors.feature }]}>
        <Star size={56} tone="onFeatureGold">
          <Text testID="collection-count" variant="heading" tone="onFeature" language="en" maxFontSizeMultiplier={1.15}>
            {formatDigits(count)}
          </Text>
        </Star>
        <View style={styles.text}>
          <Text variant="label" tone="onFeature" maxFontSizeMultiplier={1.5}>
            {t(COLLECTION_LABELS[collection].about)}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="onFeatureGold" maxFontSizeMultiplier={1.5}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: space.lg, paddingBottom: space.md, gap: space.md },
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.md },
  text: { flex: 1 },
});
