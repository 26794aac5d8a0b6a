import { quranSource } from '../quran/source';
import type { Step } from '../step';
import { findSimilar } from './find-similar';

export const step: Step = {
  build: (output) => {
    const ayahs = quranSource();
    const similar = findSimilar(ayahs.map(({ words }) => words));
    output.asset('similar.dat', JSON.stringify(similar.map((found) => found.map((index) => ayahs[index]!.id))));
  },
};
