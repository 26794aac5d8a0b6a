import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Grade, Strength } from '@/domain/hifz/revision';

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
