import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { neighbourOf, pause, resume, skip } from '@/services/player/controls';
import { isPlayingAtom } from '@/services/player/state';
import type { Track } from '@/services/player/track';
import { Directed } from '@/ui/directed';
import { IconButton } from '@/ui/icon-button';
import { space, useTheme } from '@/ui/theme';

/** Media controls keep their order in every language. */
export function Transport({ track, isLarge }: Readonly<{ track: Track; isLarge?: boolean }>): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const isPlaying = useAtomValue(isPlayingAtom);
  const [previous, next] = 'clips' in track ? [t`Previous`, t`Next`] : [t`Previous ayah`, t`Next ayah`];
  return (
    <Directed direction="ltr" style={[styles.row, isLarge && styles.roomy]}>
      <IconButton icon={SkipBack} label={previous} disabled={!neighbourOf(track, -1)} onPress={() => skip(-1)} />
      <IconButton
        filled
        icon={isPlaying ? Pause : Play}
        tone="onAccent"
        label={isPlaying ? t`Pause` : t`Play`}
        onPress={isPlaying ? pause : resume}
        style={[{ backgroundColor: colors.accent }, isLarge && styles.large]}
      />
      <IconButton icon={SkipForward} label={next} disabled={!neighbourOf(track, 1)} onPress={() => skip(1)} />
    </Directed>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  roomy: { gap: space.xl },
  large: { width: 64, height: 64 },
});
