import type { AyahId } from '../quran/ayah';
import { foldArabic, hasArabicLetters, hasVowelMarks } from './arabic-letters';
import { consonantsOf, spellingsOf, withoutAlifs } from './arabic-spelling';
import { corpus } from './corpus';
import { inAny, NO_HITS, withEvery, wordsFrom, type Hits } from './hits';
import { looseCorpus } from './loose-corpus';
import { firstFound, type TextSearch } from './text-search';

export type QuranIndex = Readonly<{
  /** Each ayah's folded words, in ordinary spelling and in the mushaf's. */
  ordinary: readonly string[];
  mushaf: readonly string[];
  /** For ayahs that the two divide differently: the mushaf word in which each ordinary word starts, and then their count. */
  alignments: Readonly<Record<number, readonly number[]>>;
}>;

/** Searches the Arabic text. Matching words are counted as the mushaf divides them. */
export function quranSearch({ ordinary, mushaf, alignments }: QuranIndex): TextSearch {
  function inMushafWords(ayah: AyahId, word: number): number[] {
    const starts = alignments[ayah];
    return starts ? wordsFrom(starts[word]!, Math.max(starts[word]!, starts[word + 1]! - 1)) : [word];
  }
  function aligned(find: (needle: string) => Hits): (needle: string) => Hits {
    return (needle) => {
      const { ranks, wordsIn } = find(needle);
      return { ranks, wordsIn: (ayah) => wordsIn(ayah).flatMap((word) => inMushafWords(ayah, word)) };
    };
  }
  const inOrdinary = aligned(corpus(ordinary));
  const inMushaf = corpus(mushaf);
  const ignoringAlifs = aligned(looseCorpus(ordinary, withoutAlifs, 3));
  const byConsonants = aligned(looseCorpus(ordinary, consonantsOf, 4));

  return (query) => {
    if (!hasArabicLetters(query)) return undefined;
    const spellings = spellingsOf(query);
    const [typed = '', standard = typed] = spellings;
    const words = typed.split(' ');
    // Only text with vowels may be the mushaf's. Bare letters mean what they do in ordinary spelling.
    const pasted = (): Hits => (hasVowelMarks(query) ? inMushaf(foldArabic(query)) : NO_HITS);
    const anySpelling = (word: string): Hits => inAny(spellingsOf(word).map(inOrdinary));
    const scattered = (): Hits => (words.length > 1 ? withEvery(words, anySpelling) : NO_HITS);
    // Two words that the Quran has, such as موسى فرعون, are more likely two subjects than one misspelt phrase.
    const isPair = (): boolean => words.length === 2 && words.every((word) => inOrdinary(word).ranks[0]!.length > 0);
    return firstFound([
      ['exact', () => inAny([...spellings.map(inOrdinary), pasted()])],
      ['scattered', () => (isPair() ? scattered() : NO_HITS)],
      ['close', () => ignoringAlifs(standard)],
      ['close', () => inOrdinary(standard.replace(/ا(?= |$)/g, 'ي'))],
      ['close', () => inMushaf(typed)],
      ['close', () => byConsonants(standard)],
      ['scattered', scattered],
    ]);
  };
}
