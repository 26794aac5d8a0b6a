import fc from 'fast-check';
import { ayahKey, parseAyahKey, toAyahId } from './ayah';
import { hasSajdah, hizbMarkIn, juzRange } from './divisions';
import { parseGoTo } from './go-to';
import { pageOf, pageRange, surahsOnPage } from './pages';
import { SURAHS } from './surah';

test.each([
  { juz: 2, start: '2:142', page: 22 },
  { juz: 4, start: '3:93', page: 62 },
  { juz: 11, start: '9:93', page: 201 },
  { juz: 30, start: '78:1', page: 582 },
])('juz $juz starts at $start on page $page', ({ juz, start, page }) => {
  expect([ayahKey(juzRange(juz).first), pageOf(juzRange(juz).first)]).toEqual([start, page]);
});

test('pages know their surahs, hizb marks and sajdahs', () => {
  expect(surahsOnPage(604)).toEqual([112, 113, 114]);
  expect([4, 5, 582].map((page) => hizbMarkIn(pageRange(page)))).toEqual([
    undefined,
    { hizb: 1, quartersIn: 1 },
    { hizb: 59, quartersIn: 0 },
  ]);
  expect([175, 176].map((page) => hasSajdah(pageRange(page)))).toEqual([false, true]);
  expect(SURAHS.filter(({ revelation }) => revelation === 'medinan')).toHaveLength(28);
});

test('any ayah is found again, whatever digits, separator and spaces it is typed with', () => {
  const digits = fc.constantFrom('latn', 'arab', 'arabext');
  const separator = fc.constantFrom(':', ' : ', '.', ',', '،', '/', '-', ' ', '：', '٫');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 6236 }), digits, separator, (id, system, between) => {
      const parts = ayahKey(id)
        .split(':')
        .map((part) => Number(part).toLocaleString(`en-u-nu-${system}`));
      expect(parseGoTo(` ${parts.join(between)}\u200f `)).toEqual({ kind: 'ayah', ayah: id });
      expect(parseAyahKey(ayahKey(id))).toBe(id);
    }),
    { seed: 2 },
  );
});

test.each([
  ['۶۰۴', { kind: 'page', page: 604 }],
  ['٢٥٠', { kind: 'page', page: 250 }],
  ['2:255', { kind: 'ayah', ayah: 262 }],
  ['0', { kind: 'no-such-page' }],
  ['605', { kind: 'no-such-page' }],
  ['115:1', { kind: 'no-such-surah' }],
  ['2:287', { kind: 'no-such-ayah' }],
  ['2:0', { kind: 'no-such-ayah' }],
  ...['', '-3', '1e2', 'abc', '2:255:1'].map((text) => [text, { kind: 'not-understood' }]),
])('"%s" is %j', (text, expected) => {
  expect(parseGoTo(text)).toMatchObject(expected);
});

test('no ayah has a fractional number', () => {
  expect([toAyahId(2, 1.5), toAyahId(1.5, 1), toAyahId(2, NaN)]).toEqual([undefined, undefined, undefined]);
});
