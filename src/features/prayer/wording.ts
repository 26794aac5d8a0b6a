import { t } from '@lingui/core/macro';
import { DAY_MS, MINUTE_MS, type Day } from '@/domain/prayer/day';
import type { AsrSchool, MethodName } from '@/domain/prayer/methods';
import { currentLocale } from '@/services/locale';

export function methodName(method: MethodName): string {
  return {
    MWL: t`Muslim World League`,
    ISNA: t`ISNA (North America)`,
    Egypt: t`Egyptian General Authority of Survey`,
    Makkah: t`Umm al-Qura (Makkah)`,
    Karachi: t`University of Islamic Sciences, Karachi`,
    Moonsighting: t`Moonsighting Committee`,
    Turkey: t`Diyanet (Turkey)`,
    Singapore: t`MUIS (Singapore)`,
    JAKIM: t`JAKIM (Malaysia)`,
    Kemenag: t`Kemenag (Indonesia)`,
    Dubai: t`Dubai (UAE)`,
    Qatar: t`Qatar`,
    Kuwait: t`Kuwait`,
    Tehran: t`University of Tehran`,
    Custom: t`Custom angles`,
  }[method];
}

export const asrName = (school: AsrSchool): string => (school === 'hanafi' ? t`Hanafi Asr` : t`Standard Asr`);

export function countdown(remainingMs: number): string {
  const { formatDigits } = currentLocale();
  const total = Math.ceil(remainingMs / MINUTE_MS);
  const [hours, minutes] = [formatDigits(Math.floor(total / 60)), formatDigits(total % 60)];
  return total < 60 ? t`in ${minutes} min` : t`in ${hours} h ${minutes} min`;
}

export function dayText(day: Day, options: Intl.DateTimeFormatOptions): string {
  return currentLocale().formatDate(day * DAY_MS, { ...options, timeZone: 'UTC' });
}
