import { plural, t } from '@lingui/core/macro';
import { standingOf, type Khatm } from '@/domain/khatm';
import type { Day } from '@/domain/prayer/day';
import { dayName } from '@/services/device-day';
import { currentLocale } from '@/services/locale';

export function planName({ isRamadan, lastDay, pagesPerDay }: Khatm): string {
  if (isRamadan) return t`Ramadan khatm`;
  if (lastDay === null) return plural(pagesPerDay!, { one: 'Khatm at # page a day', other: 'Khatm at # pages a day' });
  const date = dayName(lastDay);
  return t`Khatm by ${date}`;
}

/** What the plan asks for today. */
export function todayLine(khatm: Khatm, today: Day): string {
  const standing = standingOf(khatm, today);
  if (standing.kind === 'under-way') {
    const { pagesLeft } = standing.portion;
    const { formatDigits } = currentLocale();
    const [first, last] = [formatDigits(standing.portion.first), formatDigits(standing.portion.last)];
    if (pagesLeft === 0) return t`Today’s portion is done`;
    if (first === last) return t`Today: page ${first}`;
    if (khatm.pagesRead < standing.portion.first) return t`Today: pages ${first}–${last}`;
    return t`Today: pages ${first}–${last}, ${plural(pagesLeft, { one: '# page left', other: '# pages left' })}`;
  }
  if (standing.kind === 'overdue') return t`The last day has passed. Choose a new one, or read on.`;
  const date = dayName(standing.kind === 'waiting' ? khatm.firstDay : khatm.readDay);
  return standing.kind === 'waiting' ? t`Starts on ${date}` : t`Completed on ${date}. May Allah accept it.`;
}

export const progressLine = ({ pagesRead }: Khatm): string =>
  plural(pagesRead, { one: '# of 604 pages read', other: '# of 604 pages read' });
