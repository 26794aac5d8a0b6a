import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRecording } from '@/domain/audio/catalogue';
import { isDownloaded, isPending } from '@/domain/audio/download';
import type { SurahNumber } from '@/domain/quran/ayah';
import { catalogueAtom } from '@/services/audio/catalogue';
import { formatSize } from '@/services/audio/download-wording';
import { cancelDownloads } from '@/services/audio/downloads';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useAudioFile } from './use-audio-file';
import { useDownloadRequest } from './use-download-request';

type Props = Readonly<{ reciterId: string; surahId: SurahNumber }>;

/** Downloads one surah and shows how that goes. Pressed while offline, it queues the surah for later. */
export function DownloadButton({ reciterId, surahId }: Props): ReactNode {
  const { t } = useLingui();
  const { file, state } = useAudioFile(reciterId, surahId);
  const { request, question } = useDownloadRequest(reciterId);
  const reciter = useAtomValue(catalogueAtom).find(({ id }) => id === reciterId);
  const recording = findRecording(reciter, surahId);
  const size = formatSize(recording?.sizeBytes ?? 0);
  const isOffered = recording && !isPending(file);
  if (isDownloaded(file) || (!file && !recording)) return null;
  return (
    <View style={styles.row}>
      {file && (
        <View style={styles.state}>
          <Text variant="caption" tone={file.state === 'failed' ? 'danger' : 'muted'}>
            {state}
          </Text>
          {file.state === 'downloading' && <ProgressBar label={t`Download`} progress={file.progress ?? 0} />}
        </View>
      )}
      {file && isPending(file) && (
        <Button
          kind="plain"
          label={t`Cancel`}
          aria-label={t`Cancel the download`}
          onPress={() => cancelDownloads([file])}
        />
      )}
      {isOffered && (
        <Button
          kind="secondary"
          icon={Download}
          label={t`Download (${size})`}
          style={styles.grow}
          onPress={() => request([surahId])}
        />
      )}
      {question}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, flexGrow: 1, flexShrink: 1 },
  grow: { flexGrow: 1 },
  state: { flexGrow: 1, flexBasis: 120, gap: space.xs },
});
