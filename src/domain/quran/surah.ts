import structure from '@content/quran/structure.json';
import { rangeOfPart, type AyahRange, type SurahNumber } from './ayah';
import type { PageNumber } from './page-number';
import { pageOf } from './pages';

export type Surah = AyahRange &
  Readonly<{
    number: SurahNumber;
    nameArabic: string;
    nameTranslit: string;
    ayahCount: number;
    revelation: 'meccan' | 'medinan';
    startPage: PageNumber;
    /** Al-Fatihah's basmala is its first ayah, and at-Tawbah has none. */
    opensWithBasmala: boolean;
  }>;

export const SURAHS: readonly Surah[] = structure.surahNames.map(([nameArabic, nameTranslit], index) => {
  const number = (index + 1) as SurahNumber;
  const { first, last } = rangeOfPart(structure.surahStarts, number);
  return {
    number,
    nameArabic: nameArabic!,
    nameTranslit: nameTranslit!,
    first,
    last,
    ayahCount: last - first + 1,
    revelation: structure.medinanSurahs.includes(number) ? 'medinan' : 'meccan',
    startPage: pageOf(first),
    opensWithBasmala: number !== 1 && number !== 9,
  };
});

export const toSurahNumber = (value: number): SurahNumber | undefined => SURAHS[value - 1]?.number;

export const surah = (number: SurahNumber): Surah => SURAHS[number - 1]!;
