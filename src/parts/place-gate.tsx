import { useLingui } from '@lingui/react/macro';
import { router, useFocusEffect } from 'expo-router';
import { useAtomValue } from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { appSettings } from '@/device/app-settings';
import type { Place } from '@/domain/prayer/place';
import { isPlaceStaleAtom, locate, locateIfMissing, locatingAtom, refreshPlace } from '@/services/prayer/locate';
import { placeAtom } from '@/services/prayer/place';
import { Button } from '@/ui/button';
import { Section } from '@/ui/section';
import { StateMessage } from '@/ui/state-message';
import { LinkRow } from './link-row';
import { useClockWarning } from './use-clock-warning';

const openSettings = (): void => router.navigate('/settings/prayer');

/** Says so if the user may no longer be at the place. */
function PlaceDoubt({ place, showsTimes }: Readonly<{ place: Place; showsTimes?: boolean }>): ReactNode {
  const { t } = useLingui();
  const clockWarning = useClockWarning(place, showsTimes);
  const isStale = useAtomValue(isPlaceStaleAtom);
  if (!clockWarning && !isStale) return null;
  return (
    <Section>
      {clockWarning ? (
        <LinkRow {...clockWarning} />
      ) : (
        <LinkRow
          icon={MapPinOff}
          title={t`Set your location manually`}
          subtitle={t`Your location could not be updated, so the last one known is used.`}
          href="/settings/prayer"
        />
      )}
    </Section>
  );
}

type Props = Readonly<{
  /** Off where only the position matters, and not whose clock is shown. */
  showsTimes?: boolean;
  children: (place: Place) => ReactNode;
}>;

/** Draws its children once there is a place. Until then it looks for one, or offers to set one by hand. */
export function PlaceGate({ showsTimes, children }: Props): ReactNode {
  const { t } = useLingui();
  const place = useAtomValue(placeAtom);
  const locating = useAtomValue(locatingAtom);
  useFocusEffect(
    useCallback(() => {
      void refreshPlace().then(locateIfMissing);
      // The user may come back from granting the permission in the system's settings.
      const foreground = AppState.addEventListener('change', (state) => state === 'active' && void locateIfMissing());
      return () => foreground?.remove();
    }, []),
  );
  if (place) {
    return (
      <>
        <PlaceDoubt place={place} showsTimes={showsTimes} />
        {children(place)}
      </>
    );
  }

  if (locating === 'idle' || locating === 'searching') {
    return (
      <StateMessage icon={LocateFixed} title={t`Finding your location…`} message={t`It never leaves this device.`}>
        <Button kind="secondary" label={t`Set your location manually`} onPress={openSettings} />
      </StateMessage>
    );
  }
  const isDenied = locating === 'denied';
  return (
    <StateMessage
      icon={MapPinOff}
      title={t`Set your location manually`}
      message={
        isDenied
          ? t`The app is not allowed to use your location. Choose your city or type your coordinates instead.`
          : t`Your location could not be found. Check that location is switched on, or choose your city.`
      }
      action={{ label: t`Open Prayer Settings`, onPress: openSettings }}
    >
      {isDenied && appSettings.canOpen ? (
        <Button kind="plain" label={t`Allow location in system settings`} onPress={appSettings.open} />
      ) : (
        <Button kind="plain" label={t`Try again`} onPress={locate} />
      )}
    </StateMessage>
  );
}
