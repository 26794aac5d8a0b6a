import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { isDownloaded } from '@/domain/audio/download';
import { audioFilesAtom } from '@/services/audio/audio-files';
import { chosenReciterIdAtom, defaultReciterAtom, reciterName, styleName } from '@/services/audio/reciters';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { NoReciters } from './no-reciters';
import { useReciters } from './use-reciters';

export function RecitersScreen(): ReactNode {
  const { t } = useLingui();
  const reciters = useReciters();
  const [chosen, choose] = [useAtomValue(defaultReciterAtom), useSetAtom(chosenReciterIdAtom)];
  const downloaded = [...useAtomValue(audioFilesAtom).values()].filter(isDownloaded);
  return (
    <Screen title={t`Reciters`}>
      {reciters.length === 0 ? (
        <NoReciters />
      ) : (
        <Section footer={t`Choose a reciter to listen to, and to see which surahs you can download.`}>
          {reciters.map((reciter) => {
            const count = downloaded.filter(({ reciterId }) => reciterId === reciter.id).length;
            const isChosen = reciter.id === chosen?.id;
            const details = [
              styleName(reciter.style),
              plural(count, { one: '# surah downloaded', other: '# surahs downloaded' }),
            ];
            return (
              <Row
                key={reciter.id}
                chevron
                icon={isChosen ? CircleCheck : Circle}
                title={reciterName(reciter)}
                subtitle={[...(isChosen ? [t`Default`] : []), ...details].join(' · ')}
                onPress={() => {
                  choose(reciter.id);
                  router.push(`/downloads/${reciter.id}`);
                }}
              />
            );
          })}
        </Section>
      )}
    </Screen>
  );
}
