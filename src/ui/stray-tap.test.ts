import { isStrayTap } from './stray-tap';

const HERE = { pageX: 100, pageY: 200 };
let now = 0;

test.each([
  { second: 'on what took the place of the first', control: 'b', afterMs: 200, tap: HERE, isStray: true },
  { second: 'on the same control', control: 'a', afterMs: 50, tap: HERE, isStray: false },
  { second: 'after a look', control: 'b', afterMs: 600, tap: HERE, isStray: false },
  { second: 'on a neighbour', control: 'b', afterMs: 200, tap: { ...HERE, pageX: 148 }, isStray: false },
  { second: 'by a key', control: 'b', afterMs: 200, tap: undefined, isStray: false },
  {
    second: 'of a double click',
    control: 'b',
    afterMs: 200,
    tap: { ...HERE, pointerType: 'mouse', detail: 2 },
    isStray: true,
  },
  {
    second: 'that is a click of its own',
    control: 'b',
    afterMs: 200,
    tap: { ...HERE, pointerType: 'mouse', detail: 1 },
    isStray: false,
  },
])('a second tap $second is stray: $isStray', ({ control, afterMs, tap, isStray }) => {
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  now += 10_000;
  expect(isStrayTap('a', HERE)).toBe(false);
  now += afterMs;
  expect(isStrayTap(control, tap)).toBe(isStray);
});
