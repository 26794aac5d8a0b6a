import type { Day } from './prayer/day';
import { PAGE_COUNT, type PageNumber } from './quran/page-number';

/** A plan has either a last day or a pace. */
export type KhatmGoal = Readonly<{
  isRamadan: boolean;
  firstDay: Day;
  lastDay: Day | null;
  pagesPerDay: number | null;
}>;

export type Khatm = KhatmGoal &
  Readonly<{
    pagesRead: number;
    /** The last day on which pages were read, and how many had been read before it. */
    readDay: Day;
    pagesBeforeReadDay: number;
  }>;

export type Portion = Readonly<{ first: PageNumber; last: PageNumber; pagesLeft: number }>;

export type Standing =
  | Readonly<{ kind: 'finished' | 'waiting' | 'overdue' }>
  | Readonly<{ kind: 'under-way'; portion: Portion; finishDay: Day }>;

export const newKhatm = (goal: KhatmGoal, today: Day, pagesRead = 0): Khatm => ({
  ...goal,
  pagesRead,
  readDay: today,
  pagesBeforeReadDay: pagesRead,
});

const pagesBefore = (khatm: Khatm, today: Day): number =>
  khatm.readDay >= today ? khatm.pagesBeforeReadDay : khatm.pagesRead;

/** The size of today's portion. It is fixed as the day begins, and spreads whatever is left over the days left. */
export function dailyPages(khatm: Khatm, today: Day): number {
  const left = PAGE_COUNT - pagesBefore(khatm, today);
  return Math.min(left, khatm.pagesPerDay ?? Math.ceil(left / (khatm.lastDay! - Math.max(today, khatm.firstDay) + 1)));
}

export function standingOf(khatm: Khatm, today: Day): Standing {
  if (khatm.pagesRead >= PAGE_COUNT) return { kind: 'finished' };
  if (today < khatm.firstDay) return { kind: 'waiting' };
  if (today > (khatm.lastDay ?? Infinity)) return { kind: 'overdue' };
  const [before, size] = [pagesBefore(khatm, today), dailyPages(khatm, today)];
  const [first, last] = [before + 1, before + size] as [PageNumber, PageNumber];
  return {
    kind: 'under-way',
    portion: { first, last, pagesLeft: Math.max(0, last - khatm.pagesRead) },
    finishDay: khatm.lastDay ?? today + Math.ceil((PAGE_COUNT - Math.max(last, khatm.pagesRead)) / size),
  };
}

export function withPagesRead<Plan extends Khatm>(khatm: Plan, pagesRead: number, today: Day): Plan {
  return { ...khatm, pagesRead, readDay: today, pagesBeforeReadDay: Math.min(pagesRead, pagesBefore(khatm, today)) };
}

export const nextPage = ({ pagesRead }: Khatm): PageNumber => Math.min(PAGE_COUNT, pagesRead + 1) as PageNumber;

/** Pages count only if they hold the plan's next one, so looking ahead or back changes nothing. */
export const holdsNextPage = ({ pagesRead }: Khatm, first: PageNumber, last: PageNumber): boolean =>
  first <= pagesRead + 1 && pagesRead < last;
