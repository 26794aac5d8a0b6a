import { t } from '@lingui/core/macro';
import { atom } from 'jotai';
import { bookmarkId, type Bookmark, type BookmarkPlace } from '@/domain/bookmark';
import type { AyahId } from '@/domain/quran/ayah';
import { storedTable } from './db/stored-table';
import type { RowOf } from './db/table';
import { bookmarksTable } from './db/tables/bookmarks';
import { NOTICE_MS, showNotice } from './notices';

type Row = RowOf<typeof bookmarksTable>;

const table = storedTable(bookmarksTable);

export function toBookmarkRow(bookmark: Bookmark): Row {
  const { kind, ayah, endAyah, note, tags, createdAt } = bookmark;
  return {
    id: bookmarkId(bookmark),
    kind,
    ayahId: ayah,
    endAyahId: endAyah ?? null,
    note,
    tags: JSON.stringify(tags),
    createdAt,
  };
}

export function fromBookmarkRow({ kind, ayahId, endAyahId, note, tags, createdAt }: Row): Bookmark {
  const place = { kind: kind as Bookmark['kind'], ayah: ayahId as AyahId, endAyah: (endAyahId ?? undefined) as AyahId };
  return { ...place, note, tags: tagsOfRow({ tags }), createdAt };
}

/** The newest first. There may be thousands, so a row becomes a `Bookmark` only when it is about to be shown. */
export const bookmarkRowsAtom = atom((get) =>
  get(table.rowsAtom)
    ?.slice()
    .sort((one, other) => other.createdAt - one.createdAt),
);

export const tagsOfRow = ({ tags }: Pick<Row, 'tags'>): string[] => JSON.parse(tags);

export const bookmarkIdsAtom = atom((get): ReadonlySet<string> => new Set(get(table.rowsAtom)?.map(({ id }) => id)));

export const loadBookmarks = async (): Promise<Bookmark[]> => (await table.all()).map(fromBookmarkRow);

export const saveBookmark = (bookmark: Bookmark): Promise<boolean> => table.put([toBookmarkRow(bookmark)]);

/** A double tap too slow to be ignored lands on the row that has moved up, so one Undo brings back both. */
const DOUBLE_TAP_MS = 1000;
let lastRemoval = { at: 0, rows: [] as readonly Row[] };

export async function removeBookmark(bookmark: Bookmark): Promise<boolean> {
  if (!(await table.remove([bookmarkId(bookmark)]))) return false;
  const row = toBookmarkRow(bookmark);
  const earlier = Math.abs(Date.now() - lastRemoval.at) < DOUBLE_TAP_MS ? lastRemoval.rows : [];
  const rows = [...earlier.filter(({ id }) => id !== row.id), row];
  lastRemoval = { at: Date.now(), rows };
  const undo = (): void => {
    lastRemoval = { at: 0, rows: [] };
    void table.put(rows);
  };
  showNotice({
    message: rows.length > 1 ? t`Bookmarks removed` : t`Bookmark removed`,
    action: { label: t`Undo`, run: undo },
  });
  return true;
}

export async function toggleBookmark(place: BookmarkPlace): Promise<void> {
  const id = bookmarkId(place);
  const existing = (await table.all()).find((row) => row.id === id);
  if (existing) return void (await removeBookmark(fromBookmarkRow(existing)));
  // Pressing again is how many undo a press, and the new notice takes the place of Undo.
  const justRemoved = Date.now() - lastRemoval.at < NOTICE_MS && lastRemoval.rows.find((row) => row.id === id);
  const row = justRemoved || toBookmarkRow({ ...place, note: '', tags: [], createdAt: Date.now() });
  if (await table.put([row])) showNotice({ message: t`Bookmark added` });
}
