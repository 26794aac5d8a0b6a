import { readFileSync } from 'node:fs';
import { chunkOf } from '@/domain/mushaf/mushaf-data';
import { layoutPage } from '@/domain/mushaf/page-layout';

const read = (name: string) => JSON.parse(readFileSync(`assets/content/mushaf/${name}.dat`, 'utf8'));

/** The files that the app loads. */
export const table = read('glyphs');
export const pages = Array.from({ length: chunkOf(604) + 1 }, (_, chunk) => read(`pages${chunk}`)).flat();
export const ayahs = pages.flatMap((page) => page.ayahs);

export function layoutOf(page: number, size) {
  return layoutPage(table, pages[page - 1], ayahs.indexOf(pages[page - 1].ayahs[0]) + 1, size);
}
