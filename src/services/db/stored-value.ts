import { atom, type PrimitiveAtom, type SetStateAction, type WritableAtom } from 'jotai';
import { parse, type GenericSchema } from 'valibot';
import { quickStore } from '@/device/quick-store';
import { store } from '../store';
import { withDatabase } from './database';
import { databaseStateAtom, reportFailedRead, reportFailedSave } from './problems';
import { commit } from './stored-table';
import type { RowOf, TableChange } from './table';
import { settingsTable } from './tables/settings';

type Row = RowOf<typeof settingsTable>;
type Definition<T> = Readonly<{ key: string; schema: GenericSchema<unknown, T>; initial: T }>;

/** An atom whose value is kept. It must be plain JSON: `null` stands for "none", not `undefined`. */
export type StoredValue<T> = WritableAtom<T, [SetStateAction<T>], void> & Definition<T>;

const PREFIX = 'value:';
const rowAtoms = new Map<string, PrimitiveAtom<Row | undefined>>();
const unsaved = new Map<string, Row>();
let isMirroring = false;

function quickRow(key: string): Row | undefined {
  try {
    const row: Row | null = JSON.parse(quickStore.get(PREFIX + key) ?? 'null');
    return typeof row?.savedAt === 'number' ? row : undefined;
  } catch {
    // The database's copy takes the place of one that cannot be read.
    return undefined;
  }
}

function quickKeys(): string[] {
  try {
    return quickStore.keys().flatMap((key) => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : []));
  } catch (error) {
    console.warn('The quick store cannot be read.', error);
    return [];
  }
}

/** A value that is damaged, or that a newer version wrote, reads as undefined. */
function valueIn<T>(row: Row, schema: Definition<T>['schema']): Readonly<{ value: T }> | undefined {
  try {
    return { value: parse(schema, JSON.parse(row.json)) };
  } catch {
    return undefined;
  }
}

/** Later than the previous write even if the clock was set back. */
function nextRow(key: string, value: unknown, previous: Row | undefined): Row {
  return { id: key, json: JSON.stringify(value ?? null), savedAt: Math.max(Date.now(), (previous?.savedAt ?? 0) + 1) };
}

function rowAtom(key: string): PrimitiveAtom<Row | undefined> {
  const known = rowAtoms.get(key) ?? atom(quickRow(key));
  rowAtoms.set(key, known);
  return known;
}

function keepQuickly(row: Row): void {
  try {
    quickStore.set(PREFIX + row.id, JSON.stringify(row));
  } catch (error) {
    reportFailedSave(error);
  }
}

/** A burst of changes becomes one write. */
function keepInDatabase(row: Row): void {
  const isQueued = unsaved.size > 0;
  unsaved.set(row.id, row);
  if (isQueued) return;
  withDatabase(async (connection) => {
    const put = [...unsaved.values()];
    unsaved.clear();
    // The quick store has them meanwhile, and they are mirrored once there is a sound database.
    if (store.get(databaseStateAtom) === 'open') await connection?.write([{ table: settingsTable, put }]);
  }).catch(reportFailedSave);
}

/**
 * Brings the two copies of every value into step, the newer one winning, and keeps them so from then on.
 * The database may lack the last writes before a kill; the quick store may have been cleared.
 */
export function mirrorStoredValues(): Promise<void> {
  return withDatabase(async (connection) => {
    const rows = ((await connection?.read(settingsTable).catch(reportFailedRead)) ?? []) as Row[];
    const saved = new Map(rows.map((row) => [row.id, row]));
    isMirroring = true;
    for (const key of new Set([...saved.keys(), ...quickKeys(), ...rowAtoms.keys()])) {
      // Another tab may have written since this one read.
      const latest = quickRow(key);
      if (latest && latest.savedAt > (store.get(rowAtom(key))?.savedAt ?? 0)) store.set(rowAtom(key), latest);
      const [inDatabase, current] = [saved.get(key), store.get(rowAtom(key))];
      if (current && current.savedAt > (inDatabase?.savedAt ?? 0)) keepInDatabase(current);
      if (inDatabase && inDatabase.savedAt > (current?.savedAt ?? 0)) {
        store.set(rowAtom(key), inDatabase);
        keepQuickly(inDatabase);
      }
    }
  });
}

export type ValueChange = Readonly<{ key: string; value: unknown }>;

/** Changes tables and values in one transaction. The quick store follows, or after a kill catches up at start-up. */
export async function commitWithValues(
  changes: readonly TableChange[],
  values: readonly ValueChange[],
): Promise<boolean> {
  const put = values.map(({ key, value }) => nextRow(key, value, store.get(rowAtom(key))));
  if (!(await commit([...changes, { table: settingsTable, put }]))) return false;
  for (const row of put) {
    store.set(rowAtom(row.id), row);
    keepQuickly(row);
  }
  return true;
}

/** Whether the value was ever set, as against holding its default. */
export function isSet({ key }: Readonly<{ key: string }>): boolean {
  return store.get(rowAtom(key)) !== undefined;
}

export function storedValue<T>(definition: Definition<T>): StoredValue<T> {
  const { key, schema, initial } = definition;
  const valueAtom: WritableAtom<T, [SetStateAction<T>], void> = atom(
    (get) => {
      const row = get(rowAtom(key));
      return ((row && valueIn(row, schema)) ?? { value: initial }).value;
    },
    (get, set, update) => {
      const value = typeof update === 'function' ? (update as (previous: T) => T)(get(valueAtom)) : update;
      const previous = get(rowAtom(key));
      const row = nextRow(key, value, previous);
      if (row.json === previous?.json) return;
      set(rowAtom(key), row);
      keepQuickly(row);
      if (isMirroring) keepInDatabase(row);
    },
  );
  return Object.assign(valueAtom, definition);
}
