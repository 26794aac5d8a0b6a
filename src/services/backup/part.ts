import * as v from 'valibot';
import { rowReader } from '@/domain/backup/fields';
import { sift, skip, type Found, type Skipped } from '@/domain/backup/found';
import { isSame, mergeRows, type Merge } from '@/domain/backup/merge';
import type { Backup } from '@/domain/backup/own-format';
import { loadTable } from '../db/stored-table';
import { isSet, type StoredValue, type ValueChange } from '../db/stored-value';
import type { AnyRow, Table, TableChange } from '../db/table';
import { store } from '../store';

/** The headings of the preview, in order. The user decides for each whether the file may replace what they have. */
export const TOPICS = [
  'bookmarks',
  'reading',
  'tasbeeh',
  'devotions',
  'learning',
  'place',
  'prayer',
  'listening',
  'settings',
] as const;
export type Topic = (typeof TOPICS)[number];

/** `afterCommit` is for what is not in the database. */
export type Writes = Readonly<{ table?: TableChange; value?: ValueChange; afterCommit?: () => void }>;

export type Plan = Merge<unknown> &
  Readonly<{ topic: Topic; skipped: readonly Skipped[]; writes: (mayReplace: boolean) => Writes }>;

/** One kind of the user's data: how it goes into a backup, and how it comes back. */
export type Part = Readonly<{
  /** Its name in the file, which is also that of its table or stored value. */
  name: string;
  topic: Topic;
  save: () => Promise<Partial<Backup>>;
  plan: (found: Found) => Promise<Omit<Plan, 'topic'>>;
}>;

export function planFor<Row>(
  merge: Merge<Row>,
  skipped: readonly Skipped[],
  write: (rows: readonly Row[]) => Writes,
): Omit<Plan, 'topic'> {
  const writes = (mayReplace: boolean): Writes => {
    const rows = [...merge.additions, ...(mayReplace ? merge.replacements : [])];
    return rows.length > 0 ? write(rows) : {};
  };
  return { ...merge, skipped, writes };
}

type Schema<T> = v.GenericSchema<unknown, T>;
type Single<T> = Readonly<{ name: string; schema: Schema<T>; get: () => T | undefined; write: (value: T) => Writes }>;

/** Something that the user has one of. `get` gives undefined while it is an untouched default. */
export function singlePart<T>(topic: Topic, { name, schema, get, write }: Single<T>): Part {
  const asRows = (value: T | undefined) => (value === undefined ? [] : [{ id: name, value }]);
  return {
    name,
    topic,
    save: async () => ({ values: { [name]: get() } }),
    plan: async ({ values }) => {
      const parsed = name in values ? v.safeParse(schema, values[name]) : undefined;
      const merge = mergeRows(asRows(get()), asRows(parsed?.success ? parsed.output : undefined));
      const skipped = parsed?.success === false ? [skip('malformed', name)] : [];
      return planFor(merge, skipped, ([row]) => write(row!.value));
    },
  };
}

export function valuePart<T>(topic: Topic, stored: StoredValue<T>): Part {
  const { key, schema } = stored;
  const get = (): T | undefined => (isSet(stored) ? store.get(stored) : undefined);
  return singlePart(topic, { name: key, schema, get, write: (value) => ({ value: { key, value } }) });
}

/** When a row was made or last touched is no reason to ask the user about it. */
const UNDATED = { createdAt: 0, updatedAt: 0, markedAt: 0 };

type Rows<Row> = Readonly<{
  name: string;
  schema: Schema<Row>;
  get: () => Promise<readonly Row[]>;
  write: (rows: readonly Row[], own: readonly Row[]) => Writes;
}>;

function rowsPart<Row extends AnyRow>(topic: Topic, { name, schema, get, write }: Rows<Row>): Part {
  return {
    name,
    topic,
    save: async () => ({ lists: { [name]: await get() } }),
    plan: async ({ lists }) => {
      const { rows, skipped } = sift((lists[name] ?? []).map(rowReader(schema, (row) => ({ row }))));
      const own = rows.length > 0 ? await get() : [];
      const found = rows.map(({ row }) => row);
      const merge = mergeRows(own, found, (one, other) => isSame({ ...one, ...UNDATED }, { ...other, ...UNDATED }));
      return planFor(merge, skipped, (put) => write(put, own));
    },
  };
}

/** A stored value that is a list, merged row by row. */
export function listPart<Row extends AnyRow>(
  topic: Topic,
  stored: StoredValue<readonly Row[]>,
  schema: Schema<Row>,
): Part {
  return rowsPart(topic, {
    name: stored.key,
    schema,
    get: async () => (isSet(stored) ? store.get(stored) : []),
    write: (rows, own) => {
      const byId = new Map([...own, ...rows].map((row) => [row.id, row]));
      return { value: { key: stored.key, value: [...byId.values()] } };
    },
  });
}

const COLUMN_SCHEMAS = { string: v.string(), number: v.pipe(v.number(), v.finite()), boolean: v.boolean() };

/** A table whose rows go into the file as they are. `ranges` narrows the columns that cannot hold just any value. */
export function tablePart<T extends Table>(
  topic: Topic,
  table: T,
  ranges: Partial<Record<keyof T['columns'], v.GenericSchema>> = {},
): Part {
  const columns = Object.entries(table.columns).map(([column, type]) => {
    const schema = ranges[column] ?? COLUMN_SCHEMAS[type.replace('?', '') as keyof typeof COLUMN_SCHEMAS];
    return [column, type.endsWith('?') ? v.nullish(schema, null) : schema] as const;
  });
  return rowsPart<AnyRow>(topic, {
    name: table.name,
    schema: v.object({ ...Object.fromEntries(columns), id: v.pipe(v.string(), v.regex(/^[^\0]+$/)) }),
    get: () => loadTable(table),
    write: (put) => ({ table: { table, put } }),
  });
}
