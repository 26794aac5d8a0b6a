import { readFileSync } from 'node:fs';
import type { Size } from '@/domain/mushaf/layout';
import { chunkOf, type PageData } from '@/domain/mushaf/mushaf-data';
import { layoutPage } from '@/domain/mushaf/page-layout';
import type { AyahId } from '@/domain/quran/ayah';

const read = (name: string) => JSON.parse(readFileSync(`assets/content/mushaf/${name}.dat`, 'utf8'));

/** The files that the app loads. */
export const table = read('glyphs');
export const pages: PageData[] = Array.from({ length: chunkOf(604) + 1 }, (_, chunk) => read(`pages${chunk}`)).flat();
export const ayahs = pages.flatMap((page) => page.ayahs);

export function layoutOf(page: number, size: Size) {
  return layoutPage(table, pages[page - 1]!, (ayahs.indexOf(pages[page - 1]!.ayahs[0]!) + 1) as AyahId, size);
}
