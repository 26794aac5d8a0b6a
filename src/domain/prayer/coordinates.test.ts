import fc from 'fast-check';
import { is } from 'valibot';
import { toArabicDigits } from '../digits';
import { parseCoordinate, readPoint, shareOutPair, splitPair } from './coordinates';
import { placeSchema } from './place';
import { DEFAULT_PRAYER_SETTINGS, prayerSettingsSchema } from './settings';

test.each([
  [' 51.5074 ', 51.5074],
  ['51,5074', 51.5074],
  ['−33.92', -33.92],
  ['51.5° N', 51.5],
  ['s 33.5', -33.5],
  ['٥١٫٥', 51.5],
  ['۵۱.۵', 51.5],
  ['51°30′36″N', 51.51],
  ['0', 0],
  ['-90', -90],
  ['90.01', 'out-of-range'],
  ['', 'empty'],
  ['NaN', 'unreadable'],
  ['1e1', 'unreadable'],
  ['-33° S', 'unreadable'],
  ['51°61′', 'unreadable'],
  ['1'.repeat(10_000), 'unreadable'],
  ['0.12 W', 'wrong-axis'],
])('the latitude %#, once typed, reads as it should', (text, expected) => {
  expect(parseCoordinate(text, 'latitude')).toEqual(
    typeof expected === 'number' ? expect.closeTo(expected, 8) : expected,
  );
});

test.each([
  '51.5074, -0.1278',
  '51.5074,-0.1278',
  '(51.5074 −0.1278)',
  '51,5074, -0,1278',
  '51,5074; -0,1278',
  '51,5074 -0,1278',
  '51.5074° N, 0.1278° W',
  '51.5074° N 0.1278° W',
  '0.1278 W 51.5074 N',
  '٥١٫٥٠٧٤، -٠٫١٢٧٨',
])('%s is London', (text) => {
  expect(readPoint(splitPair(text)).point).toEqual({ latitude: 51.5074, longitude: -0.1278 });
});

test.each(['51,5074', '51,5,12', 'London'])('%s is no pair', (text) => expect(splitPair(text)).toBeUndefined());

test.each([
  { latitude: '31, 52', longitude: '74, 35', point: [31.52, 74.35] },
  { latitude: '31.52', longitude: '74 .35', point: [31.52, 74.35] },
  { latitude: '31. 52', longitude: '74 ,35', point: [31.52, 74.35] },
  { latitude: '31, 52', longitude: ' ', point: undefined },
  { latitude: '51.48, 0', longitude: '', point: [51.48, 0] },
  { latitude: '51.5', longitude: '31.52, 74.35', point: [31.52, 74.35] },
  { latitude: '31 N 74 E', longitude: '-0.1', point: [31, 74] },
  { latitude: '31 52', longitude: '74 35', point: undefined },
  { latitude: '31 .52', longitude: '', point: undefined },
])('the fields $latitude and $longitude give $point', ({ point, ...texts }) => {
  expect(readPoint(shareOutPair(texts)).point).toEqual(point && { latitude: point[0], longitude: point[1] });
});

test('any point reads back, whatever its digits, decimal mark and minus', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
  const property = fc.property(
    degrees(90),
    degrees(180),
    fc.constantFrom('.', ',', '٫'),
    fc.constantFrom('-', '−'),
    fc.boolean(),
    (latitude, longitude, mark, minus, isArabic) => {
      const text = [latitude, longitude]
        .map((value) => value.toFixed(4).replace('.', mark).replace('-', minus))
        .join(', ');
      expect(readPoint(splitPair(isArabic ? toArabicDigits(text) : text)).point).toEqual({ latitude, longitude });
    },
  );
  fc.assert(property, { seed: 3 });
});

test('stored or imported values out of range are refused', () => {
  const place = { latitude: 0, longitude: 0, name: '', country: '', timeZone: 'UTC' };
  expect(is(placeSchema, place)).toBe(true);
  for (const fault of [{ latitude: 91 }, { latitude: NaN }, { longitude: -181 }, { timeZone: 'Mars/Olympus' }]) {
    expect(is(placeSchema, { ...place, ...fault })).toBe(false);
  }
  for (const isha of ['5', 31])
    expect(is(prayerSettingsSchema, { ...DEFAULT_PRAYER_SETTINGS, offsets: { isha } })).toBe(false);
});
