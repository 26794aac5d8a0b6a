import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { appSettings } from '@/device/app-settings';
import { missedLocalZone, withChosenZone } from '@/domain/prayer/place';
import { zoneName } from '@/domain/prayer/time-zone';
import { useMinute } from '@/parts/use-minute';
import { showNotice } from '@/services/notices';
import { isPlaceStaleAtom, locate, locatingAtom } from '@/services/prayer/locate';
import { coordinatesText, placeName } from '@/services/prayer/names';
import { placeAtom } from '@/services/prayer/place';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Toggle } from '@/ui/toggle';
import { CitySearch } from './city-search';
import { CoordinatesForm } from './coordinates-form';
import { savePlace } from './save-place';
import { ZoneRow } from './zone-row';

export function PlaceSettings(): ReactNode {
  const { t } = useLingui();
  const place = useAtomValue(placeAtom);
  const locating = useAtomValue(locatingAtom);
  const isStale = useAtomValue(isPlaceStaleAtom);
  const now = useMinute();
  const localZone = place && missedLocalZone(place, now);
  const name = place && placeName(place);
  const isManual = !place?.located || isStale;
  const aboutAutomatic = isStale
    ? t`Your location could not be updated, so the last one known is used.`
    : t`Times and reminders follow you when you travel`;

  async function setAutomatic(isOn: boolean): Promise<void> {
    if (!isOn) return void savePlace({ ...place!, timeZone: localZone ?? place!.timeZone, located: undefined });
    const outcome = await locate();
    const action = appSettings.canOpen ? { label: t`Settings`, run: appSettings.open } : undefined;
    if (outcome === 'denied') showNotice({ message: t`The app is not allowed to use your location.`, action });
    if (outcome === 'failed')
      showNotice({ message: t`Your location could not be found. Check that location is switched on.` });
  }
  return (
    <>
      <Section
        title={t`Location`}
        footer={t`Your location never leaves this device, and is left out of cloud backups.`}
      >
        {place && <Row icon={MapPin} title={placeName(place)} subtitle={place.name && coordinatesText(place)} />}
        <Toggle
          icon={LocateFixed}
          title={t`Automatic location`}
          subtitle={locating === 'searching' ? t`Finding your location…` : aboutAutomatic}
          value={!!place?.located}
          onChange={setAutomatic}
        />
        {place && (
          <ZoneRow value={place.timeZone} onChange={(timeZone) => savePlace(withChosenZone(place, timeZone))} />
        )}
        {localZone && (
          <Row
            icon={Clock}
            title={t`Use the clock of ${name}`}
            subtitle={zoneName(now, localZone)}
            onPress={() => savePlace(withChosenZone(place, localZone))}
          />
        )}
      </Section>
      {isManual && <CitySearch />}
      {isManual && <CoordinatesForm />}
    </>
  );
}
