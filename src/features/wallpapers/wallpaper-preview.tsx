import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Image, Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WALLPAPER_IDS, type WallpaperId } from '@/domain/wallpapers';
import { Directed } from '@/ui/directed';
import { IconButton } from '@/ui/icon-button';
import { PALETTES, space, useTheme } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';
import { useSystemBack } from '@/ui/use-system-back';
import { SaveButton } from './save-button';
import { fullImage, WALLPAPER_TITLES } from './wallpapers';

type Props = Readonly<{ id: WallpaperId; /** Shows another wallpaper, or none. */ onShow: (id?: WallpaperId) => void }>;

/** On a screen of about a phone's shape the picture fills it, as it will when it is set. */
const PHONE_SHAPE = 0.6;

export function WallpaperPreview({ id, onShow }: Props): ReactNode {
  const { t } = useLingui();
  const { colors, direction } = useTheme();
  const [insets, { width, height }] = [useSafeAreaInsets(), useWindowDimensions()];
  const title = t(WALLPAPER_TITLES[id]);
  const step = (by: number) => (): void =>
    onShow(WALLPAPER_IDS.at((WALLPAPER_IDS.indexOf(id) + by) % WALLPAPER_IDS.length));
  useSystemBack(() => onShow());
  const disc = { backgroundColor: colors.surface };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => onShow()}
    >
      <Image
        accessible
        aria-label={title}
        source={fullImage(id)()}
        resizeMode={width / height < PHONE_SHAPE ? 'cover' : 'contain'}
        style={styles.image}
      />
      <Directed
        direction={direction}
        onAccessibilityEscape={() => onShow()}
        style={[styles.controls, { marginTop: insets.top, marginBottom: insets.bottom }]}
      >
        <IconButton icon={X} label={t`Close`} style={[styles.close, disc]} onPress={() => onShow()} />
        <SaveButton
          id={id}
          before={
            <IconButton mirrored icon={ChevronLeft} label={t`Previous wallpaper`} style={disc} onPress={step(-1)} />
          }
          after={<IconButton mirrored icon={ChevronRight} label={t`Next wallpaper`} style={disc} onPress={step(1)} />}
        />
      </Directed>
    </Modal>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%', backgroundColor: PALETTES.night.background },
  controls: {
    flex: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    justifyContent: 'space-between',
    padding: space.lg,
  },
  close: { alignSelf: 'flex-end' },
});
