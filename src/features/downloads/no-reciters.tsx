import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import type { ReactNode } from 'react';
import { catalogueStateAtom, refreshCatalogue } from '@/services/audio/catalogue';
import { Loading } from '@/ui/loading';
import { StateMessage } from '@/ui/state-message';

/** Why there is no reciter to show. */
export function NoReciters(): ReactNode {
  const { t } = useLingui();
  const state = useAtomValue(catalogueStateAtom);
  const action = { label: t`Try again`, onPress: () => void refreshCatalogue() };
  if (state === 'unreachable') {
    return (
      <StateMessage
        icon={CloudOff}
        title={t`Go online to see the reciters`}
        message={t`After that the list works offline too.`}
        action={action}
      />
    );
  }
  if (state !== 'answered') return <Loading />;
  return (
    <StateMessage
      icon={HeadphoneOff}
      title={t`This build of the app has no recitation.`}
      message={t`Whoever hosts it can add recordings.`}
      action={action}
    />
  );
}
