import fc from 'fast-check';
import { parseWholeNumber, toArabicDigits } from './digits';

test.each(['arab', 'arabext', 'deva', 'beng', 'fullwide', 'latn'])('a number in %s digits is read back', (system) => {
  const format = new Intl.NumberFormat(`en-u-nu-${system}`, { useGrouping: false });
  const padding = fc.constantFrom('', ' ', '\u00a0', '\u200f', '\t');
  fc.assert(
    fc.property(fc.nat(), padding, (value, pad) => parseWholeNumber(pad + format.format(value) + pad) === value),
    { seed: 1 },
  );
});

test.each(['', ' ', '-1', '1.5', '1,5', '1e3', '0x10', '1 2', 'two'])('"%s" is no whole number', (text) => {
  expect(parseWholeNumber(text)).toBeUndefined();
});

test('Arabic digits keep their order', () => {
  expect(toArabicDigits(286)).toBe('٢٨٦');
});
