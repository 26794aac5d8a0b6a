import { atom, type Atom } from 'jotai';
import { store } from '../store';
import { withDatabase } from './database';
import { databaseStateAtom, reportFailedRead, reportFailedSave } from './problems';
import type { AnyRow, RowOf, Table, TableChange } from './table';

export type StoredTable<Row> = Readonly<{
  /** What the database holds, loaded on first use and undefined until then. It changes only after a commit. */
  rowsAtom: Atom<readonly Row[] | undefined>;
  /** The rows, once all earlier writes have ended. */
  all: () => Promise<readonly Row[]>;
  /** Adds or replaces rows by id. False means that nothing was saved, which the user has been told. */
  put: (rows: readonly Row[]) => Promise<boolean>;
  remove: (ids: readonly string[]) => Promise<boolean>;
}>;

const loadedAtom = atom<Readonly<Record<string, readonly AnyRow[]>>>({});

function applied(rows: readonly AnyRow[], { put = [], remove = [] }: TableChange): AnyRow[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  for (const id of remove) byId.delete(id);
  for (const row of put) byId.set(row.id, row);
  return [...byId.values()];
}

/** Changes several tables, each named once, in one transaction. False means that nothing changed. */
export function commit(changes: readonly TableChange[]): Promise<boolean> {
  return withDatabase(async (connection) => {
    if (!connection || store.get(databaseStateAtom) !== 'open') throw new Error('The database is not open.');
    await connection.write(changes);
    const loaded = { ...store.get(loadedAtom) };
    for (const change of changes) {
      const rows = loaded[change.table.name];
      if (rows) loaded[change.table.name] = applied(rows, change);
    }
    store.set(loadedAtom, loaded);
    return true;
  }).catch((error: unknown) => {
    reportFailedSave(error);
    return false;
  });
}

const tablesInUse = new Set<Table>();

/** A table that cannot be read shows as empty, and the user is told. Nothing is written to such a database. */
export function loadTable(table: Table, { afresh = false } = {}): Promise<readonly AnyRow[]> {
  tablesInUse.add(table);
  return withDatabase(async (connection) => {
    const known = store.get(loadedAtom)[table.name];
    if (known && !afresh) return known;
    const rows = (await connection?.read(table).catch(reportFailedRead)) ?? [];
    store.set(loadedAtom, (loaded) => ({ ...loaded, [table.name]: rows }));
    return rows;
  });
}

/** For when another database has taken the place of the one that they were read from. */
export async function reloadTables(): Promise<void> {
  await Promise.all([...tablesInUse].map((table) => loadTable(table, { afresh: true })));
}

export function storedTable<T extends Table>(table: T): StoredTable<RowOf<T>> {
  const all = (): Promise<readonly RowOf<T>[]> => loadTable(table) as Promise<readonly RowOf<T>[]>;
  const rowsAtom = atom(
    (get) => get(loadedAtom)[table.name] as readonly RowOf<T>[] | undefined,
    () => {},
  );
  // In a task of its own, or a phone would load the database's code before it draws the screen that asks.
  rowsAtom.onMount = () => void setTimeout(all);
  return {
    rowsAtom,
    all,
    put: (put) => commit([{ table, put }]),
    remove: (remove) => commit([{ table, remove }]),
  };
}
