import { quickStore } from '@/device/quick-store';
import { soleInstance } from '@/device/sole-instance';
import type { Connection } from './connection';
import { reportFailedRead, setDatabaseState } from './problems';

/** The number of the file in use. It is raised when one is set aside, since a browser cannot rename SQLite's files. */
const FILE_NUMBER = 'database-file';
const STALLED_AFTER_MS = 15_000;

let claiming: Promise<void> | undefined;
let opening: Promise<Connection | undefined> | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

function fileNumber(): number {
  try {
    return Number(quickStore.get(FILE_NUMBER) ?? 1);
  } catch {
    // The first file is the one in use unless it too has failed.
    return 1;
  }
}

/** WatermelonDB and SQLite load here, on first use, so that the first page does not wait for them. */
async function connectTo(number: number): Promise<Connection | 'newer'> {
  const [{ connect }] = await Promise.all([import('./connection'), (claiming ??= soleInstance.claim(() => lastTurn))]);
  return connect(number === 1 ? 'quran-reader' : `quran-reader-${number}`);
}

async function open(): Promise<Connection | undefined> {
  const watch = setTimeout(() => setDatabaseState('stalled'), STALLED_AFTER_MS);
  try {
    const connection = await connectTo(fileNumber());
    setDatabaseState(connection === 'newer' ? 'newer' : 'open');
    return connection === 'newer' ? undefined : connection;
  } catch (error) {
    return reportFailedRead(error);
  } finally {
    clearTimeout(watch);
  }
}

/** Runs `work` after all work queued before it. It gets no connection when the database would not open. */
export function withDatabase<T>(work: (connection: Connection | undefined) => Promise<T>): Promise<T> {
  const turn = lastTurn.then(() => (opening ??= open())).then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

export function reopenDatabase(): Promise<unknown> {
  return withDatabase(() => (opening = open()));
}

/** Goes on in a new file, which `fill` prepares. The old one is left as it is, and stays in use if this fails. */
export function moveToNewFile(fill: (fresh: Connection, old: Connection | undefined) => Promise<void>): Promise<void> {
  return withDatabase(async (old) => {
    // What kept it shut may have passed, and then there is nothing to leave behind.
    if (!old && (await (opening = open()))) return;
    const number = fileNumber() + 1;
    const fresh = await connectTo(number);
    if (fresh === 'newer') throw new Error('The next file is from a newer version too.');
    await fill(fresh, old);
    quickStore.set(FILE_NUMBER, String(number));
    opening = Promise.resolve(fresh);
    setDatabaseState('open');
  });
}
