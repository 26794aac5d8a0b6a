import { t } from '@lingui/core/macro';
import type { GoTo } from '@/domain/quran/go-to';
import { currentLocale } from './locale';
import { surahName } from './quran-names';

/** Why what was typed or linked to is no place in the Quran. */
export function goToProblem(goTo: GoTo): string {
  if (goTo.kind === 'no-such-page') return t`The mushaf has pages 1 to 604.`;
  if (goTo.kind === 'no-such-surah') return t`The Quran has surahs 1 to 114.`;
  if (goTo.kind !== 'no-such-ayah') return t`Enter a page from 1 to 604, or a surah and ayah such as 2:255.`;
  const [name, count] = [surahName(goTo.surah.number), currentLocale().formatDigits(goTo.surah.ayahCount)];
  return t`${name} has ayahs 1 to ${count}.`;
}
