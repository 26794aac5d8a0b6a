import fc from 'fast-check';
import { ayahKey, parseAyahKey } from '../quran/ayah';
import { placeAfter, placeOfNeighbour, startOf } from './drill';

function drillOf(range: string, manner = {}) {
  const [first, last] = range.split('-').map(parseAyahKey);
  return { first, last, repeats: 1, rounds: 1, pauseFactor: 0, buildsUp: false, ...manner };
}

function played(drill, most = Infinity) {
  const steps = [];
  for (let place = startOf(drill); place && steps.length < most; place = placeAfter(place)) steps.push(place.step);
  return steps;
}

const named = ({ ayah, part }) => ({ basmala: 'B', echo: '…', ayah: ayahKey(ayah) })[part];

test.each([
  ['67:1-67:1', { repeats: 3 }, 'B 67:1 67:1 67:1'],
  ['67:1-67:1', { rounds: 3 }, 'B 67:1 67:1 67:1'],
  ['67:1-67:2', { repeats: 2, rounds: 2 }, 'B 67:1 67:1 67:2 67:2 B 67:1 67:1 67:2 67:2'],
  ['67:2-67:3', { pauseFactor: 1 }, '67:2 … 67:3 …'],
  ['1:1-1:2', { rounds: 2 }, '1:1 1:2 1:1 1:2'],
  ['8:75-9:1', {}, '8:75 9:1'],
  ['113:5-114:1', { repeats: 2 }, '113:5 113:5 B 114:1 114:1'],
  ['67:1-67:3', { buildsUp: true }, 'B 67:1 67:1 67:2 67:1 67:2 67:3'],
  ['113:5-114:1', { buildsUp: true, repeats: 2 }, '113:5 113:5 113:5 B 114:1 113:5 B 114:1'],
  ['67:2-67:3', { rounds: null }, '67:2 67:3 67:2 67:3 67:2 67:3 67:2 67:3 67:2 67:3 67:2 67:3'],
])('%s with %o plays %s', (range, manner, sequence) => {
  expect(played(drillOf(range, manner), 12).map(named).join(' ')).toBe(sequence);
});

test('any drill stays in its range, and plays as many ayahs as arithmetic says', () => {
  const few = fc.integer({ min: 1, max: 4 });
  const counted = (first, length, repeats, rounds, buildsUp) => {
    const steps = played({ first, last: first + length - 1, repeats, rounds, buildsUp, pauseFactor: 1 });
    const perRepeat = buildsUp ? (length * (length + 1)) / 2 : length;
    expect(steps.every(({ ayah }) => ayah >= first && ayah < first + length)).toBe(true);
    expect(steps.filter(({ part }) => part === 'ayah')).toHaveLength(perRepeat * repeats * rounds);
  };
  fc.assert(fc.property(fc.integer({ min: 6100, max: 6233 }), few, few, few, fc.boolean(), counted), { seed: 1 });
});

test('next and previous skip an ayah’s repeats, cross rounds, and stop at both ends', () => {
  const start = startOf(drillOf('67:2-67:3', { repeats: 3, rounds: 2 }));
  const second = placeOfNeighbour(placeAfter(start), 1);
  const third = placeOfNeighbour(second, 1);
  expect([named(second.step), second.repeat, named(third.step), third.round]).toEqual(['67:3', 1, '67:2', 2]);
  expect(placeOfNeighbour(third, -1)).toEqual(second);
  expect(placeOfNeighbour(start, -1)).toBeUndefined();
  expect(placeOfNeighbour(placeOfNeighbour(third, 1), 1)).toBeUndefined();
});
