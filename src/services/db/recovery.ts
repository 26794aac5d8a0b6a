import { soleInstance } from '@/device/sole-instance';
import type { Connection } from './connection';
import { moveToNewFile, reopenDatabase } from './database';
import { reportFailedSave } from './problems';
import { SCHEMA } from './schema';
import { reloadTables } from './stored-table';
import { mirrorStoredValues } from './stored-value';

async function catchUp(): Promise<void> {
  await Promise.all([reloadTables(), mirrorStoredValues()]);
}

/** A damaged file may still give up some of its tables. */
async function rescue(fresh: Connection, old: Connection | undefined): Promise<void> {
  if (!old) return;
  const changes = SCHEMA.tables.map(async (table) => ({ table, put: await old.read(table).catch(() => []) }));
  await fresh.write(await Promise.all(changes));
}

export async function retryDatabase(): Promise<void> {
  // In a browser only a new page gets a new SQLite.
  soleInstance.restart();
  await reopenDatabase();
  await catchUp();
}

/** Sets aside a database that cannot be used. False means that nothing changed, which the user has been told. */
export async function startNewDatabase(): Promise<boolean> {
  try {
    await moveToNewFile(rescue);
  } catch (error) {
    reportFailedSave(error);
    return false;
  }
  await catchUp();
  return true;
}
