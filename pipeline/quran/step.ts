import { readFileSync } from 'node:fs';
import { getListsOfRiwaya } from 'quran-meta';
import type { Step } from '../step';
import { quranSource } from './source';

type PackagedSurah = { id: number; name: string; transliteration: string; type: string };

/** Slips in the package's names. */
const ARABIC: Readonly<Record<number, string>> = { 14: 'إبراهيم', 76: 'الإنسان', 82: 'الانفطار', 84: 'الانشقاق' };
const TRANSLIT: Readonly<Record<number, string>> = {
  3: "Al 'Imran",
  20: 'Ta-Ha',
  21: 'Al-Anbiya',
  42: 'Ash-Shura',
  58: 'Al-Mujadilah',
  61: 'As-Saff',
  93: 'Ad-Duha',
};

function counted<T>(what: string, count: number, items: readonly T[]): readonly T[] {
  if (items.length !== count) throw new Error(`Expected ${count} ${what}, found ${items.length}.`);
  return items;
}

export const step: Step = {
  build: (output) => {
    const ayahs = quranSource();
    const starts = (part: 'page' | 'surah'): number[] =>
      ayahs.filter((ayah, index) => ayah[part] !== ayahs[index - 1]?.[part]).map(({ id }) => id);
    const surahs: PackagedSurah[] = JSON.parse(
      readFileSync('node_modules/quran-json/dist/chapters/index.json', 'utf8'),
    );
    // Its pages are those of another print, and are never used.
    const { JuzList, HizbQuarterList, SajdaList } = getListsOfRiwaya('Hafs');
    const structure = {
      surahStarts: counted('surahs', 114, starts('surah')),
      surahNames: surahs.map(({ id, name, transliteration }) => [ARABIC[id] ?? name, TRANSLIT[id] ?? transliteration]),
      medinanSurahs: surahs.filter(({ type }) => type === 'medinan').map(({ id }) => id),
      pageStarts: counted('pages', 604, starts('page')),
      juzStarts: counted('juz', 30, JuzList.slice(1, -1)),
      quarterStarts: counted('hizb quarters', 240, HizbQuarterList.slice(1, -1)),
      sajdahs: counted('sajdahs', 15, SajdaList),
    };
    output.file('structure.json', JSON.stringify(structure));
  },
};
