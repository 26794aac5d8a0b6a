import fc from 'fast-check';
import { holdsNextPage, newKhatm, standingOf, withPagesRead } from './khatm';

const byDate = (days) => newKhatm({ isRamadan: false, firstDay: 100, lastDay: 99 + days, pagesPerDay: null }, 100);

test('a portion stays the same while it is being read, and reading ahead lightens the next', () => {
  expect(standingOf(withPagesRead(byDate(30), 5, 100), 100).portion).toEqual({ first: 1, last: 21, pagesLeft: 16 });
  expect(standingOf(withPagesRead(byDate(30), 314, 100), 101).portion).toEqual({
    first: 315,
    last: 324,
    pagesLeft: 10,
  });
});

test('missed days are spread over the rest', () => {
  expect(standingOf(byDate(30), 110).portion).toEqual({ first: 1, last: 31, pagesLeft: 31 });
});

test('at a set pace, missed days move the finish', () => {
  const khatm = newKhatm({ isRamadan: false, firstDay: 100, lastDay: null, pagesPerDay: 4 }, 100);
  expect(standingOf(khatm, 100).finishDay).toBe(250);
  expect(standingOf(khatm, 103)).toMatchObject({ portion: { first: 1, last: 4 }, finishDay: 253 });
});

test.each([
  [99, 'waiting'],
  [129, 'under-way'],
  [130, 'overdue'],
])('on day %i a plan for days 100 to 129 is %s', (day, kind) => {
  expect(standingOf(byDate(30), day).kind).toBe(kind);
});

test.each([
  [10, 10, false],
  [11, 11, true],
  [10, 11, true],
  [12, 12, false],
])('with 10 pages read, pages %i to %i count: %s', (first, last, counts) => {
  expect(holdsNextPage(withPagesRead(byDate(30), 10, 100), first, last)).toBe(counts);
});

test('whichever days are missed, reading the last portion finishes the book with no page skipped', () => {
  const finishes = (reads) => {
    let khatm = byDate(reads.length + 1);
    [...reads, true].forEach((isRead, index) => {
      const { portion } = standingOf(khatm, 100 + index);
      if (!isRead || !portion) return;
      expect(portion.first).toBe(khatm.pagesRead + 1);
      khatm = withPagesRead(khatm, portion.last, 100 + index);
    });
    expect(khatm.pagesRead).toBe(604);
  };
  fc.assert(fc.property(fc.array(fc.boolean(), { maxLength: 400, size: 'max' }), finishes), { seed: 1, numRuns: 50 });
});
