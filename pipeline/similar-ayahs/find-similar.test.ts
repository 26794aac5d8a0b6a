import fc from 'fast-check';
import { differingWords, unsharedWords } from '@/domain/hifz/word-diff';
import { parseAyahKey } from '@/domain/quran/ayah';
import { quranSource } from '../quran/source';
import { findSimilar } from './find-similar';

const ayahs = quranSource().map(({ words }) => words);
const similar = findSimilar(ayahs);
const at = (key) => parseAyahKey(key) - 1;

test.each([
  ['2:48', '2:123'],
  ['2:58', '7:161'],
  ['2:173', '16:115'],
  ['2:62', '5:69'],
  ['2:1', '3:1'],
])('%s and %s offer each other', (one, other) => {
  expect(similar[at(one)]).toContain(at(other));
  expect(similar[at(other)]).toContain(at(one));
});

test('the refrain of Ar-Rahman offers its 30 repeats, and Ayat al-Kursi nothing', () => {
  expect(similar[at('55:13')]).toHaveLength(30);
  expect(similar[at('2:255')]).toEqual([]);
});

test('2:5 and 31:5 have the same words, and 57:1 and 59:1 differ only in what 59:1 adds', () => {
  expect(differingWords(ayahs[at('2:5')], ayahs[at('31:5')]).flat()).not.toContain(true);
  const numbers = (differs) => differs.flatMap((isDifferent, index) => (isDifferent ? index + 1 : []));
  expect(differingWords(ayahs[at('57:1')], ayahs[at('59:1')]).map(numbers)).toEqual([[6], [6, 7, 8]]);
});

test('the unmarked words of any two lists are the same, in the same order', () => {
  const list = fc.array(fc.constantFrom('a', 'b', 'c'));
  const sharesUnmarked = (one, other) => {
    const [first, second] = unsharedWords(one, other);
    expect(one.filter((_, index) => !first[index])).toEqual(other.filter((_, index) => !second[index]));
  };
  fc.assert(fc.property(list, list, sharesUnmarked), { seed: 1 });
});
