import type { Step } from '../step';
import { readCatalogue, TRANSLATED_LANGUAGES } from './catalogue';

export const step: Step = {
  build: async (output) => {
    for (const language of TRANSLATED_LANGUAGES)
      output.asset(`${language}.dat`, JSON.stringify(await readCatalogue(language)));
  },
};
