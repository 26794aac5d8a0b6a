import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CollectionItem } from '@/domain/collections/item';
import { NumberStar } from '@/parts/number-star';
import { useLocale } from '@/services/locale';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { COLLECTION_LABELS } from './collection-labels';
import { FavouriteButton } from './favourite-button';
import { ItemActions } from './item-actions';
import { ItemArabic } from './item-arabic';
import { ItemRendering } from './item-rendering';
import { ITEM_NOTES } from './item-titles';
import { itemSources, itemTitle } from './item-wording';
import { useLargeText } from './use-large-text';

type Props = Readonly<{
  item: CollectionItem;
  /** A control straight under the Arabic, so that both are in view together. */
  counter?: ReactNode;
  /** A control that leads the row of actions. */
  action?: ReactNode;
  /** Among items of several collections, each names its own. */
  namesCollection?: boolean;
  isCurrent?: boolean;
  inWholeAyahs?: boolean;
  onPressArabic?: () => void;
}>;

export function ItemCard(props: Props): ReactNode {
  const { item, counter, action, namesCollection, isCurrent, inWholeAyahs, onPressArabic } = props;
  const { t } = useLingui();
  const { colors } = useTheme();
  const times = useLocale().formatDigits(item.repeat);
  const repeat = t`${plural(item.repeat, { one: 'Say once', other: `Say ${times} times` })}`;
  const note = ITEM_NOTES[item.slug];
  const arabic = <ItemArabic item={item} inWholeAyahs={inWholeAyahs} />;
  const isLarge = useLargeText();
  const title = (
    <Text role="heading" aria-level={2} variant="label">
      {itemTitle(item)}
    </Text>
  );
  return (
    <Card testID={`item-${item.id}`} style={[styles.card, isCurrent && { borderColor: colors.accent }]}>
      {isLarge && title}
      <View style={styles.header}>
        <NumberStar number={item.order} />
        <View style={styles.fill}>
          {!isLarge && title}
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
            {[namesCollection && t(COLLECTION_LABELS[item.collection].title), repeat, note && t(note)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <FavouriteButton itemId={item.id} />
      </View>
      {onPressArabic ? (
        // A shortcut for the thumb. The keyboard and screen readers have the card's own button.
        <Touchable role="none" accessible={false} tabIndex={-1} onPress={onPressArabic}>
          {arabic}
        </Touchable>
      ) : (
        arabic
      )}
      {counter}
      <ItemRendering item={item} />
      <ItemActions item={item}>
        {action}
        <Text variant="caption" tone="goldInk" style={styles.fill}>
          {itemSources(item)}
        </Text>
      </ItemActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginEnd: -space.sm },
  fill: { flex: 1 },
});
