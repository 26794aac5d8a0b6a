// Metro and jest put this file in place of WatermelonDB's `adapters/sqlite/makeDispatcher`, a private seam of 0.28.0.
import type { SQLiteBindValue } from 'expo-sqlite';
import { NewerDatabaseError, SqliteDriver } from './sqlite-driver';

type Args = SQLiteBindValue[];
type Callback = (result: { value: unknown } | { error: unknown }) => void;
type Dispatcher = { call: (method: string, args: unknown[], callback: Callback) => void };

/** The calls that our use of WatermelonDB makes. Resetting the database is left out on purpose. */
function methods(driver: SqliteDriver): Record<string, (...args: never[]) => Promise<unknown>> {
  return {
    initialize: async (_name: string, wanted: number) => {
      const databaseVersion = await driver.version();
      if (databaseVersion > wanted) throw new NewerDatabaseError(`The database has version ${databaseVersion}.`);
      if (databaseVersion === wanted) return { code: 'ok' };
      return { code: databaseVersion === 0 ? 'schema_needed' : 'migrations_needed', databaseVersion };
    },
    setUpWithSchema: (_name: string, sql: string, version: number) => driver.changeSchema(sql, 0, version),
    setUpWithMigrations: (_name: string, sql: string, from: number, to: number) => driver.changeSchema(sql, from, to),
    query: (_table: string, sql: string, args: Args) => driver.rows(sql, args),
    unsafeQueryRaw: (sql: string, args: Args) => driver.rows(sql, args),
    batch: (operations: [cache: number, table: string | null, sql: string, runs: Args[]][]) =>
      driver.batch(operations.map(([, , sql, runs]) => ({ sql, runs }))),
  };
}

export const getDispatcherType = (): string => 'expo-sqlite';

export function makeDispatcher(_type: string, _tag: number, name: string): Dispatcher {
  const opened = SqliteDriver.open(name).then(methods);
  let previous: Promise<unknown> = Promise.resolve();
  return {
    call: (method, args, callback) => {
      previous = previous
        .then(async () => {
          const call = (await opened)[method];
          if (!call) throw new Error(`The SQLite dispatcher has no ${method}.`);
          return call(...(args as never[]));
        })
        .then(
          (value) => callback({ value }),
          (error: unknown) => callback({ error }),
        );
    },
  };
}
