import { prepared, prepareNext } from './prepared';

test('each table is made once, by its first use or by its turn', () => {
  const made = [];
  const [first, second] = ['first', 'second', 'third'].map((name) => prepared(() => made.push(name) && name));
  expect(second()).toBe('second');
  expect([prepareNext(), prepareNext(), prepareNext()]).toEqual([true, false, false]);
  expect([first(), second()]).toEqual(['first', 'second']);
  expect(made).toEqual(['second', 'first', 'third']);
});
