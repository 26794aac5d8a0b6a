import { useLingui } from '@lingui/react/macro';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRecording, type ListedReciter } from '@/domain/audio/catalogue';
import { isDownloaded, isPending } from '@/domain/audio/download';
import type { Surah } from '@/domain/quran/surah';
import { NumberStar } from '@/parts/number-star';
import { useAudioFile } from '@/parts/use-audio-file';
import type { RequestDownload } from '@/parts/use-download-request';
import { formatSize } from '@/services/audio/download-wording';
import { cancelDownloads } from '@/services/audio/downloads';
import { chosenReciterIdAtom } from '@/services/audio/reciters';
import { playFrom } from '@/services/player/controls';
import { surahName } from '@/services/quran-names';
import { store } from '@/services/store';
import { Divider } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { ProgressBar } from '@/ui/progress-bar';
import { Row } from '@/ui/row';
import { space } from '@/ui/theme';
import { DeleteDialog } from './delete-dialog';

type Props = Readonly<{ reciter: ListedReciter; surah: Surah; request: RequestDownload }>;

export const DownloadRow = memo(function DownloadRow({ reciter, surah, request }: Props): ReactNode {
  const { t } = useLingui();
  const { file, state } = useAudioFile(reciter.id, surah.number);
  const [isDeleting, setDeleting] = useState(false);
  const sizeBytes = (file ?? findRecording(reciter, surah.number))?.sizeBytes;
  const name = surahName(surah.number);

  function play(): void {
    store.set(chosenReciterIdAtom, reciter.id);
    void playFrom(surah.first);
  }
  const action =
    file && isDownloaded(file)
      ? { icon: Trash, label: t`Delete ${name}`, onPress: () => setDeleting(true) }
      : file && isPending(file)
        ? { icon: X, label: t`Cancel downloading ${name}`, onPress: () => cancelDownloads([file]) }
        : {
            icon: Download,
            label: t`Download ${name}`,
            tone: 'accent' as const,
            onPress: () => request([surah.number]),
          };

  return (
    <View testID={`download-${surah.number}`}>
      <Divider />
      <Row
        leading={<NumberStar number={surah.number} />}
        title={name}
        tone={sizeBytes ? 'ink' : 'muted'}
        subtitle={
          sizeBytes ? `${formatSize(sizeBytes)} · ${state}` : t`Unavailable: the server does not have this surah`
        }
        actions={
          !!sizeBytes && (
            <>
              <IconButton
                icon={Play}
                tone="accent"
                filled={isDownloaded(file)}
                label={t`Play ${name}`}
                onPress={play}
              />
              <IconButton tone="muted" job={action.label} {...action} />
            </>
          )
        }
      />
      {file && isDeleting && (
        <DeleteDialog title={t`Delete the recording of ${name}?`} files={[file]} onClose={() => setDeleting(false)} />
      )}
      {file?.state === 'downloading' && (
        <View style={styles.progress}>
          <ProgressBar label={name} progress={file.progress ?? 0} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ progress: { position: 'absolute', bottom: 0, start: space.lg, end: space.lg } });
