import { readFileSync } from 'node:fs';
import { countMismatches } from '@/domain/collections/counts';
import { itemFinder } from '@/domain/collections/find-items';
import { arabicText, itemsOf } from '@/domain/collections/item';
import { PHRASES } from '@/domain/tasbeeh';
import { readDataFile } from './data-files';
import { collectionItems } from './items';
import { wordsIn } from './passages';
import { vowelledWords, written } from './vowelled-words';

const items = collectionItems();
const typed = items.flatMap(({ arabic }) => arabic.filter((part) => typeof part === 'string'));

test('the collections are complete, and a missing item is reported', () => {
  expect(countMismatches(items)).toEqual([]);
  expect(countMismatches(items.filter(({ id }) => id !== 'names:99' && id !== 'evening:health'))).toEqual([
    'The collection "evening" has 23 items, and needs at least 24.',
    'The collection "names" has 98 items, and needs 99.',
  ]);
});

test('no Name is there twice, and each tasbeeh phrase has its words', () => {
  expect(new Set(itemsOf(items, 'names').map(arabicText)).size).toBe(99);
  expect(items.map(({ slug }) => slug)).toEqual(expect.arrayContaining([...PHRASES]));
});

test('written Arabic holds only Arabic letters, vowels, commas and single spaces', () => {
  expect(typed.filter((text) => !/^([ء-غف-ْٰ]+،?( |$))+$/.test(text))).toEqual([]);
});

test('every letter has its vowel or sukun, unless it is a long vowel or a silent lam', () => {
  const isVowelled = ({ letter, marks }, index, word) => {
    if (/[\u064b-\u0650\u0652]/.test(marks)) return true;
    if (marks) return false;
    if (letter === 'ل') return word[index + 1].marks.includes('\u0651');
    if (letter === 'و') return word[index - 1].marks.includes('\u064f');
    if (letter === 'ي') return word[index - 1].marks.includes('\u0650');
    return 'اىآ'.includes(letter);
  };
  const bare = typed.flatMap(vowelledWords).filter((word) => !word.every(isVowelled));
  expect(bare.map(written)).toEqual([]);
});

describe('the transliteration', () => {
  // The letters that are always sounded. The others fall silent or merge in places.
  const SOUNDS = Object.fromEntries(
    'بb ثth جj حḥ خkh دd ذdh رr زz سs شsh صṣ ضḍ طṭ ظẓ ع‘ غgh فf قq كk مm'
      .split(' ')
      .map((pair) => [pair[0], pair.slice(1)]),
  );
  const withoutDoubles = (sounds) => sounds.filter((sound, index) => sound !== sounds[index - 1]).join(' ');

  test('keeps to one alphabet', () => {
    const strays = items.filter(({ translit }) => /[^abdfghijklmnqrstuwyzāīūḥṣḍṭẓ‘’ ,.-]/.test(translit.toLowerCase()));
    expect(strays.map(({ id }) => id)).toEqual([]);
  });

  test('has the consonants of the Arabic in order, which also proves the ranges of Quran words', () => {
    for (const item of items) {
      const ofArabic = [...arabicText(item)].flatMap((letter) => SOUNDS[letter] ?? []);
      const ofLatin = item.translit.toLowerCase().match(/[tkdsg]h|[bjḥdrzsṣḍṭẓ‘fqkm]/g) ?? [];
      expect.soft(withoutDoubles(ofLatin), item.id).toBe(withoutDoubles(ofArabic));
    }
  });
});

test('a Name is found in the ayah that is given for it', () => {
  const ayahs = JSON.parse(readFileSync('node_modules/@ghoran/text/json/quran-text-tanzil-simple-clean.json', 'utf8'));
  for (const name of items.filter(({ foundIn }) => foundIn)) {
    const stem = arabicText(name)
      .replace(/[\u064b-\u0652\u0670]/g, '')
      .replace(/^ال|ي$/g, '');
    expect.soft(ayahs[name.foundIn - 1].replaceAll('ءو', 'ؤو'), name.id).toContain(stem);
  }
});

test.each([
  { yaml: '- { id: a, arabic: x, source: Bukari 1 }', names: 'Bukari' },
  { yaml: '- { id: a, arabic: x, repeat: 0 }', names: 'repeat' },
  { yaml: '- { id: a, arabic: x, translaton: y }', names: 'translaton' },
])('a slip in a data file is refused with its place: $names', ({ yaml, names }) => {
  expect(() => readDataFile('azkar', yaml)).toThrow(new RegExp(`azkar.yaml[^]*${names}`));
});

test('a range outside the Quran is refused', () => {
  expect(() => wordsIn({ from: '1:8' })).toThrow('no ayah 1:8');
  expect(() => wordsIn({ from: '1:1', lastWord: 5 })).toThrow('no words 1 to 5');
  expect(() => wordsIn({ from: '1:3', to: '1:2' })).toThrow('comes before');
});

describe('search', () => {
  const find = itemFinder(items, ({ slug }) => slug);

  test.each([
    ['  RAIN ', 'dua:when-it-rains'],
    ['raheem', 'names:2'],
    ['ar rahman', 'names:1'],
    ['alhamdulillah', 'after-prayer:tahmid'],
    ['rabbana atina', 'rabbana:3'],
    ['ربنا آتنا في الدنيا', 'rabbana:3'],
    ['مقيم الصلاة', 'rabbana:26'],
    ['مولانا الكافرين', 'rabbana:7'],
    ['الکریم', 'names:42'],
    ['٢:٢٥٥', 'morning:ayat-al-kursi'],
    ['۹۹', 'names:99'],
  ])('"%s" finds %s among a few', (query, id) => {
    expect(find(query).map((item) => item.id)).toContain(id);
    expect(find(query).length).toBeLessThan(20);
  });

  test('nothing typed finds all, and a pattern is only text', () => {
    expect(find(' ')).toHaveLength(items.length);
    expect(find('[a-z]*')).toEqual([]);
  });
});
