import { foldArabic, hasArabicLetters } from './arabic-letters';
import { editDistance } from './edit-distance';
import { prepared } from './prepared';

/** A name three ways, each blurrier than the last. */
type Keys = Readonly<{ spelling: string; sound: string; consonants: string }>;

/** Shorter words sound like some name by chance, and are more likely the start of one. */
export const SURE_LENGTH = 5;

const SUN_LETTER = 'sh|sy|ch|th|ts|dh|dz|[tdrzsn]';
const ARTICLE = new RegExp(`^(?:[aeu]l ?|l |[aeu](?:${SUN_LETTER}) |[aeu](${SUN_LETTER})(?=\\1)|ال ?)`);

const single = (text: string): string => text.replace(/(.)\1+/g, '$1');

/** Lower-case words a space apart, without accents, marks or apostrophes. */
export function nameWords(text: string): string {
  if (hasArabicLetters(text)) return foldArabic(text);
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'`´‘’ʻʼʾʿ]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function arabicKeys(letters: string): Keys {
  const sound = letters.replace(/[اء]/g, '').replace(/ت$/, 'ه');
  return { spelling: letters, sound, consonants: sound.replace(/[وي]/g, '') };
}

/** English, South Asian, Indonesian, Turkish and French habits of writing the same Arabic sounds. */
function latinKeys(letters: string): Keys {
  const spelling = single(
    letters
      .replace(/s[hy]|s?ch/g, 's')
      .replace(/([tdg])h/g, '$1')
      .replace(/ee|y/g, 'i')
      .replace(/oo|ou|[wv]/g, 'u')
      .replace(/q/g, 'k'),
  ).replace(/([ae])h$/, '$1');
  const sound = single(
    spelling
      .replace(/kh/g, 'h')
      .replace(/dj|c/g, 'j')
      .replace(/t/g, 's')
      .replace(/z/g, 'd')
      .replace(/[eiou]/g, 'a'),
  ).replace(/(.)ah?$/, '$1');
  return { spelling, sound, consonants: single(sound.replace(/a/g, '')) };
}

/** With and without the article. */
function keysOf(words: string): Keys[] {
  const forms = new Set([words, words.replace(ARTICLE, '')].map((form) => form.replace(/ /g, '')));
  return [...forms].filter(Boolean).map(hasArabicLetters(words) ? arabicKeys : latinKeys);
}

/** From the surest to the least sure. */
const LIKENESSES = {
  same: (typed: Keys, name: Keys) => typed.spelling === name.spelling,
  alike: (typed: Keys, name: Keys) => typed.spelling.length > 2 && typed.sound === name.sound,
  begun: (typed: Keys, name: Keys) => name.spelling.startsWith(typed.spelling),
  unvowelled: (typed: Keys, name: Keys) => typed.consonants.length > 2 && typed.consonants === name.consonants,
  begunAlike: (typed: Keys, name: Keys) => typed.sound.length > 3 && name.sound.startsWith(typed.sound),
  within: (typed: Keys, name: Keys) => typed.spelling.length > 2 && name.spelling.includes(typed.spelling),
  mistyped: (typed: Keys, name: Keys) =>
    typed.spelling.length > 3 &&
    Math.abs(typed.spelling.length - name.spelling.length) < 3 &&
    editDistance(typed.spelling, name.spelling) <= (typed.spelling.length > 7 ? 2 : 1),
};

export type Likeness = keyof typeof LIKENESSES;

/** Gives, for typed words, the items of each of the likenesses asked for that have no surer one. */
export type NameFinder<Item> = (words: string, likenesses: readonly Likeness[]) => Item[][];

export function nameFinder<Item>(items: readonly Item[], namesOf: (item: Item) => readonly string[]): NameFinder<Item> {
  const table = prepared(() => {
    const keyed = items.map((item) => ({ item, keys: namesOf(item).map(nameWords).flatMap(keysOf) }));
    return { keyed, longest: Math.max(...keyed.flatMap(({ keys }) => keys.map(({ spelling }) => spelling.length))) };
  });
  return (words, likenesses) => {
    const { keyed, longest } = table();
    const forms = words.length > 2 * longest ? [] : keysOf(words);
    const groups = likenesses.map((): { item: Item; distance: number }[] => []);
    for (const { item, keys } of keyed) {
      const rank = likenesses.findIndex((likeness) =>
        forms.some((typed) => keys.some((name) => LIKENESSES[likeness](typed, name))),
      );
      if (rank < 0) continue;
      // Names that are only begun keep the order of the mushaf.
      const distances =
        likenesses[rank] === 'begun'
          ? [0]
          : forms.flatMap((typed) => keys.map((name) => editDistance(typed.spelling, name.spelling)));
      groups[rank]!.push({ item, distance: Math.min(...distances) });
    }
    return groups.map((group) => group.sort((one, other) => one.distance - other.distance).map(({ item }) => item));
  };
}

/** The likely items, surest first or, if there is none, the best guesses. */
export function bestNamed<Item>(find: NameFinder<Item>, words: string): Item[] {
  const [same = [], begun = [], alike = []] = find(words, ['same', 'begun', 'alike']);
  const likely =
    same.length > 0 ? [...same, ...begun] : words.length < SURE_LENGTH ? [...begun, ...alike] : [...alike, ...begun];
  if (likely.length > 0) return likely;
  return find(words, ['unvowelled', 'begunAlike', 'within', 'mistyped']).flat();
}
