import { useLingui } from '@lingui/react/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ComponentProps } from 'react';
import { deviceZone } from '@/device/device-zone';
import { isOnAnotherClock, type Place } from '@/domain/prayer/place';
import { useLocale } from '@/services/locale';
import { placeName } from '@/services/prayer/names';
import type { LinkRow } from './link-row';
import { useMinute } from './use-minute';

/** A row that asks whether the user has left the place, while the device's clock differs from its own. */
export function useClockWarning(place: Place | undefined): ComponentProps<typeof LinkRow> | undefined {
  const { t } = useLingui();
  const { formatTime } = useLocale();
  const now = useMinute();
  if (!place) return undefined;
  const zone = deviceZone();
  if (!isOnAnotherClock(place, now, zone)) return undefined;
  const [name, there, here] = [placeName(place), formatTime(now, place.timeZone), formatTime(now, zone)];
  return {
    icon: MapPinOff,
    tone: 'danger',
    title: t`Are you in ${name}?`,
    subtitle: t`It is ${there} there, but ${here} on this device.`,
    href: '/settings/prayer',
  };
}
