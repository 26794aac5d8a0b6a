import { Database } from 'node-sqlite3-wasm';

/** The fake device's databases by name. They are real SQLite, and outlive `restartApp`. */
export const databases = new Map<string, Database>();

export async function openDatabaseAsync(name: string) {
  if (!databases.has(name)) databases.set(name, new Database());
  const database = databases.get(name)!;
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, args) => database.run(sql, args),
    getAllAsync: async (sql, args) => database.all(sql, args),
    closeAsync: async () => {},
  };
}
