import { parseSurahList } from './surah-list';

const numbers = (text) => parseSurahList(text)?.map(({ number }) => number);

test.each(['1,112-114', ' 1, 112 - 114 ', '114 1 112–113 1', '١،١١٢-١١٤'])(
  '"%s" is surahs 1 and 112 to 114',
  (text) => {
    expect(numbers(text)).toEqual([1, 112, 113, 114]);
  },
);

test('no list is every surah', () => expect(numbers('')).toHaveLength(114));

test.each(['0', '115', '5-2', '1-', '-3', 'fatihah', '2:255', '1.5'])('"%s" is refused', (text) => {
  expect(numbers(text)).toBeUndefined();
});
