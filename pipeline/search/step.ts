import { toAyahId } from '@/domain/quran/ayah';
import { JUZ_NAMES } from '@/domain/quran/juz-names';
import type { Step } from '../step';
import { quranIndex } from './quran-index';

export const step: Step = {
  build: (output) => {
    const index = quranIndex();
    // A file for each part, since one file of them all takes too long to parse in one go.
    for (const [name, part] of Object.entries(index)) output.asset(`${name}.dat`, JSON.stringify(part));
    const openings = JUZ_NAMES.map(({ surah, ayah, words }) => {
      const id = toAyahId(surah, ayah)!;
      const count = index.alignments[id]?.indexOf(words) ?? words;
      return index.ordinary[id - 1]!.split(' ').slice(0, count).join(' ');
    });
    output.file('juz-openings.json', JSON.stringify(openings));
  },
};
