import { remembered } from '../remembered';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Day } from './day';

const NUMERIC = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' } as const;

const formatIn = remembered(
  (timeZone: string) => new Intl.DateTimeFormat('en-US', { ...NUMERIC, hourCycle: 'h23', timeZone }),
);

/** How far the zone's clocks are ahead of UTC. Reads the text, since `formatToParts` is unreliable on Hermes. */
export function zoneOffsetMs(instant: number, timeZone: string): number {
  const text = formatIn(timeZone).format(instant);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.match(/\d+/g)!.map(Number);
  // iOS lets the user's 12-hour setting override `hourCycle`.
  const hours = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
  return Date.UTC(year, month - 1, day, hours, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function dayIn(instant: number, timeZone: string): Day {
  return Math.floor((instant + zoneOffsetMs(instant, timeZone)) / DAY_MS);
}

/** The instant at which the zone's clocks show `minutes` past midnight on a day. */
export function instantAt(day: Day, minutes: number, timeZone: string): number {
  const clock = day * DAY_MS + minutes * MINUTE_MS;
  return clock - zoneOffsetMs(clock - zoneOffsetMs(clock, timeZone), timeZone);
}

function isKnownZone(timeZone: string): boolean {
  try {
    return timeZone !== '' && formatIn(timeZone) !== undefined;
  } catch {
    return false;
  }
}

/** Zones newer than some phones in use, with an older one that keeps the same clock. */
const OLDER_NAMES: Readonly<Record<string, string>> = {
  'Europe/Kyiv': 'Europe/Kiev',
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Nuuk': 'America/Godthab',
  'America/Coyhaique': 'America/Punta_Arenas',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Yangon': 'Asia/Rangoon',
  'Asia/Qostanay': 'Asia/Almaty',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** The zone under a name that this device knows, if there is one. */
export function usableZone(timeZone: string): string | undefined {
  return [timeZone, OLDER_NAMES[timeZone] ?? ''].find(isKnownZone);
}

/** Zones whose clocks never change, for a phone whose rules are out of date. The names' signs are reversed by POSIX. */
export const FIXED_ZONES = Array.from({ length: 27 }, (_, index) => 12 - index).map((hours) =>
  hours === 0 ? 'UTC' : `Etc/GMT${hours > 0 ? '+' : ''}${hours}`,
);

/** Such as `UTC+5:30`. */
function offsetName(instant: number, timeZone: string): string {
  const offset = zoneOffsetMs(instant, timeZone);
  const [hours, minutes] = [Math.trunc(Math.abs(offset) / HOUR_MS), (Math.abs(offset) % HOUR_MS) / MINUTE_MS];
  return `UTC${offset < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** Such as `Asia/Karachi (UTC+5)` or, for instants on both sides of a clock change, `Europe/London (UTC+0, UTC+1)`. */
export function zoneName(instants: number | readonly number[], timeZone: string): string {
  const offset = [...new Set([instants].flat().map((instant) => offsetName(instant, timeZone)))].join(', ');
  return FIXED_ZONES.includes(timeZone) ? offset : `${timeZone.replaceAll('_', ' ')} (${offset})`;
}
