import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import BookOpen from 'lucide-react-native/icons/book-open';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { surahOf } from '@/domain/audio/sequence';
import { ayahLink, readingLink } from '@/domain/quran/links';
import { DownloadButton } from '@/parts/download-button';
import {
  chosenReciterIdAtom,
  defaultReciterAtom,
  reciterName,
  recitersAtom,
  styleName,
} from '@/services/audio/reciters';
import { useLocale } from '@/services/locale';
import { seek } from '@/services/player/controls';
import { positionSecondsAtom, timingsAtom, type Track } from '@/services/player/track';
import { Button } from '@/ui/button';
import { Choice, type ChoiceProps } from '@/ui/choice';
import { ChoiceRow } from '@/ui/choice-row';
import { Directed } from '@/ui/directed';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { usePlaybackSettings } from './playback-settings';
import { ProblemText } from './player-problem';
import { SleepTimer } from './sleep-timer';
import { Transport } from './transport';
import { useTrackText } from './use-track-text';

function clock(seconds: number): string {
  const full = new Date(seconds * 1000).toISOString().slice(11, 19);
  return full.replace(/^0(0:0?)?/, '');
}

function Scrubber(): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [seconds, timings] = [useAtomValue(positionSecondsAtom), useAtomValue(timingsAtom)];
  if (!timings) return null;
  const length = Math.floor(timings.at(-1)!.endMs / 1000);
  const [played, whole] = [seconds, length].map((time) => formatDigits(clock(time)));
  return (
    <View>
      <Slider
        label={t`Position`}
        direction="ltr"
        value={seconds}
        valueText={t`${played} of ${whole}`}
        min={0}
        max={Math.max(0, length - 1)}
        step={Math.ceil(length / 300)}
        onCommit={(second) => seek(second * 1000)}
      />
      <Directed direction="ltr" style={styles.times}>
        <Text variant="caption" tone="muted">
          {played}
        </Text>
        <Text variant="caption" tone="muted">
          {whole}
        </Text>
      </Directed>
    </View>
  );
}

function Chips<T>(choice: ChoiceProps<T>): ReactNode {
  return (
    <View style={styles.chips}>
      <Text variant="label" tone="accent">
        {choice.label}
      </Text>
      <Choice {...choice} layout="chips" />
    </View>
  );
}

export function FullPlayer({ track, onClose }: Readonly<{ track: Track; onClose: () => void }>): ReactNode {
  const { t } = useLingui();
  const { title, subtitle } = useTrackText(track);
  const { repeat, speed } = usePlaybackSettings();
  const [reciters, reciter, chooseReciter] = [
    useAtomValue(recitersAtom),
    useAtomValue(defaultReciterAtom),
    useSetAtom(chosenReciterIdAtom),
  ];
  const recitation = 'step' in track ? track : undefined;
  const isListening = !!recitation && !recitation.drill;
  return (
    <Sheet title={title} onClose={onClose}>
      <ProblemText />
      {isListening ? <Scrubber /> : <Text tone="muted">{subtitle}</Text>}
      <Transport track={track} isLarge />
      {isListening && <Chips {...repeat} />}
      <Chips {...speed} />
      <Section>
        {recitation && reciter && (
          <ChoiceRow
            icon={MicVocal}
            label={t`Reciter`}
            value={reciter.id}
            onChange={chooseReciter}
            options={reciters.map((listed) => ({
              value: listed.id,
              label: reciterName(listed),
              description: styleName(listed.style),
            }))}
          />
        )}
        <SleepTimer hasSurah={isListening} />
      </Section>
      {recitation && reciter && (
        <DownloadButton reciterId={reciter.id} surahId={surahOf(recitation.step.ayah).number} />
      )}
      {recitation && (
        <Button
          kind="secondary"
          icon={BookOpen}
          label={t`Open in the reader`}
          onPress={() => {
            onClose();
            const { ayah } = recitation.step;
            router.navigate(recitation.drill ? readingLink(ayah, { for: 'drill' }) : ayahLink(ayah));
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  chips: { gap: space.sm },
});
