import { useLingui } from '@lingui/react/macro';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { deviceZone } from '@/device/device-zone';
import { foldName, searchCities } from '@/domain/prayer/cities';
import { FIXED_ZONES, usableZone, zoneName } from '@/domain/prayer/time-zone';
import { useMinute } from '@/parts/use-minute';
import { useCached } from '@/services/lazy-cache';
import { cityList } from '@/services/prayer/cities';
import { Choice } from '@/ui/choice';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

type Props = Readonly<{ value: string; onChange: (timeZone: string) => void }>;

const MAX_MATCHES = 12;

function ZoneChoice({ value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const now = useMinute();
  const [query, setQuery] = useState('');
  const wanted = foldName(query);
  const list = useCached(cityList, wanted ? 'cities' : undefined);
  const zones = list
    ? [
        ...list.zones.filter((zone) => foldName(zone).includes(wanted)),
        ...searchCities(list, query).map(({ timeZone }) => timeZone),
      ].slice(0, MAX_MATCHES)
    : [value, deviceZone(), ...FIXED_ZONES];
  const options = [...new Set(zones.flatMap((zone) => usableZone(zone) ?? []))].map((zone) => ({
    value: zone,
    label: zoneName(now, zone),
    description: zone === deviceZone() ? t`This device’s time zone` : undefined,
  }));
  return (
    <>
      <SearchField label={t`Search by city or zone`} value={query} onChangeText={setQuery} />
      <Text variant="caption" tone="muted">
        {options.length > 0
          ? t`If the times are an hour out after a clock change, choose a fixed offset from UTC.`
          : t`No time zone found. Try the nearest large city.`}
      </Text>
      <Choice label={t`Time zone`} options={options} value={value} onChange={onChange} />
    </>
  );
}

export function ZoneRow({ value, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const now = useMinute();
  const [isOpen, setOpen] = useState(false);
  function choose(timeZone: string): void {
    setOpen(false);
    onChange(timeZone);
  }
  return (
    <>
      <Row icon={Globe} title={t`Time zone`} subtitle={zoneName(now, value)} chevron onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t`Time zone`} onClose={() => setOpen(false)}>
          <ZoneChoice value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
