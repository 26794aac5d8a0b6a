import { itemsOf, quranIn } from '@/domain/collections/item';
import { ayahRef } from '@/domain/quran/ayah';
import { collectionItems } from '../pipeline/collections/items';
import { differences } from './devotions/differences';
import { EXPLAINED, KEY_ENTRIES_LEFT_OUT, NOT_IN_KEYS } from './devotions/explained';
import { pairs, readKey } from './devotions/pairs';

const items = collectionItems();
const { matched, unmatched, unusedEntries } = pairs(items);

test('letters and vowels agree with the keys, but for the listed differences', () => {
  const compared = matched.filter(({ item }) => item.arabic.some((part) => typeof part === 'string'));
  const results = compared.map(({ item, entry }) => ({
    slug: `${item.collection === 'names' ? 'name-' : ''}${item.slug}`,
    ...differences(item, entry.arabic),
  }));
  const found = new Set(results.flatMap(({ slug, found }) => found.map((difference) => `${slug}: ${difference}`)));
  const total = (field) => results.reduce((sum, result) => sum + result[field], 0);
  console.log(
    `${compared.length} items: ${total('letters')} letters and ${total('vowels')} vowel marks agree with the keys; ` +
      `${found.size} differences, ${results.filter(({ found }) => found.length === 0).length} items with none`,
  );
  const explained = Object.values(EXPLAINED).flat();
  expect([...found].sort()).toEqual(explained.map((line) => line.normalize('NFC')).sort());
});

test('each item has a key and each key an item, but for the listed ones', () => {
  console.log(`${matched.length} items have a key, ${unmatched.length} have none`);
  expect(unmatched.filter((item) => quranIn(item).length < item.arabic.length).map(({ id }) => id)).toEqual(
    NOT_IN_KEYS,
  );
  expect(unusedEntries).toEqual(Object.keys(KEY_ENTRIES_LEFT_OUT));
});

test('repeat counts agree', () => {
  const counted = matched.filter(({ entry }) => entry.repeat);
  const differing = counted.filter(({ item, entry }) => item.repeat !== entry.repeat);
  console.log(`${counted.length - differing.length} of ${counted.length} repeat counts agree`);
  // The hadith that the key cites gives no number. The three surahs are said once after a prayer, and three times
  // after Fajr and Maghrib, as their note says.
  expect(differing.map(({ item }) => item.slug)).toEqual([
    'al-ikhlas-after-prayer',
    'al-falaq-after-prayer',
    'an-nas-after-prayer',
  ]);
});

test('every book and hadith number that we cite is cited by the key', () => {
  const SPELLINGS = {
    Bukhari: /Bukh?ari/,
    'Abu Dawud': /Abu Da(wu|woo|u)d|all compilers of Sunan/,
    Tirmidhi: /Tirmid[hz]i/,
    Nasai: /Nasa'?i/,
    'Ibn as-Sunni': /Sunni/,
  };
  const citations = matched
    .filter(({ entry }) => entry.source)
    .flatMap(({ item, entry }) => item.sources.map((source) => ({ id: item.id, ...source, key: entry.source })));
  const unsupported = citations.filter(
    ({ book, number, key }) =>
      !(SPELLINGS[book] ?? new RegExp(book)).test(key) || (number && !new RegExp(`\\b${number}\\b`).test(key)),
  );
  console.log(`${citations.length - unsupported.length} of ${citations.length} citations are in the keys`);
  expect(unsupported).toEqual([]);

  const unchecked = [...unmatched, ...matched.filter(({ entry }) => !entry.source).map(({ item }) => item)];
  expect(unchecked.filter(({ sources }) => sources.some(({ number }) => number))).toEqual([]);
});

test('the Rabbanas span the words that the key gives', () => {
  const ours = itemsOf(items, 'rabbana').map((item) => {
    const [first, last] = [quranIn(item)[0], quranIn(item).at(-1)];
    const { surah, ayah: fromAyah } = ayahRef(first.ayah);
    return { surah, fromAyah, fromWord: first.fromWord, toAyah: ayahRef(last.ayah).ayah, toWord: last.toWord };
  });
  expect(readKey('rabbana')).toMatchObject(ours);
  console.log(`${ours.length} Rabbana ranges agree`);
});
