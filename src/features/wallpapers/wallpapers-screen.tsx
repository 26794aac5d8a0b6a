import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { WALLPAPER_IDS, WALLPAPER_SIZE, type WallpaperId } from '@/domain/wallpapers';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useWidth } from '@/ui/use-width';
import { WallpaperPreview } from './wallpaper-preview';
import { smallImage, WALLPAPER_TITLES } from './wallpapers';

const LEAST_TILE_WIDTH = 140;

export function WallpapersScreen(): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [shown, show] = useState<WallpaperId>();
  const [gridWidth, onLayout] = useWidth();
  const columns = Math.max(2, Math.floor(gridWidth / LEAST_TILE_WIDTH));
  const width = Math.floor((gridWidth - (columns - 1) * space.md) / columns);
  const size = { width, height: (width * WALLPAPER_SIZE.height) / WALLPAPER_SIZE.width };
  return (
    <Screen title={t`Wallpapers`}>
      <View style={styles.grid} onLayout={onLayout}>
        {WALLPAPER_IDS.map((id) => (
          <Touchable key={id} style={[styles.tile, { width }]} onPress={() => show(id)}>
            <Image aria-hidden source={smallImage(id)()} style={[styles.image, size, { borderColor: colors.border }]} />
            <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
              {t(WALLPAPER_TITLES[id])}
            </Text>
          </Touchable>
        ))}
      </View>
      {shown && <WallpaperPreview id={shown} onShow={show} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { gap: space.xs },
  image: { borderWidth: 1, borderRadius: radius.md },
});
