import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { arabicText, type CollectionItem } from '@/domain/collections/item';
import { useArabicSize } from '@/parts/use-arabic-size';
import { useLocale } from '@/services/locale';
import { useFontScale } from '@/ui/font-scale';
import { List } from '@/ui/list';
import { Star } from '@/ui/star';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { CollectionIntro } from './collection-intro';
import { NameSheet } from './name-sheet';

const TILE_WIDTH = 140;
/** The longest single word among the Names, with the tile's padding. */
const TILE_WIDTH_IN_EM = 4;

function NameTile({ name, onPress }: Readonly<{ name: CollectionItem; onPress: () => void }>): ReactNode {
  const { colors } = useTheme();
  const size = useArabicSize() + 4;
  return (
    <Touchable style={[styles.tile, { backgroundColor: colors.surface, borderColor: colors.border }]} onPress={onPress}>
      <Star size={30}>
        <Text size={11} language="en" tone="goldInk" allowFontScaling={false}>
          {useLocale().formatDigits(name.order)}
        </Text>
      </Star>
      <Text
        script="arabic"
        tone="accent"
        align="center"
        size={size}
        allowFontScaling={false}
        style={{ paddingTop: size * 0.2 }}
      >
        {arabicText(name)}
      </Text>
      <Text variant="label" language="en" align="center">
        {name.translit}
      </Text>
      <Text variant="caption" language="en" tone="muted" align="center">
        {name.translation}
      </Text>
    </Touchable>
  );
}

export function NamesGrid({ items }: Readonly<{ items: readonly CollectionItem[] }>): ReactNode {
  const [shown, show] = useState<CollectionItem>();
  // A sheet lies above every screen, so it steps aside while its ayah is open in the reader.
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const tileWidth = Math.max(TILE_WIDTH * fontScale, TILE_WIDTH_IN_EM * useArabicSize());
  const columns = Math.max(1, Math.floor((Math.min(width, COLUMN_WIDTH) - 2 * space.lg) / tileWidth));
  const rows = items.flatMap((_, index) => (index % columns === 0 ? [items.slice(index, index + columns)] : []));
  return (
    <>
      <List
        key={columns}
        data={rows}
        keyExtractor={(row) => row[0]!.id}
        estimatedItemSize={165}
        ListHeaderComponent={<CollectionIntro collection="names" count={items.length} />}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((name) => (
              <NameTile key={name.id} name={name} onPress={() => show(name)} />
            ))}
          </View>
        )}
      />
      {shown && isFocused && <NameSheet names={items} name={shown} onShow={show} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    padding: space.sm,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
