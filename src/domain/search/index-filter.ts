import juzOpenings from '@content/search/juz-openings.json';
import { JUZ_NAMES } from '../quran/juz-names';
import { SURAHS, type Surah } from '../quran/surah';
import { bestNamed, nameFinder, nameWords, type NameFinder } from './name-matching';
import { OTHER_SURAH_NAMES, SURAH_OPENINGS } from './other-names';
import { typedPlace } from './typed-place';

const EVERY_JUZ = JUZ_NAMES.map((_, index) => index + 1);

const namesOf = ({ number, nameArabic, nameTranslit }: Surah): string[] => [
  nameArabic,
  nameTranslit,
  // Urdu, Persian and Turkish speak a final ة: Qiyamat, Kıyamet.
  ...(nameTranslit.endsWith('ah') ? [nameTranslit.replace(/h$/, 't')] : []),
  ...(OTHER_SURAH_NAMES[number] ?? []),
];

export const surahsNamed = nameFinder(SURAHS, namesOf);

export const juzNamed = nameFinder(EVERY_JUZ, (juz) => [JUZ_NAMES[juz - 1]!.translit, juzOpenings[juz - 1]!]);

function filter<Item>(items: readonly Item[], find: NameFinder<Item>, query: string): readonly Item[] {
  if (query.trim() === '') return items;
  const { labels, name, numbers } = typedPlace(query);
  if (name !== '') return bestNamed(find, name);
  if (numbers.length > 0) return numbers[0] === 0 ? [] : items.slice(numbers[0]! - 1, numbers[0]);
  // A label alone may be a name as well, or the start of one: Şura, No(or).
  const named = bestNamed(find, nameWords(query));
  return labels.includes('surah') || labels.includes('juz') ? [...new Set([...named, ...items])] : named;
}

const surahsKnownAs = nameFinder(SURAHS, (surah) => [...namesOf(surah), ...(SURAH_OPENINGS[surah.number] ?? [])]);

export const filterSurahs = (query: string): readonly Surah[] => filter(SURAHS, surahsKnownAs, query);

export const filterJuz = (query: string): readonly number[] => filter(EVERY_JUZ, juzNamed, query);
