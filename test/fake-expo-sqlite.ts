import { Database } from 'node-sqlite3-wasm';

/** The fake device's databases by name. They are real SQLite, and outlive `restartApp`. */
export const databases = new Map<string, Database>();

let process = { callsLeft: Infinity };

/** The app's process dies after this many more calls: it gets no answer to any later one. */
export function dieAfterCalls(count: number) {
  process.callsLeft = count;
}

/** As SQLite does on the next opening, this undoes a transaction that the dead process left unfinished. */
export function killProcess() {
  process.callsLeft = 0;
  process = { callsLeft: Infinity };
  for (const database of databases.values()) if (database.inTransaction) database.exec('rollback');
}

export async function openDatabaseAsync(name: string) {
  if (!databases.has(name)) databases.set(name, new Database());
  const [database, owner] = [databases.get(name)!, process];
  const call = async (work) => (owner.callsLeft-- > 0 ? work() : new Promise(() => {}));
  return {
    execAsync: (sql) => call(() => database.exec(sql)),
    runAsync: (sql, args) => call(() => database.run(sql, args)),
    getAllAsync: (sql, args) => call(() => database.all(sql, args)),
    closeAsync: async () => {},
  };
}
