import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { surahOf } from '@/domain/audio/sequence';
import { DownloadButton } from '@/parts/download-button';
import { defaultReciterAtom } from '@/services/audio/reciters';
import { problemAtom, type Track } from '@/services/player/track';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

export function PlayerProblem({ track }: Readonly<{ track: Track }>): ReactNode {
  const { t } = useLingui();
  const [problem, reciter] = [useAtomValue(problemAtom), useAtomValue(defaultReciterAtom)];
  if (!problem) return null;
  const message = {
    offline: t`Download this surah to listen offline.`,
    unreachable: t`The recording could not be loaded. Press Play to try again.`,
    'not-on-server': t`This reciter’s recording of the surah is not available.`,
    'no-recitation': t`This build of the app has no recitation.`,
  }[problem];
  return (
    <View style={styles.problem}>
      <Text role="alert" variant="caption" style={styles.message}>
        {message}
      </Text>
      {problem === 'offline' && reciter && 'step' in track && (
        <DownloadButton reciterId={reciter.id} surahId={surahOf(track.step.ayah).number} />
      )}
      {(problem === 'not-on-server' || (problem === 'offline' && !reciter)) && (
        <Button kind="secondary" label={t`Reciters`} onPress={() => router.push('/reciters')} />
      )}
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
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
