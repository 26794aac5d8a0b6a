import { t } from '@lingui/core/macro';
import { atom } from 'jotai';
import { soleInstance } from '@/device/sole-instance';
import { showNotice } from '../notices';
import { store } from '../store';
import type { Connection } from './connection';

export type DatabaseState = 'opening' | 'open' | 'newer' | 'unreadable';

export const databaseStateAtom = atom<DatabaseState>('opening');

let opening: Promise<Connection | undefined> | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

/** WatermelonDB and SQLite load here, on first use, so that the first page does not wait for them. */
async function open(): Promise<Connection | undefined> {
  try {
    const [{ connect }] = await Promise.all([import('./connection'), soleInstance.claim(() => lastTurn)]);
    const connection = await connect('quran-reader');
    store.set(databaseStateAtom, connection === 'newer' ? 'newer' : 'open');
    return connection === 'newer' ? undefined : connection;
  } catch (error) {
    console.warn('The database did not open.', error);
    store.set(databaseStateAtom, 'unreadable');
    return undefined;
  }
}

/** Runs `work` after all work queued before it. It gets no connection when the database would not open. */
export function withDatabase<T>(work: (connection: Connection | undefined) => Promise<T>): Promise<T> {
  const turn = lastTurn.then(() => (opening ??= open())).then(work);
  lastTurn = turn.catch(() => {});
  return turn;
}

export function reportFailedSave(error: unknown): void {
  console.warn('A change was not saved.', error);
  const isFull = /full|quota|space/i.test(String(error));
  showNotice({
    isFailure: true,
    message: isFull
      ? t`That was not saved because the device’s storage is full. Free some space and try again.`
      : t`That was not saved. Please try again, and check that the device has free space.`,
  });
}
