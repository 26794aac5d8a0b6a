import { parseAyahKey } from '../quran/ayah';
import { JUZ_COUNT, quarterRange } from '../quran/divisions';
import { goToAyah, goToPage, type GoTo } from '../quran/go-to';
import { SURAHS, type Surah } from '../quran/surah';
import { juzNamed, surahsNamed } from './index-filter';
import { bestNamed, nameFinder, SURE_LENGTH, type NameFinder } from './name-matching';
import { NAMED_AYAHS } from './other-names';
import { typedPlace, type TypedPlace } from './typed-place';

/** A place that a query names, or the reason why it names none. */
export type Place =
  | GoTo
  | Readonly<{ kind: 'surah'; surah: Surah }>
  | Readonly<{ kind: 'juz'; juz: number }>
  | Readonly<{ kind: 'no-such-juz' }>;

const MOST_NAMED = 3;
const HIZB_COUNT = 60;

const ayahsNamed = nameFinder(NAMED_AYAHS, ({ names }) => names);

const toJuz = (juz: number): Place => (juz >= 1 && juz <= JUZ_COUNT ? { kind: 'juz', juz } : { kind: 'no-such-juz' });

function toSurah(number: number): Place {
  const surah = SURAHS[number - 1];
  return surah ? { kind: 'surah', surah } : { kind: 'no-such-surah' };
}

export const exists = ({ kind }: Place): boolean => !kind.startsWith('no');

/** Those that exist or, if none does, what is wrong with the first. */
function existing(places: readonly Place[]): Place[] {
  return places.some(exists) ? places.filter(exists) : places.slice(0, 1);
}

function surest<Item>(find: NameFinder<Item>, name: string): Item[] {
  return find(name, ['same', 'alike']).find((group) => group.length > 0) ?? bestNamed(find, name);
}

function byNumber({ labels, numbers: [first, second] }: TypedPlace): Place[] {
  if (first === undefined) return [];
  if (labels.includes('juz')) return [toJuz(first)];
  if (labels.includes('hizb'))
    return first >= 1 && first <= HIZB_COUNT ? [{ kind: 'ayah', ayah: quarterRange(first * 4 - 3).first }] : [];
  if (labels.includes('page')) return [goToPage(first)];
  const isAyahFirst = labels.includes('ayah') && labels.indexOf('ayah') < labels.indexOf('surah');
  if (second !== undefined) return [isAyahFirst ? goToAyah(second, first) : goToAyah(first, second)];
  if (labels.includes('surah')) return [toSurah(first)];
  return labels.includes('ayah') ? [{ kind: 'not-understood' }] : [goToPage(first), toSurah(first), toJuz(first)];
}

function byName({ labels, name, numbers }: TypedPlace): Place[] {
  if (labels.includes('juz')) return surest(juzNamed, name).map(toJuz);
  if (numbers.length > 0) {
    // "Al-Baqarah 2:255" repeats the surah's number, and "Al-Baqarah 255-257" is a range.
    return surest(surahsNamed, name).map(({ number }) =>
      goToAyah(number, numbers[0] === number ? (numbers[1] ?? number) : numbers[0]!),
    );
  }
  const ayahs = ayahsNamed(name.replace(/^aa?y[ae]t[ue]?l?|^اي[هت]/, ''), ['same', 'alike'])
    .flat()
    .map(({ key }): Place => ({ kind: 'ayah', ayah: parseAyahKey(key)! }));
  if (labels.includes('ayah') && ayahs.length > 0) return ayahs;
  // Without the word "surah" the query is as likely a word of the text, so no guesses are made.
  const surahs = labels.includes('surah')
    ? surest(surahsNamed, name)
    : (surahsNamed(name, name.length < SURE_LENGTH ? ['same'] : ['same', 'alike', 'begun']).find(
        (group) => group.length > 0,
      ) ?? []);
  return [...surahs.map(({ number }) => toSurah(number)), ...ayahs];
}

/** What `2:255`, `baqarah 255`, `yaseen`, `juz 30`, `page 50` or `ayat al-kursi` refers to. */
export function placesFor(query: string): Place[] {
  const typed = typedPlace(query);
  return existing(typed.name === '' || typed.labels.includes('page') ? byNumber(typed) : byName(typed)).slice(
    0,
    MOST_NAMED,
  );
}
