import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tapInput } from '@/device/tap-input';
import { stageOf } from '@/domain/tasbeeh';
import { useShortcuts } from '@/parts/use-shortcuts';
import { useLocale } from '@/services/locale';
import { activeCounterAtom, countTap } from '@/services/tasbeeh';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { BeadRing } from './bead-ring';
import { PhraseText } from './phrase-text';
import { usePhrases } from './use-phrases';

const { style: inputStyle, ...input } = tapInput.props(countTap);
const SHORTCUTS = { ' ': countTap };

/** In a lower window, such as a phone on its side, the phrase goes beside the count. */
const LEAST_UPRIGHT_HEIGHT = 520;

/** In a window as large as a tablet's, the words grow with the ring. */
const ROOMY = { width: 600, height: 760 };

/** In a lower area, as on a small phone with the player open, the phrase is set smaller so that all of it shows. */
const LEAST_FULL_HEIGHT = { upright: 380, onItsSide: 190 };

/** The one part of the screen that is drawn again at a tap. */
export function TapArea(): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const { colors } = useTheme();
  const counter = useAtomValue(activeCounterAtom);
  const stage = stageOf(counter);
  const { width, height } = useWindowDimensions();
  const wording = usePhrases()({ ...counter, phrase: stage.phrase });
  const [areaHeight, setAreaHeight] = useState(Infinity);
  useShortcuts(SHORTCUTS);

  const [count, done, target] = [counter.count, stage.count, stage.target ?? 0].map(formatDigits);
  function status(): string {
    if (stage.target === null) return t`No target`;
    if (counter.phrase === 'sequence') return t`${done} of ${target}`;
    return stage.count < stage.target ? t`Target ${target}` : t`Target ${target} reached`;
  }
  const onItsSide = height < LEAST_UPRIGHT_HEIGHT && width > height;
  const scale = width >= ROOMY.width && height >= ROOMY.height ? 1.6 : 1;
  const fit = Math.min(1, Math.max(0.6, areaHeight / LEAST_FULL_HEIGHT[onItsSide ? 'onItsSide' : 'upright']));
  return (
    <View
      {...input}
      testID="tasbeeh-tap"
      role="button"
      accessible
      tabIndex={0}
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
      aria-label={`${t`Count`}: ${count}. ${status()}. ${wording.name}`}
      style={[styles.area, onItsSide && styles.row, inputStyle, { backgroundColor: colors.feature }]}
    >
      <View style={[styles.phrase, onItsSide && styles.half]}>
        <PhraseText {...wording} scale={scale * fit} />
      </View>
      <View style={[styles.counting, onItsSide && styles.half]}>
        <View style={styles.dial}>
          <BeadRing count={stage.count} target={stage.target} />
          <Text
            testID="tasbeeh-count"
            variant="display"
            size={(counter.count < 10_000 ? 64 : 40) * (onItsSide ? 0.6 : scale)}
            tone="onFeature"
            allowFontScaling={false}
            style={styles.count}
          >
            {count}
          </Text>
        </View>
        <Text variant="label" size={15 * scale} tone="onFeatureGold" align="center" maxFontSizeMultiplier={1.3}>
          {counter.count === 0 ? `${status()} · ${t`Tap to count`}` : status()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, padding: space.lg, gap: space.md, borderRadius: radius.lg, overflow: 'hidden', userSelect: 'none' },
  row: { flexDirection: 'row', paddingVertical: space.sm },
  half: { flex: 1, justifyContent: 'center' },
  phrase: { flexShrink: 1, overflow: 'hidden', pointerEvents: 'none' },
  counting: { flexGrow: 1, gap: space.xs, pointerEvents: 'none' },
  dial: { flexGrow: 1, minHeight: 90, alignItems: 'center', justifyContent: 'center' },
  count: { fontVariant: ['tabular-nums'] },
});
