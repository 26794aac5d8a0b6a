import { Body, Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './day';
import { riseAndSet } from './exact-sun';
import { hijriDate, ramadanFrom } from './hijri';
import { METHOD_NAMES } from './methods';
import { currentFast, nextPrayer, nightAfter } from './moments';
import { PRAYERS, TIME_NAMES } from './prayers';
import { DEFAULT_PRAYER_SETTINGS, HIGH_LATITUDE_RULES } from './settings';
import { dayIn, FIXED_ZONES } from './time-zone';
import { timetable } from './timetable';

const PLACES = {
  Adak: [51.88, -176.66, 'America/Adak'],
  Apia: [-13.83, -171.76, 'Pacific/Apia'],
  'Bear Island': [74.25, 19, 'Europe/Oslo'],
  Chatham: [-43.95, -176.56, 'Pacific/Chatham'],
  'Fiji at -179.99': [-16.8, -179.99, 'Pacific/Fiji'],
  'Fiji at -180': [-16.8, -180, 'Pacific/Fiji'],
  'Fiji at 180': [-16.8, 180, 'Pacific/Fiji'],
  Jakarta: [-6.2088, 106.8456, 'Asia/Jakarta'],
  Kiritimati: [1.87, -157.43, 'Pacific/Kiritimati'],
  Lahore: [31.558, 74.351, 'Asia/Karachi'],
  London: [51.5074, -0.1278, 'Europe/London'],
  Longyearbyen: [78.22, 15.65, 'Arctic/Longyearbyen'],
  Makkah: [21.4225, 39.8262, 'Asia/Riyadh'],
  'North Pole': [90, 0, 'UTC'],
  Nukualofa: [-21.14, -175.2, 'Pacific/Tongatapu'],
  Oslo: [59.91, 10.75, 'Europe/Oslo'],
  Oulu: [65, 25.47, 'Europe/Helsinki'],
  'Pago Pago': [-14.28, -170.7, 'Pacific/Pago_Pago'],
  Paris: [48.86, 2.35, 'Europe/Paris'],
  Reykjavik: [64.15, -21.94, 'Atlantic/Reykjavik'],
  'South Pole': [-90, 0, 'UTC'],
  Suva: [-18.14, 178.44, 'Pacific/Fiji'],
  Tarawa: [1.33, 172.98, 'Pacific/Tarawa'],
  Tromso: [69.65, 18.96, 'Europe/Oslo'],
};

const day = (date) => Date.parse(date) / DAY_MS;
const YEAR = Array.from({ length: 365 }, (_, index) => day('2027-01-01') + index);

function tableOf([latitude, longitude, timeZone], settings = {}) {
  const place = { latitude, longitude, timeZone, name: '', country: '' };
  return timetable(place, { ...DEFAULT_PRAYER_SETTINGS, ...settings }, riseAndSet);
}

/** `expected` is a clock time on that date, or with `+` on the next. It may be a minute out. */
function expectClock(instant, timeZone, date, expected) {
  const shown = Date.parse(`${new Date(instant).toLocaleString('sv', { timeZone })}Z`);
  const wanted = Date.parse(`${date}T${expected.slice(0, 5)}Z`) + (expected.endsWith('+') ? DAY_MS : 0);
  expect(Math.abs(shown - wanted), `${new Date(shown).toISOString()} for ${expected}`).toBeLessThanOrEqual(MINUTE_MS);
}

function expectSoundDay([latitude, longitude], table, date) {
  const { times } = table.on(date);
  const sequence = [...TIME_NAMES.map((name) => times[name]), table.on(date + 1).times.fajr];
  const isSound = sequence.every((at, index) => at % MINUTE_MS === 0 && (index === 0 || at > sequence[index - 1]));
  expect(isSound, `day ${date}: ${sequence}`).toBe(true);
  expect(dayIn(times.dhuhr, table.timeZone)).toBe(date);
  return SearchRiseSet(Body.Sun, new Observer(latitude, longitude, 0), -1, new Date(times.dhuhr), 0.5)?.date.getTime();
}

describe.each(['UTC', 'America/Los_Angeles', 'Europe/London', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
  beforeAll(() => void vi.stubEnv('TZ', zone));
  afterAll(() => void vi.unstubAllEnvs());

  test('the device is in that zone', () => expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone));

  test.each([
    ['Jakarta', '2027-03-15', '- - 12:03'],
    ['Apia', '2027-03-15', '05:19 06:30 12:37 15:53 18:42 19:48'],
    ['Nukualofa', '2027-03-15', '05:29 06:43 12:51 16:14 18:57 20:06'],
    ['Kiritimati', '2027-03-15', '05:27 06:36 12:40 15:47 18:42 19:47'],
    ['Tromso', '2027-06-21', '01:09 01:45 12:47 17:41 23:47 00:21+'],
    ['Tromso', '2027-05-05', '01:39 02:59 12:42 17:11 22:27 23:43'],
    ['Tromso', '2026-01-19', '- 10:44 11:56 - 13:07'],
    ['Tromso', '2027-12-21', '06:12 09:55 11:43 11:56 13:30 17:02'],
    ['Longyearbyen', '2027-06-21', '01:23 01:58 13:00 17:55 00:00+ 00:34+'],
    ['Longyearbyen', '2027-12-21', '06:26 10:08 11:56 12:09 13:43 17:15'],
    ['North Pole', '2027-06-21', '00:25 01:01 12:03 16:57 23:03 23:36'],
    ['South Pole', '2027-06-21', '06:32 10:14 12:03 12:16 13:49 17:21'],
    ['London', '2027-06-21', '02:31 - - - - 23:27'],
    ['London', '2027-06-21', '03:40 - - - - 22:25', { highLatitude: 'seventh' }],
    ['Paris', '2027-06-21', '- - - - - 00:11+'],
    ['Reykjavik', '2027-06-21', '- - - - 00:04+ 00:53+'],
    ['London', '2027-03-27', '03:52 - 12:07'],
    ['London', '2027-03-28', '04:49 - 13:07'],
    ['London', '2027-10-30', '05:57'],
    ['London', '2027-10-31', '04:59'],
    ['Lahore', '2027-06-21', '03:19'],
    ['Makkah', '2026-02-17', '- - - - - 19:50', { method: 'Makkah' }],
    ['Makkah', '2026-02-18', '- - - - - 20:20', { method: 'Makkah', hijriAdjustment: -2 }],
    ['Makkah', '2026-03-19', '- - - - - 20:32', { method: 'Makkah' }],
    ['Makkah', '2026-03-20', '- - - - - 20:02', { method: 'Makkah' }],
    ['Makkah', '2027-02-08', '- - - - - 20:15', { method: 'Makkah' }],
    ['Makkah', '2027-02-20', '- - - - 18:21 20:21', { method: 'Makkah' }],
  ])('%s on %s has %s', (place, date, expected, settings = {}) => {
    const table = tableOf(PLACES[place], settings);
    expected.split(' ').forEach((clock, index) => {
      if (clock !== '-') expectClock(table.on(day(date)).times[TIME_NAMES[index]], table.timeZone, date, clock);
    });
  });

  test.each([
    ['2027-03-08', {}, 120],
    ['2027-03-09', {}, 90],
    ['2027-02-20', { offsets: { isha: 5 } }, 125],
    ['2027-02-20', { ramadanIsha: false }, 90],
  ])('Umm al-Qura on %s with %j puts Isha %i minutes after Maghrib', (date, settings, minutes) => {
    const { times } = tableOf(PLACES.Makkah, { method: 'Makkah', ...settings }).on(day(date));
    expect(times.isha - times.maghrib).toBe(minutes * MINUTE_MS);
  });

  test.each([
    ['Jakarta', '2027-03-15T01:00Z', 'dhuhr', '2027-03-15'],
    ['London', '2027-03-15T05:30Z', 'dhuhr', '2027-03-15'],
    ['London', '2027-03-15T22:00Z', 'fajr', '2027-03-16'],
    ['Paris', '2027-06-22T00:05+02:00', 'isha', '2027-06-21'],
  ])('in %s at %s the next prayer is %s of %s', (place, now, prayer, date) => {
    expect(nextPrayer(tableOf(PLACES[place]), Date.parse(now))).toMatchObject({ prayer, day: day(date) });
  });

  test.each([
    'Apia',
    'Chatham',
    'Fiji at -179.99',
    'Fiji at -180',
    'Fiji at 180',
    'Tarawa',
    'Suva',
    'Pago Pago',
    'Adak',
  ])('by the date line, %s keeps to the day asked for all year', (place) => {
    const table = tableOf(PLACES[place]);
    expect(YEAR.map((date) => dayIn(table.on(date).times.dhuhr, table.timeZone))).toEqual(YEAR);
  });
});

