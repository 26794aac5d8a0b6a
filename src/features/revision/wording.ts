import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Grade, Strength } from '@/domain/hifz/revision';
import type { PageNumber } from '@/domain/quran/page-number';
import { surahsOnPage } from '@/domain/quran/pages';
import { surahName } from '@/services/quran-names';

export const GRADE_NAMES: Readonly<Record<Grade, MessageDescriptor>> = {
  again: msg`Forgot`,
  hard: msg`Hard`,
  good: msg`Good`,
  easy: msg`Easy`,
};

export const STRENGTH_NAMES: Readonly<Record<Strength | 'none', MessageDescriptor>> = {
  none: msg`Not memorised`,
  new: msg`Not yet revised`,
  weak: msg`Weak`,
  fair: msg`Fair`,
  strong: msg`Strong`,
};

export const surahNamesOn = (page: PageNumber): string => surahsOnPage(page).map(surahName).join(' · ');
