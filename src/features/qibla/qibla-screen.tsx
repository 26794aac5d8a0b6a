import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import type { Place } from '@/domain/prayer/place';
import { qiblaFrom } from '@/domain/qibla/qibla';
import { PlaceGate } from '@/parts/place-gate';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { QiblaCompass } from './qibla-compass';

function QiblaAt({ place }: Readonly<{ place: Place }>): ReactNode {
  const { t } = useLingui();
  const qibla = qiblaFrom(place);
  if (!qibla.noDirection) return <QiblaCompass place={place} qibla={qibla} />;
  const words =
    qibla.noDirection === 'kaaba'
      ? { title: t`You are at the Kaaba`, message: t`Face the Kaaba itself. This close, a compass cannot point to it.` }
      : {
          title: t`You are opposite the Kaaba`,
          message: t`From this side of the Earth, every direction leads to it equally.`,
        };
  const action = { label: t`Change location`, onPress: () => router.navigate('/settings/prayer') };
  return <StateMessage icon={Compass} {...words} action={action} />;
}

export function QiblaScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Qibla`}>
      <PlaceGate showsTimes={false}>{(place) => <QiblaAt place={place} />}</PlaceGate>
    </Screen>
  );
}
