import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState, type ReactNode } from 'react';
import { SURAHS } from '@/domain/quran/surah';
import { useDownloadRequest } from '@/parts/use-download-request';
import { loadAudioFiles, recheckDisk } from '@/services/audio/audio-files';
import { catalogueStateAtom } from '@/services/audio/catalogue';
import { reciterName } from '@/services/audio/reciters';
import { List } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { DownloadRow } from './download-row';
import { DownloadsSummary } from './downloads-summary';
import { NoReciters } from './no-reciters';
import { useReciters } from './use-reciters';

export function DownloadsScreen({ reciterId }: Readonly<{ reciterId: string }>): ReactNode {
  const { t } = useLingui();
  const reciters = useReciters();
  const reciter = reciters.find(({ id }) => id === reciterId);
  const isAsking = useAtomValue(catalogueStateAtom) === 'loading';
  const { request, question } = useDownloadRequest(reciterId);
  // Until the downloads have been read, every surah would show as not downloaded.
  const [isRead, setRead] = useState(false);
  useEffect(() => {
    void loadAudioFiles().then(() => {
      setRead(true);
      return recheckDisk(reciterId);
    });
  }, [reciterId]);

  if (!reciter) {
    const action = { label: t`See the reciters`, onPress: () => router.replace('/reciters') };
    return (
      <Screen title={t`Downloads`}>
        {reciters.length === 0 || isAsking ? (
          <NoReciters />
        ) : (
          <StateMessage icon={UserX} title={t`This reciter is not available`} action={action} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={reciterName(reciter)} scroll={false}>
      {isRead ? (
        <List
          data={SURAHS}
          extraData={reciter}
          estimatedItemSize={59}
          keyExtractor={({ number }) => String(number)}
          ListHeaderComponent={<DownloadsSummary reciter={reciter} request={request} />}
          renderItem={({ item }) => <DownloadRow reciter={reciter} surah={item} request={request} />}
        />
      ) : (
        <Loading />
      )}
      {question}
    </Screen>
  );
}
