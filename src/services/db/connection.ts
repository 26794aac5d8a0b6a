import { appSchema, Database, Model, Q, tableSchema, type ColumnType, type TableSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { NewerDatabaseError } from '@/device/sqlite-driver';
import { SCHEMA, type Schema } from './schema';
import type { AnyRow, Table, TableChange } from './table';

export type Connection = Readonly<{
  read: (table: Table) => Promise<AnyRow[]>;
  /** One transaction. */
  write: (changes: readonly TableChange[]) => Promise<void>;
}>;

function toTableSchema({ name, columns }: Table): TableSchema {
  return tableSchema({
    name,
    columns: Object.entries(columns).map(([column, type]) => ({
      name: column,
      type: type.replace('?', '') as ColumnType,
      isOptional: type.endsWith('?'),
    })),
  });
}

async function prepare(database: Database, { table, put = [], remove = [] }: TableChange): Promise<Model[]> {
  const collection = database.get(table.name);
  const rows = new Map(put.map((row) => [row.id, row]));
  const stored = await collection.query(Q.where('id', Q.oneOf([...rows.keys(), ...remove]))).fetch();
  const changed = stored.map((record) => {
    const row = rows.get(record.id);
    rows.delete(record.id);
    if (!row) return record.prepareDestroyPermanently();
    return record.prepareUpdate(() => Object.assign(record._raw, sanitizedRaw(row, collection.schema)));
  });
  return [...changed, ...[...rows.values()].map((row) => collection.prepareCreateFromDirtyRaw(row))];
}

/** Opens, creates or migrates a database. One from a newer version of the app is left untouched. */
export async function connect(name: string, schema: Schema = SCHEMA): Promise<Connection | 'newer'> {
  logger.silence();
  const adapter = new SQLiteAdapter({
    dbName: name,
    schema: appSchema({ version: schema.version, tables: schema.tables.map(toTableSchema) }),
    migrations: schema.migrations,
  });
  try {
    await adapter.initializingPromise;
  } catch (error) {
    if (error instanceof NewerDatabaseError) return 'newer';
    throw error;
  }
  const modelClasses = schema.tables.map(
    (table) =>
      class extends Model {
        static override table = table.name;
      },
  );
  // WatermelonDB changes its cached models before a write and leaves them so if it fails. No cache is kept, then.
  const open = (): Database => new Database({ adapter, modelClasses });

  return {
    read: async (table) => {
      const collection = open().get(table.name);
      const columns = Object.keys(table.columns);
      return (await collection.query().unsafeFetchRaw()).map((stored) => {
        const raw: AnyRow = sanitizedRaw(stored, collection.schema);
        const row = { id: raw.id };
        // A plain loop, since this runs for every row and compiled object spreads are slow.
        for (const column of columns) row[column as 'id'] = raw[column as 'id'];
        return row;
      });
    },
    write: (changes) => {
      const database = open();
      return database.write(async () => {
        const records = await Promise.all(changes.map((change) => prepare(database, change)));
        await database.batch(records.flat());
      });
    },
  };
}
