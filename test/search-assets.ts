import { readFileSync } from 'node:fs';
import type { QuranIndex } from '@/domain/search/quran-search';

const read = (name: string) => JSON.parse(readFileSync(`assets/content/search/${name}.dat`, 'utf8'));

/** From the files that the app loads. */
export const index: QuranIndex = { ordinary: read('ordinary'), mushaf: read('mushaf'), alignments: read('alignments') };
