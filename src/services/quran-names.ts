import { t } from '@lingui/core/macro';
import { ayahKey, ayahRef, type AyahId, type SurahNumber } from '@/domain/quran/ayah';
import { surah } from '@/domain/quran/surah';
import { currentLocale } from './locale';

// These read the language as they are called, so a component that shows them also uses `useLingui`.

export function surahName(number: SurahNumber): string {
  return currentLocale().direction === 'rtl' ? surah(number).nameArabic : surah(number).nameTranslit;
}

/** Such as "Al-Baqarah 2:255". */
export function ayahName(ayah: AyahId): string {
  return `${surahName(ayahRef(ayah).surah)} ${currentLocale().formatDigits(ayahKey(ayah))}`;
}

export function pageName(number: number): string {
  const page = currentLocale().formatDigits(number);
  return t`Page ${page}`;
}

export function juzName(number: number): string {
  const juz = currentLocale().formatDigits(number);
  return t`Juz ${juz}`;
}
