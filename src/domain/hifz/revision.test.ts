import fc from 'fast-check';
import { PAGES_BY_JUZ } from './pages-by-juz';
import { dailyList, graded, GRADES, memorised, strengthOf } from './revision';

test('a forgotten page is due the next day, and any page within a month, even if the clock goes back', () => {
  const staysInReach = (history) => {
    let [revision, today] = [memorised(1, 1000), 1000];
    for (const [grade, gap] of history) {
      today += gap;
      revision = graded(revision, grade, today);
      expect(revision.dueDay - today).toBeGreaterThanOrEqual(1);
      expect(revision.dueDay - today).toBeLessThanOrEqual(grade === 'again' ? 1 : 30);
    }
  };
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...GRADES), fc.integer({ min: -2, max: 400 }))), staysInReach),
    { seed: 1 },
  );
});

test('a page grows strong with good revisions, and weak when it is left', () => {
  let revision = memorised(1, 0);
  expect(strengthOf(revision, 0)).toBe('new');
  for (let count = 0; count < 4; count++) revision = graded(revision, 'good', revision.dueDay);
  expect(strengthOf(revision, revision.dueDay)).toBe('strong');
  expect(strengthOf(revision, revision.dueDay + 365)).toBe('weak');
});

test('the cap counts what was revised today, and keeps the pages longest due', () => {
  const revisions = [memorised(1, 9), memorised(2, 10), memorised(3, 5), graded(memorised(4, 10), 'good', 10)];
  expect(dailyList(revisions, 10, 3)).toMatchObject({ due: [{ page: 1 }, { page: 3 }], doneCount: 1, waitingCount: 1 });
});

test('a strong page that is forgotten turns weak, and comes back next day ahead of a backlog', () => {
  const strong = { page: 9, dueDay: 100, revisedDay: 70, stability: 200, difficulty: 2 };
  const forgotten = graded(strong, 'again', 100);
  expect(strengthOf(forgotten, 100)).toBe('weak');
  expect(dailyList([memorised(1, 50), memorised(2, 50), forgotten], 101, 2).due).toMatchObject([
    { page: 1 },
    { page: 9 },
  ]);
});

test('the map holds each page once, in order', () => {
  expect(PAGES_BY_JUZ.flat()).toEqual(Array.from({ length: 604 }, (_, index) => index + 1));
});
