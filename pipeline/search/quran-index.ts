import { foldArabic } from '@/domain/search/arabic-letters';
import { OPEN_TA_NOUNS } from '@/domain/search/arabic-spelling';
import type { QuranIndex } from '@/domain/search/quran-search';
import { quranSource } from '../quran/source';
import { align } from './align';
import { ordinaryWords } from './ordinary-text';

/** Not before أختها (7:38), where لعنت is a verb. */
const OPEN_TA = new RegExp(`(?<=^| )([وفبل]*(?:${OPEN_TA_NOUNS}))ت(?= |$)(?! اختها)`, 'g');

export function quranIndex(): QuranIndex {
  const ordinary = ordinaryWords().map((words) => words.map(foldArabic));
  const mushaf = quranSource().map(({ words }) => words.map(foldArabic));
  const broken = mushaf.flat().find((word) => !/^\S+$/.test(word));
  if (broken !== undefined) throw new Error(`A word of the mushaf folds to "${broken}", which is not one word.`);
  const alignments = ordinary.flatMap((words, index) =>
    words.length === mushaf[index]!.length ? [] : [[index + 1, align(words, mushaf[index]!)]],
  );
  return {
    ordinary: ordinary.map((words) => words.join(' ').replace(OPEN_TA, '$1ه')),
    mushaf: mushaf.map((words) => words.join(' ')),
    alignments: Object.fromEntries(alignments),
  };
}
