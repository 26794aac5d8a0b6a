import { t } from '@lingui/core/macro';
import { atom, type Atom } from 'jotai';
import { integer, maxValue, minValue, number, pipe } from 'valibot';
import { graded, memorised, type Grade, type Revision } from '@/domain/hifz/revision';
import type { PageNumber } from '@/domain/quran/page-number';
import { storedTable } from './db/stored-table';
import { storedValue } from './db/stored-value';
import { pageRevisionsTable } from './db/tables/page-revisions';
import { deviceDay } from './device-day';
import { showNotice } from './notices';

export const MOST_REVISION_CAP = 120;

/** The most pages that a day's list holds. */
export const revisionCapAtom = storedValue<number>({
  key: 'revision-cap',
  schema: pipe(number(), integer(), minValue(1), maxValue(MOST_REVISION_CAP)),
  initial: 10,
});

const table = storedTable(pageRevisionsTable);
const put = (revisions: readonly Revision[]): Promise<boolean> =>
  table.put(revisions.map((revision) => ({ ...revision, id: String(revision.page) })));

export const revisionsAtom: Atom<readonly Revision[] | undefined> = atom(
  (get) => get(table.rowsAtom) as readonly Revision[] | undefined,
);

/** A page that is already marked keeps its schedule. */
export async function markMemorised(pages: readonly PageNumber[]): Promise<boolean> {
  const known = new Set((await table.all()).map(({ page }) => page));
  return put(pages.filter((page) => !known.has(page)).map((page) => memorised(page, deviceDay())));
}

export async function unmarkMemorised(pages: readonly PageNumber[]): Promise<boolean> {
  const rows = (await table.all()).filter(({ page }) => pages.includes(page as PageNumber));
  const isRemoved = await table.remove(rows.map(({ id }) => id));
  if (isRemoved)
    showNotice({
      message: t`Removed from your revision.`,
      action: { label: t`Undo`, run: () => void table.put(rows) },
    });
  return isRemoved;
}

export const gradePage = (revision: Revision, grade: Grade): Promise<boolean> =>
  put([graded(revision, grade, deviceDay())]);

export const undoGrade = (before: Revision): Promise<boolean> => put([before]);
