import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedReciter } from '@/domain/audio/catalogue';
import { isDownloaded, isPending, mayRunOn, totalBytes } from '@/domain/audio/download';
import { SURAHS } from '@/domain/quran/surah';
import type { RequestDownload } from '@/parts/use-download-request';
import { connectionAtom } from '@/services/audio/download-queue';
import { formatSize } from '@/services/audio/download-wording';
import { allowMobileData, cancelDownloads, filesToDownload } from '@/services/audio/downloads';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { DeleteDialog } from './delete-dialog';
import { JuzSheet } from './juz-sheet';
import { useReciterFiles } from './use-reciter-files';

const ALL_SURAHS = SURAHS.map(({ number }) => number);

type Props = Readonly<{ reciter: ListedReciter; request: RequestDownload }>;

export function DownloadsSummary({ reciter, request }: Props): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState<'juz' | 'delete'>();
  const close = (): void => setOpen(undefined);
  const connection = useAtomValue(connectionAtom);
  const files = useReciterFiles(reciter.id);
  const [downloaded, pending] = [files.filter(isDownloaded), files.filter(isPending)];
  const waiting = connection === 'mobile' ? pending.filter((file) => !mayRunOn(connection, file)) : [];
  const missingBytes = totalBytes(filesToDownload(reciter.id, ALL_SURAHS));
  const [used, size, count] = [formatSize(totalBytes(downloaded)), formatSize(missingBytes), downloaded.length];
  const listed = reciter.surahs.length;

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View aria-live="polite" style={styles.facts}>
          <Text variant="label">{plural(count, { one: '# surah downloaded', other: '# surahs downloaded' })}</Text>
          <Text variant="caption" tone="muted">{t`Storage used: ${used}`}</Text>
          {listed < SURAHS.length && (
            <Text variant="caption" tone="muted">
              {plural(listed, {
                one: 'The server has # of the 114 surahs.',
                other: 'The server has # of the 114 surahs.',
              })}
            </Text>
          )}
        </View>
        {count > 1 && <IconButton icon={Trash} tone="muted" label={t`Delete all`} onPress={() => setOpen('delete')} />}
      </View>
      {(missingBytes > 0 || pending.length > 0) && (
        <View style={styles.buttons}>
          {missingBytes > 0 && (
            <Button
              icon={Download}
              label={t`Download all (${size})`}
              style={styles.grow}
              onPress={() => request(ALL_SURAHS)}
            />
          )}
          {missingBytes > 0 && (
            <Button kind="secondary" label={t`By juz`} style={styles.grow} onPress={() => setOpen('juz')} />
          )}
          {waiting.length > 0 && (
            <Button label={t`Use mobile data`} style={styles.grow} onPress={() => allowMobileData(waiting)} />
          )}
          {pending.length > 0 && (
            <Button
              kind="secondary"
              label={t`Cancel all`}
              style={styles.grow}
              onPress={() => cancelDownloads(pending)}
            />
          )}
        </View>
      )}
      {open === 'juz' && <JuzSheet reciterId={reciter.id} request={request} onClose={close} />}
      {open === 'delete' && (
        <DeleteDialog title={t`Delete all of this reciter’s surahs?`} files={downloaded} onClose={close} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.lg },
  top: { flexDirection: 'row', alignItems: 'center' },
  facts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  grow: { flexGrow: 1 },
});
