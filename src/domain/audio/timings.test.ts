import { surahTimings } from './timings';

const timed = (...spans) => spans.map(([ayahId, startMs, endMs]) => ({ ayahId, startMs, endMs }));
const RANGE = { first: 8, last: 9 };

test('a surah’s timings are picked out and put in order', () => {
  expect(surahTimings(timed([9, 20, 30], [7, 0, 99], [8, 5, 20]), RANGE, 30)).toEqual(timed([8, 5, 20], [9, 20, 30]));
});

test.each([
  { fault: 'an ayah missing', records: timed([8, 5, 20]) },
  { fault: 'an ayah twice', records: timed([8, 5, 20], [8, 20, 30]) },
  { fault: 'an overlap', records: timed([8, 5, 20], [9, 19, 30]) },
  { fault: 'an ayah of no length', records: timed([8, 5, 20], [9, 20, 20]) },
  { fault: 'an end beyond the file', records: timed([8, 5, 20], [9, 20, 500]) },
])('timings with $fault are refused', ({ records }) => {
  expect(surahTimings(records, RANGE, 30)).toBeUndefined();
});
