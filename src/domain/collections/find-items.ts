import { parseWholeNumber, toWesternDigits } from '../digits';
import { ayahKey } from '../quran/ayah';
import { arabicText, quranIn, type CollectionItem } from './item';

/**
 * Text as it is compared: without vowel marks, accents or punctuation. Alif and hamza go too, since that is where the
 * mushaf's spelling differs from the everyday one, and the letters of an Urdu keyboard become Arabic ones.
 */
function fold(text: string): string {
  return toWesternDigits(text)
    .replace(/و\u0670|ى\u0670(?=[ء-ي])/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0640\u064b-\u065f\u0670\u06d6-\u06ed‘’'`ʿʾاٱء]/g, '')
    .replace(/[ىیے]/g, 'ي')
    .replace(/[ةہۃھ]/g, 'ه')
    .replace(/ک/g, 'ك')
    .replace(/[\s.,;!?()“”"،؛؟-]+/g, ' ')
    .trim();
}

/** Evens out the ways in which people spell Arabic in Latin letters, such as Raheem and Rahim. */
const bySound = (folded: string): string =>
  folded
    .replace(/ /g, '')
    .replace(/e+/g, 'i')
    .replace(/o+/g, 'u')
    .replace(/([a-z])\1+/g, '$1');

/** People ask for a "dua for eating", where its title is "Before eating". */
const FILLERS = ['dua', 'for', 'doa', 'untuk', 'دعاء', 'کی', 'کا', 'لیے'].map(fold);

/** Shorter sounds turn up by chance across the ends of words. */
const LEAST_SOUND_LENGTH = 4;

/** Prepares a search over items, and their titles in the interface's language. A number finds the item of that number. */
export function itemFinder(
  items: readonly CollectionItem[],
  titleOf: (item: CollectionItem) => string,
): (query: string) => CollectionItem[] {
  const entries = items.map((item) => {
    const ayahs = quranIn(item).map(({ ayah }) => ayahKey(ayah));
    const words = [titleOf(item), item.translit, item.translation, item.meaning ?? '', ...ayahs].join(' ');
    return { item, words: ` ${fold(words)} `, arabic: fold(arabicText(item)), sound: bySound(fold(item.translit)) };
  });

  return (query) => {
    const number = parseWholeNumber(query);
    if (number !== undefined) return items.filter(({ order }) => order === number);
    const typed = fold(query).split(' ');
    const telling = typed.filter((word) => !FILLERS.includes(word));
    const terms = telling.length > 0 ? telling : typed;
    const sound = bySound(typed.join(''));
    return entries
      .filter(
        (entry) =>
          terms.every((term) => entry.words.includes(` ${term}`) || entry.arabic.includes(term)) ||
          (sound.length >= LEAST_SOUND_LENGTH && entry.sound.includes(sound)),
      )
      .map(({ item }) => item);
  };
}
