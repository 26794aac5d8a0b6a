import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arabicText, type CollectionItem } from '@/domain/collections/item';
import { useArabicSize } from '@/parts/use-arabic-size';
import { useLocale } from '@/services/locale';
import { useTranslationType } from '@/services/text-size';
import { IconButton } from '@/ui/icon-button';
import { Sheet } from '@/ui/sheet';
import { Star } from '@/ui/star';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { FavouriteButton } from './favourite-button';
import { ItemActions } from './item-actions';
import { itemSources } from './item-wording';

type Props = Readonly<{
  names: readonly CollectionItem[];
  name: CollectionItem;
  /** Shows another Name, or none. */
  onShow: (name: CollectionItem | undefined) => void;
}>;

export function NameSheet({ names, name, onShow }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [arabicSize, type] = [useArabicSize(), useTranslationType()];
  const [number, total] = [formatDigits(name.order), formatDigits(names.length)];
  const step = (by: number) => (): void => onShow(names.at((name.order - 1 + by) % names.length));
  return (
    <Sheet title={t`Name ${number} of ${total}`} onClose={() => onShow(undefined)}>
      <View style={[styles.plaque, { backgroundColor: useTheme().colors.feature }]}>
        <View style={[StyleSheet.absoluteFill, styles.ornament]}>
          <Star size={216} tone="onFeatureGold">
            <Star size={196} tone="onFeatureGold" />
          </Star>
        </View>
        <Text script="arabic" tone="onFeature" align="center" size={Math.max(46, arabicSize)} allowFontScaling={false}>
          {arabicText(name)}
        </Text>
      </View>
      <View aria-live="polite">
        <View style={styles.row}>
          <IconButton mirrored icon={ChevronLeft} label={t`Previous Name`} onPress={step(-1)} />
          <Text variant="title" language="en" align="center" maxFontSizeMultiplier={1.1} style={styles.fill}>
            {name.translit}
          </Text>
          <IconButton mirrored icon={ChevronRight} label={t`Next Name`} onPress={step(1)} />
        </View>
        <Text language="en" tone="accent" align="center" {...type}>
          {name.translation}
        </Text>
      </View>
      <Text language="en" align="center" {...type} style={{ minHeight: type.size * 3 }}>
        {name.meaning}
      </Text>
      <Text variant="caption" tone="goldInk" align="center">
        {itemSources(name)}
      </Text>
      <ItemActions item={name}>
        <FavouriteButton itemId={name.id} />
      </ItemActions>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  plaque: { minHeight: 240, justifyContent: 'center', padding: space.sm, borderRadius: radius.md },
  ornament: { alignItems: 'center', justifyContent: 'center', opacity: 0.4 },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
