import { readdirSync } from 'node:fs';
import { describePoint } from '@/domain/prayer/cities';
import { DAY_MS, MINUTE_MS } from '@/domain/prayer/day';
import { hijriDate } from '@/domain/prayer/hijri';
import { TIME_NAMES } from '@/domain/prayer/prayers';
import { DEFAULT_PRAYER_SETTINGS } from '@/domain/prayer/settings';
import { timetable } from '@/domain/prayer/timetable';
import { turnBetween } from '@/domain/qibla/heading';
import { earthField, qiblaFrom } from '@/domain/qibla/qibla';
import { cityList } from '../pipeline/cities/step';
import { readReference, referencePath } from './reference-data';

const read = (name) => readReference(`reference/prayer/${name}`);
const tables = readdirSync(referencePath('reference/prayer')).filter((name) => read(name).days);
const cities = cityList();

test('there are timetables to compare with', () => expect(tables.length).toBeGreaterThan(0));

test.each(tables)('the default method matches %s, dates included', (name) => {
  const { lat: latitude, lng: longitude, timeZone, asr, days } = read(name);
  const place = { latitude, longitude, timeZone, ...describePoint(cities, { latitude, longitude }) };
  const ours = timetable(place, { ...DEFAULT_PRAYER_SETTINGS, asr });
  const minutesLate = (time) =>
    days.map((row) => {
      const clock = new Date(ours.on(Date.parse(row.date) / DAY_MS).times[time]).toLocaleString('sv', { timeZone });
      return (Date.parse(`${clock}Z`) - Date.parse(`${row.date}T${row[time]}Z`)) / MINUTE_MS;
    });
  const spans = TIME_NAMES.map(
    (time) => `${time} ${Math.min(...minutesLate(time))}..${Math.max(...minutesLate(time))}`,
  );
  console.log(`${name}, ${days.length} days, minutes late: ${spans.join(', ')}`);

  const worst = Math.max(...TIME_NAMES.flatMap(minutesLate).map(Math.abs));
  expect(worst).toBeLessThanOrEqual(name.startsWith('london-unified') ? 11 : 2);
  expect(Math.min(...minutesLate('maghrib'))).toBeGreaterThanOrEqual(-1);
});

test('the Qibla matches published and computed bearings', () => {
  const errors = read('qibla.json').points.map(({ lat, lng, bearing, distanceKm, tolerance }) => {
    const ours = qiblaFrom({ latitude: lat, longitude: lng });
    const error = Math.abs(turnBetween(ours.bearing, bearing));
    expect(error).toBeLessThanOrEqual(tolerance);
    if (distanceKm) expect(ours.distanceKm).toBeCloseTo(distanceKm, 0);
    return error;
  });
  console.log(`Qibla, ${errors.length} places: at most ${Math.max(...errors).toFixed(3)}° off`);
});

test('the declination matches NOAA’s test values', () => {
  const errors = read('wmm2025.json').points.map(({ decimalYear, altitudeKm, lat, lng, declination }) => {
    const instant = Date.UTC(Math.floor(decimalYear)) + (decimalYear % 1) * 365 * DAY_MS;
    const ours = earthField({ latitude: lat, longitude: lng }, instant, altitudeKm);
    return Math.abs(turnBetween(ours.declination, declination));
  });
  console.log(`Declination, ${errors.length} points: at most ${Math.max(...errors).toFixed(3)}° off`);
  expect(Math.max(...errors)).toBeLessThan(0.02);
});

test('every Hijri month starts on Umm al-Qura’s day', () => {
  const { months } = read('ummalqura-month-starts.json');
  for (const { year, month, start } of months) {
    expect(hijriDate(Date.parse(start) / DAY_MS)).toEqual({ year, month, day: 1 });
  }
  console.log(`Hijri: all ${months.length} month starts match`);
});
