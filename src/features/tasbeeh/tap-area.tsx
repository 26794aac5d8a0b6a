import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tapInput } from '@/device/tap-input';
import { stageOf } from '@/domain/tasbeeh';
import { useLocale } from '@/services/locale';
import { activeCounterAtom, countTap } from '@/services/tasbeeh';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { BeadRing } from './bead-ring';
import { usePhrases } from './use-phrases';

const { style: inputStyle, ...input } = tapInput.props(countTap);

/** Longer phrases are set smaller, to leave room for the count. */
const SHORT_PHRASE = 40;

/** The one part of the screen that is drawn again at a tap. */
export function TapArea(): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const { colors } = useTheme();
  const counter = useAtomValue(activeCounterAtom);
  const stage = stageOf(counter);
  const { name, arabic, translation } = usePhrases()({ ...counter, phrase: stage.phrase });
  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? tapInput.listenToSpaceBar(countTap) : undefined), [isFocused]);

  const [count, done, target] = [counter.count, stage.count, stage.target ?? 0].map(formatDigits);
  function status(): string {
    if (stage.target === null) return t`No target`;
    if (counter.phrase === 'sequence') return t`${done} of ${target}`;
    return stage.count < stage.target ? t`Target ${target}` : t`Target ${target} reached`;
  }
  const isShort = name.length <= SHORT_PHRASE;
  const centred = { align: 'center', maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View
      {...input}
      testID="tasbeeh-tap"
      role="button"
      accessible
      tabIndex={0}
      aria-label={`${t`Count`}: ${count}. ${status()}. ${name}`}
      style={[styles.area, inputStyle, { backgroundColor: colors.feature }]}
    >
      <View style={styles.phrase}>
        {!!arabic && (
          <Text {...centred} script="arabic" tone="onFeature" size={isShort ? 34 : 21}>
            {arabic}
          </Text>
        )}
        <Text
          {...centred}
          variant={!isShort ? 'caption' : arabic ? 'label' : 'title'}
          language="en"
          tone="onFeatureGold"
        >
          {name}
        </Text>
        {isShort && !!translation && (
          <Text {...centred} variant="caption" language="en" tone="onFeature">
            {translation}
          </Text>
        )}
      </View>
      <View style={styles.dial}>
        <BeadRing count={stage.count} target={stage.target} />
        <Text
          testID="tasbeeh-count"
          variant="display"
          size={counter.count < 10_000 ? 64 : 40}
          tone="onFeature"
          allowFontScaling={false}
          style={styles.count}
        >
          {count}
        </Text>
        <Text {...centred} variant="caption" tone="onFeatureGold">
          {counter.count === 0 ? t`Tap anywhere to count` : status()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, padding: space.lg, gap: space.md, borderRadius: radius.lg, overflow: 'hidden', userSelect: 'none' },
  phrase: { flexShrink: 1, overflow: 'hidden', pointerEvents: 'none' },
  dial: { flexGrow: 1, minHeight: 110, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  count: { fontVariant: ['tabular-nums'] },
});
