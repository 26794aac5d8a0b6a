import { distanceKm, type Place, type Point } from './place';
import { usableZone, zoneOffsetMs } from './time-zone';

/** `key` is the folded name, with any other names, each after a `|`. */
export type CityRow = readonly [
  name: string,
  key: string,
  latitude: number,
  longitude: number,
  country: string,
  zone: number,
  thousands: number,
];

/** The largest city comes first. */
export type CityList = Readonly<{
  cities: readonly CityRow[];
  zones: readonly string[];
  countries: Readonly<Record<string, string>>;
}>;

const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  ...{ ı: 'i', ø: 'o', ł: 'l', đ: 'd', ð: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ə: 'a', ħ: 'h' },
  ...{ ة: 'ه', ہ: 'ه', ھ: 'ه', ى: 'ي', ی: 'ي', ے: 'ي', ک: 'ك' },
};

/** A name without case, accents or punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0640\u064b-\u065f\u200b-\u200f'‘’ʻʼʿ`.]/g, '')
    .replace(/[^a-z0-9]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s\-–_/()|,،]+/g, ' ')
    .trim();
}

function toPlace({ zones }: CityList, [name, , latitude, longitude, country, zone]: CityRow): Place {
  return { name, latitude, longitude, country, timeZone: zones[zone]! };
}

const MAX_RESULTS = 20;
const MAX_QUERY_LENGTH = 100;

function matches(list: CityList, name: string, country: string): CityRow[] {
  const isWanted = ([code, full]: [string, string]): boolean =>
    code.toLowerCase() === country || foldName(full).startsWith(country) || COUNTRY_NAMES[country] === code;
  const codes = country
    ? Object.entries(list.countries)
        .filter(isWanted)
        .map(([code]) => code)
    : undefined;
  if (name === '' || codes?.length === 0) return [];
  const [start, whole, word] = [`|${name}`, `|${name}|`, ` ${name}`];
  const ranks: [CityRow[], CityRow[], CityRow[]] = [[], [], []];
  for (const row of list.cities) {
    const key = row[1];
    if (!key.includes(name) || (codes && !codes.includes(row[4]))) continue;
    const rank = key.includes(whole) ? 0 : key.includes(start) ? 1 : key.includes(word) ? 2 : undefined;
    if (rank !== undefined && ranks[rank].length < MAX_RESULTS) ranks[rank].push(row);
  }
  return ranks.flat().slice(0, MAX_RESULTS);
}

const COUNTRY_NAMES: Readonly<Record<string, string>> = { uk: 'GB', england: 'GB', usa: 'US', uae: 'AE', ksa: 'SA' };

/** Whole names first, then beginnings, then later words. A country may follow the name: `Hyderabad, Pakistan`. */
export function searchCities(list: CityList, query: string): Place[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const words = foldName(query).split(' ');
  for (let count = words.length; count > 0 && count >= words.length - 3; count--) {
    const found = matches(list, words.slice(0, count).join(' '), words.slice(count).join(' '));
    if (found.length > 0) return found.map((row) => toPlace(list, row));
  }
  return [];
}

const ZONE_REACH_KM = 15;
const NAME_REACH_KM = 50;
const COUNTRY_REACH_KM = 500;
const KM_PER_DEGREE = 111;

function citiesNear(list: CityList, point: Point): { row: CityRow; km: number }[] {
  return list.cities
    .filter((row) => Math.abs(row[2] - point.latitude) * KM_PER_DEGREE < COUNTRY_REACH_KM)
    .map((row) => ({ row, km: distanceKm(point, { latitude: row[2], longitude: row[3] }) }))
    .filter(({ km }) => km < COUNTRY_REACH_KM)
    .sort((one, other) => one.km - other.km);
}

/** The zone of the nearest city, if one is close. In towns on a border or a coast it is surer than a map's. */
export function zoneNear(list: CityList, point: Point): string | undefined {
  const [nearest] = citiesNear(list, point);
  return nearest && nearest.km < ZONE_REACH_KM ? list.zones[nearest.row[5]] : undefined;
}

/** The zone of the nearest city, unless the device's clock is kept nearby: that city may be across a border. */
export function otherZoneNear(list: CityList, point: Point, deviceZone: string, now: number): string | undefined {
  const near = citiesNear(list, point).filter(({ km }) => km < NAME_REACH_KM);
  const zones = [...new Set(near.map(({ row }) => list.zones[row[5]]!))].flatMap((zone) => usableZone(zone) ?? []);
  return zones.some((zone) => zoneOffsetMs(now, zone) === zoneOffsetMs(now, deviceZone)) ? undefined : zones[0];
}

/** The country of the nearest city, and its name or that of a larger one that reaches as far. Empty if none is near. */
export function describePoint(list: CityList, point: Point): Readonly<{ name: string; country: string }> {
  const near = citiesNear(list, point);
  const country = near[0]?.row[4] ?? '';
  // A city of nine million reaches 15 km from its centre.
  const fromEdge = ({ row, km }: (typeof near)[number]): number => km - Math.sqrt(row[6] / 40);
  const [named] = near
    .filter(({ row, km }) => km < NAME_REACH_KM && row[4] === country)
    .sort((one, other) => fromEdge(one) - fromEdge(other));
  return { name: named?.row[0] ?? '', country };
}
