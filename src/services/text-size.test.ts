import { scaledArabicSize } from './text-size';

test.each([
  { chosen: 28, fontScale: 0.85, drawn: 28 },
  { chosen: 28, fontScale: 1, drawn: 28 },
  { chosen: 28, fontScale: 2, drawn: 44 },
  { chosen: 80, fontScale: 2, drawn: 80 },
  { chosen: 28, fontScale: 3.5, drawn: 44 },
])('Arabic of $chosen dp is drawn at $drawn with the system’s text at $fontScale', ({ chosen, fontScale, drawn }) => {
  expect(scaledArabicSize(chosen, fontScale)).toBe(drawn);
});
