import { atom, type PrimitiveAtom, type SetStateAction, type WritableAtom } from 'jotai';
import { safeParse, type GenericSchema } from 'valibot';
import { quickStore } from '@/device/quick-store';
import { store } from '../store';
import { reportFailedSave, withDatabase } from './database';
import type { RowOf } from './table';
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
    return JSON.parse(quickStore.get(PREFIX + key) ?? 'null') ?? undefined;
  } catch {
    // The database's copy takes the place of one that cannot be read.
    return undefined;
  }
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
    await connection?.write([{ table: settingsTable, put }]);
  }).catch(reportFailedSave);
}

/**
 * Brings the two copies of every value into step, the newer one winning, and keeps them so from then on.
 * The database may lack the last writes before a kill; the quick store may have been cleared.
 */
export function mirrorStoredValues(): Promise<void> {
  return withDatabase(async (connection) => {
    const saved = new Map((((await connection?.read(settingsTable)) ?? []) as Row[]).map((row) => [row.id, row]));
    const quickKeys = quickStore.keys().flatMap((key) => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : []));
    isMirroring = true;
    for (const key of new Set([...saved.keys(), ...quickKeys, ...rowAtoms.keys()])) {
      const [inDatabase, current] = [saved.get(key), store.get(rowAtom(key))];
      if (current && current.savedAt > (inDatabase?.savedAt ?? 0)) keepInDatabase(current);
      if (inDatabase && inDatabase.savedAt > (current?.savedAt ?? 0)) {
        store.set(rowAtom(key), inDatabase);
        keepQuickly(inDatabase);
      }
    }
  });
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
      const parsed = row && safeParse(schema, JSON.parse(row.json));
      return parsed?.success ? parsed.output : initial;
    },
    (get, set, update) => {
      const value = typeof update === 'function' ? (update as (previous: T) => T)(get(valueAtom)) : update;
      const [json, previous] = [JSON.stringify(value ?? null), get(rowAtom(key))];
      if (json === previous?.json) return;
      // Later than the previous write even if the clock was set back.
      const row = { id: key, json, savedAt: Math.max(Date.now(), (previous?.savedAt ?? 0) + 1) };
      set(rowAtom(key), row);
      keepQuickly(row);
      if (isMirroring) keepInDatabase(row);
    },
  );
  return Object.assign(valueAtom, definition);
}
