import { useLingui } from '@lingui/react/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentProps } from 'react';
import { deviceZone } from '@/device/device-zone';
import { isOnAnotherClock, missedLocalZone, type Place } from '@/domain/prayer/place';
import { useLocale } from '@/services/locale';
import { placeName } from '@/services/prayer/names';
import type { LinkRow } from './link-row';
import { useMinute } from './use-minute';

/** A row for when the device's clock differs from the place's: the user has left, or the clock has not come along. */
export function useClockWarning(
  place: Place | undefined,
  showsTimes = true,
): ComponentProps<typeof LinkRow> | undefined {
  const { t } = useLingui();
  const { formatTime } = useLocale();
  const now = useMinute();
  if (!place) return undefined;
  const zone = deviceZone();
  const mayHaveLeft = isOnAnotherClock(place, now, zone);
  const placeZone = mayHaveLeft ? place.timeZone : showsTimes && missedLocalZone(place, now);
  if (!placeZone) return undefined;
  const [name, there, here] = [placeName(place), formatTime(now, placeZone), formatTime(now, zone)];
  return {
    icon: MapPinOff,
    tone: 'danger',
    title: mayHaveLeft ? t`Are you in ${name}?` : t`Times are on this device’s clock, not that of ${name}`,
    subtitle: t`It is ${there} there, but ${here} on this device.`,
    href: '/settings/prayer',
  };
}
