import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { findRecording } from '@/domain/audio/catalogue';
import { surahOf } from '@/domain/audio/sequence';
import { DownloadButton } from '@/parts/download-button';
import { defaultReciterAtom } from '@/services/audio/reciters';
import { isTrackDownloadedAtom, problemAtom, type Track } from '@/services/player/track';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

/** The download itself where the backend is known to have the surah, and otherwise the way to the other reciters. */
function Remedy({ track }: Readonly<{ track: Track }>): ReactNode {
  const { t } = useLingui();
  const reciter = useAtomValue(defaultReciterAtom);
  const surahId = 'step' in track && surahOf(track.step.ayah).number;
  if (reciter && surahId && findRecording(reciter, surahId))
    return <DownloadButton reciterId={reciter.id} surahId={surahId} />;
  return <Button kind="secondary" label={t`Reciters and downloads`} onPress={() => router.push('/reciters')} />;
}

/** A download answers the one that asks for it. */
const openProblemAtom = atom((get) =>
  get(problemAtom) === 'offline' && get(isTrackDownloadedAtom) ? undefined : get(problemAtom),
);

export function ProblemText({ style }: Readonly<{ style?: TextStyle }>): ReactNode {
  const { t } = useLingui();
  const problem = useAtomValue(openProblemAtom);
  if (!problem) return null;
  const message = {
    offline: t`Download this surah to listen offline.`,
    unreachable: t`The recording could not be loaded. Press Play to try again.`,
    'not-on-server': t`This reciter’s recording of the surah is not available.`,
    'no-recitation': t`This build of the app has no recitation.`,
  }[problem];
  return (
    <Text role="alert" variant="label" tone="danger" maxFontSizeMultiplier={1.3} style={style}>
      {message}
    </Text>
  );
}

export function PlayerProblem({ track }: Readonly<{ track: Track }>): ReactNode {
  const problem = useAtomValue(openProblemAtom);
  if (!problem) return null;
  return (
    <View style={styles.problem}>
      <ProblemText style={styles.message} />
      {(problem === 'offline' || problem === 'not-on-server') && <Remedy track={track} />}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