test.each([
  ['Tromso', {}],
  ['Longyearbyen', {}],
  ['Bear Island', { asr: 'hanafi' }],
  ['North Pole', {}],
  ['Reykjavik', { method: 'Moonsighting' }],
  ['Oulu', { method: 'Qatar' }],
  ['Oulu', { method: 'Makkah' }],
  ['Oulu', { method: 'Tehran' }],
  ['London', { highLatitude: 'middleNight' }],
])('every day at %s with %j is in order, and Maghrib waits for the sunset', (place, settings) => {
  const table = tableOf(PLACES[place], settings);
  for (const date of YEAR) {
    const sunset = expectSoundDay(PLACES[place], table, date) ?? 0;
    expect(table.on(date).times.maghrib).toBeGreaterThanOrEqual(sunset - MINUTE_MS);
  }
});

describe('anywhere, on any day, by any method', () => {
  const degrees = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const point = fc.tuple(fc.oneof(degrees(-90, 90), degrees(62, 72), degrees(-72, -62)), degrees(-180, 180));
  const place = point.map(([north, east]) => [north, east, FIXED_ZONES[12 + Math.round(east / 15)]]);
  const settings = {
    method: fc.constantFrom(...METHOD_NAMES),
    asr: fc.constantFrom('standard', 'hanafi'),
    highLatitude: fc.constantFrom(...HIGH_LATITUDE_RULES),
  };
  const date = fc.constantFrom(...YEAR);

  test('the day is in order, and Maghrib is never over a minute before the real sunset', () => {
    const property = fc.property(place, fc.record(settings), date, (where, how, when) => {
      const table = tableOf(where, how);
      const sunset = expectSoundDay(where, table, when);
      if (!sunset) return;
      expect(table.on(when).times.maghrib).toBeGreaterThanOrEqual(sunset - MINUTE_MS);
      if (how.method !== 'Tehran') expect(table.on(when).times.maghrib).toBeLessThan(sunset + 12 * MINUTE_MS);
    });
    fc.assert(property, { seed: 1448, numRuns: 10_000 });
  });

  test('no offsets can break the order', () => {
    const offsets = fc.record(Object.fromEntries(PRAYERS.map((prayer) => [prayer, fc.integer({ min: -30, max: 30 })])));
    const property = fc.property(place, fc.record({ ...settings, offsets }), date, (where, how, when) => {
      expectSoundDay(where, tableOf(where, how), when);
    });
    fc.assert(property, { seed: 1448, numRuns: 3000 });
  });
});

