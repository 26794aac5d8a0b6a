import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { followLink } from '@/parts/follow-link';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Section } from '@/ui/section';
import { Star } from '@/ui/star';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { DestinationRow } from './destination-row';
import { TILES } from './destinations';

export function Tiles(): ReactNode {
  const { t } = useLingui();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const room = Math.min(width, COLUMN_WIDTH) / fontScale;
  const columns = room >= 600 ? 5 : room >= 280 ? 3 : room >= 200 ? 2 : 1;
  if (columns === 1) {
    return (
      <Section>
        {TILES.map((tile) => (
          <DestinationRow key={tile.href} {...tile} />
        ))}
      </Section>
    );
  }
  return (
    <View style={styles.grid}>
      {TILES.map(({ label, icon, href }) => (
        <Touchable key={href} onPress={() => followLink(href)} style={[styles.tile, { width: `${99.9 / columns}%` }]}>
          <Star size={60} fill="surface">
            <Icon icon={icon} tone="accent" size={24} />
          </Star>
          <Text size={14} align="center">
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm, paddingHorizontal: 2 },
});
