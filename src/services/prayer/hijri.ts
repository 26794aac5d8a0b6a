import { t } from '@lingui/core/macro';
import { deviceZone } from '@/device/device-zone';
import type { Day } from '@/domain/prayer/day';
import { hijriDate, ramadanFrom } from '@/domain/prayer/hijri';
import { dayIn } from '@/domain/prayer/time-zone';
import { currentLocale } from '../locale';
import { store } from '../store';
import { prayerSettingsAtom } from './settings';

const adjustment = (): number => store.get(prayerSettingsAtom).hijriAdjustment;

/** The Ramadan that is under way, or else the next, by the user's Hijri adjustment. */
export function comingRamadan(now: number): ReturnType<typeof ramadanFrom> {
  return ramadanFrom(dayIn(now, deviceZone()), adjustment());
}

/** Such as `16 Jumada II 1447`, by the user's Hijri adjustment. Empty outside the calendar's table. */
export function hijriText(day: Day): string {
  const date = hijriDate(day, adjustment());
  if (!date) return '';
  const months = [
    t`Muharram`,
    t`Safar`,
    t`Rabi I`,
    t`Rabi II`,
    t`Jumada I`,
    t`Jumada II`,
    t`Rajab`,
    t`Shaban`,
    t`Ramadan`,
    t`Shawwal`,
    t`Dhul Qadah`,
    t`Dhul Hijjah`,
  ];
  const { formatDigits } = currentLocale();
  const [dayOfMonth, month, year] = [formatDigits(date.day), months[date.month - 1]!, formatDigits(date.year)];
  return t`${dayOfMonth} ${month} ${year} AH`;
}
