import { azkarDueAt } from './azkar-time';
import { nextUnfinished, saidIn } from './sitting';

/** On the device's own clock. */
const at = (day, time) => new Date(`2027-03-${day}T${time}`).getTime();

test.each([
  { id: 'morning', last: at(10, '05:30'), now: at(10, '23:59'), kept: true },
  { id: 'morning', last: at(10, '11:00'), now: at(11, '02:30'), kept: false },
  { id: 'evening', last: at(10, '23:55'), now: at(11, '00:10'), kept: true },
  { id: 'evening', last: at(11, '00:10'), now: at(11, '16:00'), kept: false },
  { id: 'evening', last: at(10, '17:00'), now: at(11, '04:00'), kept: false },
  { id: 'after-prayer', last: at(10, '18:05'), now: at(10, '18:30'), kept: true },
  { id: 'after-prayer', last: at(10, '18:05'), now: at(10, '19:10'), kept: false },
])('case %#: the $id counts are kept: $kept', ({ id, last, now, kept }) => {
  expect(saidIn(id, { updatedAt: last, said: { a: 2 } }, now)).toEqual(kept ? { a: 2 } : {});
});

test('moving on passes what is done, and comes back for what was skipped', () => {
  const items = ['a', 'b', 'c', 'd'].map((id) => ({ id, repeat: 3 }));
  expect(nextUnfinished(items, { b: 3, c: 3 }, 1)).toBe(3);
  expect(nextUnfinished(items, { a: 2, b: 3, c: 3, d: 3 }, 3)).toBe(0);
  expect(nextUnfinished(items, { a: 3, b: 3, c: 3, d: 3 }, 3)).toBe(-1);
});

test.each([
  ['04:30', undefined, 'morning'],
  ['06:00', 'morning', 'morning'],
  ['13:00', undefined, undefined],
  ['14:30', 'evening', undefined],
  ['19:30', undefined, 'evening'],
  ['23:00', undefined, undefined],
])('at %s, winter prayer times give %s and the clock alone %s', (time, byPrayers, byClock) => {
  const times = { fajr: at(10, '06:00'), dhuhr: at(10, '12:05'), asr: at(10, '13:50'), isha: at(10, '18:00') };
  expect([azkarDueAt(at(10, time), times), azkarDueAt(at(10, time))]).toEqual([byPrayers, byClock]);
});
