import { readFileSync } from 'node:fs';
import zoneAt from '@photostructure/tz-lookup';
import { foldName, type CityList, type CityRow } from '@/domain/prayer/cities';
import { CITY_NAMES } from '@/domain/prayer/city-names';
import type { Step } from '../step';

type Listed = [latitude: number, longitude: number, name: string, country: string, population: number, zone: string];

const MIN_POPULATION = 15_000;

/** Zones that changed after the list was made, or that it has wrong. Found by comparing it with tz-lookup. */
const CORRECTED_ZONES: Readonly<Record<string, string>> = {
  'CA Levis': 'America/Toronto',
  'CL Coyhaique': 'America/Coyhaique',
  'CL Puerto Aysen': 'America/Coyhaique',
  'MX Nuevo Casas Grandes': 'America/Chihuahua',
  'UA Sevastopol': 'Europe/Simferopol',
  'UZ Quvasoy': 'Asia/Tashkent',
};
/** Countries that have redrawn many of their zones since. */
const REDRAWN = ['MX', 'KZ'];
/** The list gives Xinjiang's zone to towns far east of it. */
const XINJIANG_EAST_EDGE = 96.5;

const read = <T>(name: string): T => JSON.parse(readFileSync(`node_modules/worldcities/data/${name}.json`, 'utf8'));

function zoneOf([latitude, longitude, name, country, , zone]: Listed, zonesOfCountry: ReadonlySet<string>): string {
  const corrected = CORRECTED_ZONES[`${country} ${name}`];
  if (corrected) return corrected;
  if (country === 'CN' && longitude > XINJIANG_EAST_EDGE) return 'Asia/Shanghai';
  if (!REDRAWN.includes(country)) return zone;
  // The map is coarse, so it is believed only where it stays inside the country.
  const mapped = zoneAt(latitude, longitude);
  return mapped === 'America/Ciudad_Juarez' || zonesOfCountry.has(mapped) ? mapped : zone;
}

export function cityList(): CityList {
  const listed = read<Listed[]>('cities')
    .filter((city) => city[4] >= MIN_POPULATION)
    .sort((one, other) => other[4] - one[4]);
  const zonesByCountry = new Map<string, Set<string>>();
  for (const [, , , country, , zone] of listed) {
    zonesByCountry.set(country, (zonesByCountry.get(country) ?? new Set<string>()).add(zone));
  }
  const zones: string[] = [];
  const unused = new Set(Object.keys(CITY_NAMES));
  const cities = listed.map((city): CityRow => {
    const [latitude, longitude, name, country, population] = city;
    const zone = zoneOf(city, zonesByCountry.get(country)!);
    if (!zones.includes(zone)) zones.push(zone);
    const others = unused.delete(`${country} ${name}`) ? CITY_NAMES[`${country} ${name}`]! : [];
    const key = `|${[...new Set([name, ...others].map(foldName))].join('|')}|`;
    const [north, east] = [Number(latitude.toFixed(3)), Number(longitude.toFixed(3))];
    return [name, key, north, east, country, zones.indexOf(zone), Math.round(population / 1000)];
  });
  if (unused.size > 0) throw new Error(`The city list lacks ${[...unused].join(', ')}.`);
  const countries = read<[string, string, string][]>('countries').map(([code, , name]) => [code, name]);
  return { cities, zones, countries: Object.fromEntries(countries) };
}

export const step: Step = { build: (output) => output.asset('cities.dat', JSON.stringify(cityList())) };