test('an Isha that offsets would put before Maghrib is moved, and says so', () => {
  const settings = { highLatitude: 'seventh', offsets: { maghrib: 30, isha: -30 } };
  const { times, moved } = tableOf(PLACES.Oslo, settings).on(day('2027-06-21'));
  expectClock(times.maghrib, 'Europe/Oslo', '2027-06-21', '23:14');
  expect([times.isha - times.maghrib, moved]).toEqual([MINUTE_MS, ['isha']]);
});

test.each([
  ['Makkah', '2027-06-21', []],
  ['London', '2027-12-21', []],
  ['London', '2027-06-21', ['fajr', 'isha']],
  ['Tromso', '2027-05-05', ['fajr', 'isha']],
  ['Tromso', '2027-06-21', ['fajr', 'sunrise', 'asr', 'maghrib', 'isha']],
])('%s on %s labels %j as estimates', (place, date, estimated) => {
  expect(tableOf(PLACES[place]).on(day(date)).estimated).toEqual(estimated);
});

test('the night is divided from Maghrib to Fajr, and is an estimate if that Fajr is', () => {
  const table = {
    on: (date) => ({
      times: { fajr: date * DAY_MS + 6 * HOUR_MS, maghrib: date * DAY_MS + 18 * HOUR_MS },
      estimated: date === 2 ? ['fajr'] : [],
    }),
  };
  expect(nightAfter(table, 0)).toEqual({ middle: 24 * HOUR_MS, lastThird: 26 * HOUR_MS, isEstimated: false });
  expect(nightAfter(table, 1).isEstimated).toBe(true);
});

test.each([
  ['2027-02-07T12:00Z', undefined],
  ['2027-02-07T19:00Z', '2027-02-08'],
  ['2027-03-08T12:00Z', '2027-03-08'],
  ['2027-03-08T19:00Z', undefined],
])('in London at %s the fast to show is that of %s', (now, date) => {
  const fast = currentFast(tableOf(PLACES.London), Date.parse(now), 0);
  expect(fast && new Date(fast.iftar.at).toISOString().slice(0, 10)).toBe(date);
});

test('the Hijri date follows Umm al-Qura and the adjustment, and ends with its table', () => {
  expect(hijriDate(day('2025-12-07'))).toEqual({ year: 1447, month: 6, day: 16 });
  expect(hijriDate(day('2025-12-07'), 1)).toEqual({ year: 1447, month: 6, day: 17 });
  expect(ramadanFrom(day('2026-03-20'))).toEqual({ first: day('2027-02-08'), last: day('2027-03-08') });
  expect(ramadanFrom(day('2027-02-20'), -1).first).toBe(day('2027-02-09'));
  expect([hijriDate(day('2077-11-17')), ramadanFrom(day('2077-11-01'))]).toEqual([undefined, undefined]);
});
