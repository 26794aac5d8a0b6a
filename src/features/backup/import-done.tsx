import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { LinkRow } from '@/parts/link-row';
import type { Preview } from '@/services/backup/import-file';
import { placeAtom } from '@/services/prayer/place';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { StateMessage } from '@/ui/state-message';
import { SkippedSection } from './skipped-section';

type Props = Readonly<{ preview: Preview; onClose: () => void }>;

export function ImportDone({ preview: { found, skipped }, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const needsPlace = useAtomValue(placeAtom) === undefined && found.source === 'own';
  const showBookmarks = { label: t`Show bookmarks`, onPress: () => router.navigate('/bookmarks') };
  return (
    <>
      <StateMessage
        icon={Check}
        title={t`Import finished`}
        action={found.bookmarks.length > 0 ? showBookmarks : undefined}
      >
        <Button kind="plain" label={t`Done`} onPress={onClose} />
      </StateMessage>
      {needsPlace && (
        <Section>
          <LinkRow
            icon={MapPin}
            title={t`Set your location`}
            subtitle={t`This backup has none. Prayer times, reminders and the Qibla need it.`}
            href="/settings/prayer"
          />
        </Section>
      )}
      <SkippedSection skipped={skipped} />
    </>
  );
}
