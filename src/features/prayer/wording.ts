import { t } from '@lingui/core/macro';
import { MINUTE_MS, type Day } from '@/domain/prayer/day';
import type { AsrSchool, MethodName } from '@/domain/prayer/methods';
import type { TimeName } from '@/domain/prayer/prayers';
import type { Timetable } from '@/domain/prayer/timetable';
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

export function estimateReason(estimated: readonly TimeName[]): string | undefined {
  if (estimated.length === 0) return undefined;
  return estimated.includes('sunrise') && estimated.includes('maghrib')
    ? t`There is no sunrise or sunset here on this day, so the estimated times are those of latitude 65°. Follow your local scholars where they differ.`
    : t`The sun gives no clear sign for the estimated times on this day, so a rule stands in. Follow your local scholars where they differ.`;
}

/** A time in the month. As in a printed timetable, its name says whether it is morning or evening. */
export function timetableEntry(timetable: Timetable, day: Day, name: TimeName): string {
  const { times, estimated } = timetable.on(day);
  const time = currentLocale().formatTime(times[name], timetable.timeZone);
  return (/[\d٠-٩]+[:.][\d٠-٩]+/.exec(time)?.[0] ?? time) + (estimated.includes(name) ? '*' : '');
}

/** Undefined for a day that is further off. */
export function nearDayName(daysAhead: number): string | undefined {
  return [t`Yesterday`, t`Today`, t`Tomorrow`][daysAhead + 1];
}

/** Joins those of the notes that apply. */
export const noteLine = (...notes: readonly (string | false | undefined)[]): string =>
  notes.filter(Boolean).join(' · ');
