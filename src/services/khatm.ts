import { t } from '@lingui/core/macro';
import { atom } from 'jotai';
import { newId } from '@/device/new-id';
import { holdsNextPage, withPagesRead, type Khatm, type KhatmGoal } from '@/domain/khatm';
import { PAGE_COUNT, type PageNumber } from '@/domain/quran/page-number';
import { storedTable } from './db/stored-table';
import type { RowOf } from './db/table';
import { khatmPlansTable } from './db/tables/khatm-plans';
import { deviceDay } from './device-day';
import { showNotice } from './notices';
import { dailyRemindersAtom, removeDailyReminder, setDailyReminder } from './reminders/wishes';
import { store } from './store';

export type KhatmPlan = RowOf<typeof khatmPlansTable>;

/** One reminder serves all plans, so that they cannot crowd out other reminders. */
export const KHATM_REMINDER = { id: 'khatm', kind: 'khatm', link: '/khatm' } as const;

const table = storedTable(khatmPlansTable);
let lastChange: Promise<unknown> = Promise.resolve();

export const isUnfinished = ({ pagesRead }: Khatm): boolean => pagesRead < PAGE_COUNT;

/** Unfinished plans first, and then the newest. */
export const khatmPlansAtom = atom((get) =>
  get(table.rowsAtom)
    ?.slice()
    .sort((a, b) => Number(isUnfinished(b)) - Number(isUnfinished(a)) || b.createdAt - a.createdAt),
);

async function dropIdleReminder(): Promise<void> {
  if (!(await table.all()).some(isUnfinished)) removeDailyReminder(KHATM_REMINDER.id);
}

/** Changes run in turn, so that each of several quick page turns builds on the one before. */
function change(id: string, update: (plan: KhatmPlan) => KhatmPlan): Promise<boolean> {
  async function run(): Promise<boolean> {
    const plan = (await table.all()).find((each) => each.id === id);
    const isSaved = !!plan && (await table.put([update(plan)]));
    await dropIdleReminder();
    return isSaved;
  }
  const result = lastChange.then(run, run);
  lastChange = result;
  return result;
}

/** Does something to a plan, and offers to put it back as it was, with the reminder. */
async function undoably(plan: KhatmPlan, message: string, act: () => Promise<boolean>): Promise<void> {
  const reminder = store.get(dailyRemindersAtom).find(({ id }) => id === KHATM_REMINDER.id);
  function run(): void {
    void table.put([plan]);
    if (reminder) setDailyReminder(reminder);
  }
  if (await act()) showNotice({ message, action: { label: t`Undo`, run } });
}

export const addPlan = (khatm: Khatm): Promise<boolean> =>
  table.put([{ ...khatm, id: newId(), createdAt: Date.now() }]);

export const editPlan = (id: string, goal: KhatmGoal, pagesRead: number): Promise<boolean> =>
  change(id, (plan) => ({ ...withPagesRead(plan, pagesRead, deviceDay()), ...goal }));

export const countPages = (id: string, first: PageNumber, last: PageNumber): Promise<boolean> =>
  change(id, (plan) => (holdsNextPage(plan, first, last) ? withPagesRead(plan, last, deviceDay()) : plan));

/** For pages that were read elsewhere, such as in a printed mushaf. */
export const markReadUpTo = (plan: KhatmPlan, last: PageNumber): Promise<void> =>
  undoably(plan, t`Marked as read.`, () => countPages(plan.id, 1 as PageNumber, last));

export const deletePlan = (plan: KhatmPlan): Promise<void> =>
  undoably(plan, t`Plan deleted.`, () => table.remove([plan.id]).finally(dropIdleReminder));
