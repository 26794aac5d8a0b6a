import fc from 'fast-check';
import { toArabicDigits } from './digits';
import { newCounter, parseTarget, stageOf, tap } from './tasbeeh';

/** The counts at which a counter vibrates, over so many taps from zero. */
function vibrations(settings, taps) {
  const counter = { ...newCounter('a'), ...settings };
  return Array.from({ length: taps }, (_, count) => tap({ ...counter, count }))
    .filter(({ reachedTarget }) => reachedTarget)
    .map(({ count }) => count);
}

test('any target vibrates exactly once, however far the count goes past it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), (target) => {
      expect(vibrations({ target }, target * 3)).toEqual([target]);
    }),
    { seed: 5, numRuns: 30 },
  );
  expect(vibrations({ target: null }, 200)).toEqual([]);
});

test('the sequence vibrates at each change of phrase, round after round', () => {
  expect(vibrations({ phrase: 'sequence', target: 10 }, 200)).toEqual([33, 66, 100, 133, 166, 200]);
});

test.each([
  [0, 'tasbih', 0, 33],
  [32, 'tasbih', 32, 33],
  [33, 'tahmid', 0, 33],
  [66, 'takbir', 0, 34],
  [100, 'takbir', 34, 34],
  [101, 'tasbih', 1, 33],
])('after %i taps the sequence is at %s, %i of %i', (taps, phrase, count, target) => {
  expect(stageOf({ ...newCounter('a'), phrase: 'sequence', count: taps })).toEqual({ phrase, count, target });
});

test('every target is read in Western and in Arabic digits', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), (target) => {
      expect([parseTarget(` ${target} `), parseTarget(toArabicDigits(target))]).toEqual([target, target]);
    }),
    { seed: 5 },
  );
});

test.each([
  ['', null],
  ['1,000', 1000],
  ['١٬٠٠٠', 1000],
  ['۱،۰۰۰', 1000],
  ['0', undefined],
  ['10000', undefined],
  ['-3', undefined],
  ['3.5', undefined],
  ['0,033', undefined],
  ['1e2', undefined],
])('the typed target "%s" is %s', (text, target) => {
  expect(parseTarget(text)).toBe(target);
});
