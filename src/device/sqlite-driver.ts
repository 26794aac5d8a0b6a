import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

/** One statement and the arguments of each of its runs. */
export type Statement = Readonly<{ sql: string; runs: SQLiteBindValue[][] }>;

export class NewerDatabaseError extends Error {}

/** Keeps a statement of several rows far below SQLite's limit of 32,766 arguments. */
const ROWS_PER_INSERT = 200;

/** Every call crosses to another thread, so rows are inserted many at a time. */
async function run(database: SQLiteDatabase, { sql, runs }: Statement): Promise<void> {
  const placeholders = /^insert .* values (\(.*\))$/.exec(sql)?.[1];
  const size = placeholders ? ROWS_PER_INSERT : 1;
  for (let start = 0; start < runs.length; start += size) {
    const rows = runs.slice(start, start + size);
    await database.runAsync(sql + `, ${placeholders}`.repeat(rows.length - 1), rows.flat());
  }
}

/** One connection. Its caller makes one call at a time. */
export class SqliteDriver {
  private constructor(private readonly database: SQLiteDatabase) {}

  static async open(name: string): Promise<SqliteDriver> {
    return new SqliteDriver(await openDatabaseAsync(`${name}.db`));
  }

  rows<Row>(sql: string, args: SQLiteBindValue[] = []): Promise<Row[]> {
    return this.database.getAllAsync<Row>(sql, args);
  }

  async version(): Promise<number> {
    const [row] = await this.rows<{ user_version: number }>('pragma user_version');
    return row?.user_version ?? 0;
  }

  /** Creates or migrates the tables, all or nothing. It refuses to start from another version, so it never resets. */
  async changeSchema(sql: string, from: number, to: number): Promise<void> {
    const version = await this.version();
    if (version !== from) throw new Error(`No migration leads from database version ${version} to ${to}.`);
    await this.inTransaction(() => this.database.execAsync(`${sql}; pragma user_version = ${to}`));
  }

  batch(statements: readonly Statement[]): Promise<void> {
    return this.inTransaction(async () => {
      for (const statement of statements) await run(this.database, statement);
    });
  }

  private async inTransaction(work: () => Promise<void>): Promise<void> {
    await this.database.execAsync('begin immediate');
    try {
      await work();
      await this.database.execAsync('commit');
    } catch (error) {
      // On a full disk SQLite has rolled back already, and the error of a second rollback would hide the cause.
      await this.database.execAsync('rollback').catch(() => {});
      throw error;
    }
  }
}
