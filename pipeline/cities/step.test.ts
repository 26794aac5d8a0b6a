import { describePoint, otherZoneNear, searchCities, zoneNear } from '@/domain/prayer/cities';
import { usableZone } from '@/domain/prayer/time-zone';
import { cityList } from './step';

const list = cityList();

test('the list is whole, and every zone can be used', () => {
  expect(list.cities.length).toBeGreaterThan(23_000);
  expect(list.zones.filter((zone) => !usableZone(zone))).toEqual([]);
});

test.each([
  ['lond', 'London', 'Europe/London'],
  ['  LONDON, canada ', 'London', 'America/Toronto'],
  ['hyderabad pakistan', 'Hyderabad', 'Asia/Karachi'],
  ['Birmingham UK', 'Birmingham', 'Europe/London'],
  ['São Paulo', 'Sao Paulo', 'America/Sao_Paulo'],
  ['İSTANBUL', 'Istanbul', 'Europe/Istanbul'],
  ['Tromsø', 'Tromso', 'Europe/Oslo'],
  ['makkah', 'Mecca', 'Asia/Riyadh'],
  ['القاهره', 'Cairo', 'Africa/Cairo'],
  ['لاہور', 'Lahore', 'Asia/Karachi'],
  ['گوجرانوالہ', 'Gujranwala', 'Asia/Karachi'],
  ['juarez', 'Juarez', 'America/Ciudad_Juarez'],
])('%s finds %s in %s first', (query, name, timeZone) => {
  expect(searchCities(list, query)[0]).toMatchObject({ name, timeZone });
});

test.each(['', '|', '.*', 'zzzz', 'a'.repeat(5000)])('search %# finds nothing', (query) => {
  expect(searchCities(list, query)).toEqual([]);
});

test.each([
  [51.5074, -0.1278, 'London', 'GB'],
  [1.3521, 103.8198, 'Singapore', 'SG'],
  [1.436, 103.786, 'Woodlands', 'SG'],
  [42.33, -83.05, 'Detroit', 'US'],
  [-40, -120, '', ''],
])('%f, %f is described as “%s”', (latitude, longitude, name, country) => {
  expect(describePoint(list, { latitude, longitude })).toEqual({ name, country });
});

test('Jayapura takes its own zone, where the map gives Papua New Guinea’s', () => {
  expect(zoneNear(list, { latitude: -2.53, longitude: 140.72 })).toBe('Asia/Jayapura');
});

test.each([
  { place: 'Akhaura, by India’s border', latitude: 23.87, longitude: 91.21, device: 'Asia/Dhaka', other: undefined },
  { place: 'Bali’s western tip', latitude: -8.17, longitude: 114.44, device: 'Asia/Makassar', other: undefined },
  { place: 'Tromsø airport', latitude: 69.68, longitude: 18.92, device: 'Europe/London', other: 'Europe/Oslo' },
])('at $place, a device on $device is doubted in favour of $other', ({ device, other, ...point }) => {
  expect(otherZoneNear(list, point, device, Date.parse('2027-06-21'))).toBe(other);
});
