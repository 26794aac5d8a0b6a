import type { BookmarkPlace } from '@/domain/bookmark';
import { ayahKey, ayahRef } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { currentLocale } from '@/services/locale';
import { ayahName, pageName, surahName } from '@/services/quran-names';

export function bookmarkTitle({ kind, ayah, endAyah }: BookmarkPlace): string {
  if (kind === 'page') return `${pageName(pageOf(ayah))} · ${surahName(ayahRef(ayah).surah)}`;
  if (!endAyah) return ayahName(ayah);
  const end = ayahRef(endAyah).surah === ayahRef(ayah).surah ? ayahRef(endAyah).ayah : ayahKey(endAyah);
  return `${ayahName(ayah)}–${currentLocale().formatDigits(end)}`;
}
