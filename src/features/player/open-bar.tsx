import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Repeat from 'lucide-react-native/icons/repeat';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stop } from '@/services/player/controls';
import { trackAtom, type Track } from '@/services/player/track';
import type { ChoiceProps } from '@/ui/choice';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { FullPlayer } from './full-player';
import { usePlaybackSettings } from './playback-settings';
import { PlayerProblem } from './player-problem';
import { Transport } from './transport';
import { useTrackText } from './use-track-text';

/** Shows a choice's value, and steps to the next when pressed. */
function Cycle<T>({ label, options, value, onChange, children }: ChoiceProps<T> & { children?: ReactNode }): ReactNode {
  const at = options.findIndex((option) => option.value === value);
  const shown = options[at]!.label;
  return (
    <Touchable
      aria-label={`${label}: ${shown}`}
      onPress={() => onChange(options[(at + 1) % options.length]!.value)}
      style={styles.cycle}
    >
      {children}
      <Text variant="label" size={children ? 11 : 14} align="center" maxFontSizeMultiplier={1.2}>
        {shown}
      </Text>
    </Touchable>
  );
}

function Bar({ track }: Readonly<{ track: Track }>): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { title, subtitle } = useTrackText(track);
  const { repeat, speed } = usePlaybackSettings();
  const [isFull, setFull] = useState(false);
  const canRepeat = 'step' in track && !track.drill;
  return (
    <View testID="player-bar" role="region" aria-label={t`Player`} style={{ backgroundColor: colors.sunken }}>
      <View style={styles.column}>
        <PlayerProblem track={track} />
        <View style={styles.rows}>
          <View style={styles.naming}>
            <Touchable accessibilityHint={t`Opens the full player`} onPress={() => setFull(true)} style={styles.opener}>
              <Icon icon={ChevronUp} size={18} tone="muted" />
              <View style={styles.titles}>
                <Text variant="label" maxFontSizeMultiplier={1.3}>
                  {title}
                </Text>
                <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
                  {subtitle}
                </Text>
              </View>
            </Touchable>
            <IconButton icon={X} tone="muted" label={t`Close the player`} onPress={stop} />
          </View>
          <View style={styles.controls}>
            {canRepeat ? (
              <Cycle {...repeat}>
                <Icon icon={Repeat} size={18} tone={repeat.value === 'off' ? 'muted' : 'accent'} />
              </Cycle>
            ) : (
              <View style={styles.cycle} />
            )}
            <Transport track={track} />
            <Cycle {...speed} />
          </View>
        </View>
      </View>
      {isFull && <FullPlayer track={track} onClose={() => setFull(false)} />}
    </View>
  );
}

export function OpenBar(): ReactNode {
  const track = useAtomValue(trackAtom);
  return track && <Bar track={track} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: space.xs },
  naming: { flexDirection: 'row', alignItems: 'center', flexGrow: 9, flexShrink: 1, flexBasis: 260 },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingStart: space.md },
  titles: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', flexGrow: 1, flexBasis: 260 },
  cycle: { minWidth: 52, alignItems: 'center', justifyContent: 'center' },
});
