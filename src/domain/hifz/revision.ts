import { fsrs, Rating } from 'ts-fsrs';
import type { Day } from '../prayer/day';
import type { PageNumber } from '../quran/page-number';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

export const STRENGTHS = ['new', 'weak', 'fair', 'strong'] as const;
export type Strength = (typeof STRENGTHS)[number];

/** A memorised page. `stability` and `difficulty` are those of FSRS, and mean nothing before the first revision. */
export type Revision = Readonly<{
  page: PageNumber;
  dueDay: Day;
  revisedDay: Day | null;
  stability: number;
  difficulty: number;
}>;

/** Students go through all that they know at least monthly, and aim higher than the 90% usual for flash cards. */
const MOST_DAYS_APART = 30;
const scheduler = fsrs({ request_retention: 0.95, maximum_interval: MOST_DAYS_APART, enable_short_term: false });
/** In days of stability. */
const [FORGOTTEN, LEAST_FAIR, LEAST_STRONG] = [1.5, 2, 14];
const RATINGS = { again: Rating.Again, hard: Rating.Hard, good: Rating.Good, easy: Rating.Easy } as const;

export const memorised = (page: PageNumber, today: Day): Revision => ({
  page,
  dueDay: today,
  revisedDay: null,
  stability: 0,
  difficulty: 0,
});

/** Never negative, since travel or a reset clock can put the last revision after today. */
const daysSince = ({ revisedDay }: Revision, today: Day): number => Math.max(0, today - (revisedDay ?? today));

export function graded(revision: Revision, grade: Grade, today: Day): Revision {
  const elapsed = daysSince(revision, today);
  const { stability, difficulty } = scheduler.next_state(
    revision.revisedDay === null ? null : revision,
    elapsed,
    RATINGS[grade],
  );
  const revised = { ...revision, difficulty, revisedDay: today };
  // FSRS leaves a page that was once strong fairly stable, but one that was just forgotten is weak.
  if (grade === 'again') return { ...revised, stability: Math.min(stability, FORGOTTEN), dueDay: today + 1 };
  return { ...revised, stability, dueDay: today + scheduler.next_interval(stability, elapsed) };
}

/** The chance of reciting the page today. */
const recall = (revision: Revision, today: Day): number =>
  scheduler.forgetting_curve(daysSince(revision, today), revision.stability);

/** A page is as strong as it is stable, unless it has been left so long that it is slipping. */
export function strengthOf(revision: Revision, today: Day): Strength {
  if (revision.revisedDay === null) return 'new';
  if (revision.stability < LEAST_FAIR || recall(revision, today) < 0.85) return 'weak';
  return revision.stability < LEAST_STRONG || recall(revision, today) < 0.9 ? 'fair' : 'strong';
}

export type DailyList = Readonly<{ due: readonly Revision[]; doneCount: number; waitingCount: number }>;

const wentBadly = ({ revisedDay, stability }: Revision): boolean => revisedDay !== null && stability < LEAST_FAIR;

/** A page that went badly must not wait behind a backlog, which takes weeks to clear after marking many juz. */
const mostUrgentFirst = (a: Revision, b: Revision): number =>
  Number(wentBadly(b)) - Number(wentBadly(a)) || a.dueDay - b.dueDay || a.page - b.page;

/** What is left for today, in the mushaf's order. */
export function dailyList(revisions: readonly Revision[], today: Day, cap: number): DailyList {
  const doneCount = revisions.filter(({ revisedDay }) => revisedDay === today).length;
  const all = revisions.filter(({ dueDay }) => dueDay <= today).sort(mostUrgentFirst);
  const due = all.slice(0, Math.max(0, cap - doneCount)).sort((a, b) => a.page - b.page);
  return { due, doneCount, waitingCount: all.length - due.length };
}
