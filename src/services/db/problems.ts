import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { atom } from 'jotai';
import { soleInstance } from '@/device/sole-instance';
import { dismissNotice, noticeAtom, showNotice, type Notice } from '../notices';
import { store } from '../store';

/** `stalled` is still opening, after longer than it should take. */
export type DatabaseState = 'opening' | 'stalled' | 'open' | 'newer' | 'unreadable';

export const databaseStateAtom = atom<DatabaseState>('opening');

let shown: Notice | undefined;

function noticeFor(state: DatabaseState): Notice | undefined {
  if (state === 'opening' || state === 'open') return undefined;
  if (state === 'stalled') {
    const message = t`Your bookmarks are slow to open. If this app is open in another tab, close that tab.`;
    return { message, action: { label: t`Try again`, run: soleInstance.restart } };
  }
  const message =
    state === 'newer'
      ? t`Your bookmarks are kept, but need a newer version of this app.`
      : t`Your bookmarks could not be opened. Nothing was deleted.`;
  return { message, action: { label: t`Restore`, run: () => router.navigate('/settings/backup') } };
}

/** Tells the user of a state that needs them, and takes the message back when it ends. */
export function setDatabaseState(state: DatabaseState): void {
  store.set(databaseStateAtom, state);
  if (shown && store.get(noticeAtom) === shown) dismissNotice();
  const notice = noticeFor(state);
  shown = notice && { ...notice, isFailure: true };
  if (shown) showNotice(shown);
}

export function reportFailedRead(error: unknown): undefined {
  console.warn('The database cannot be read.', error);
  setDatabaseState('unreadable');
}

export function reportFailedSave(error: unknown): void {
  console.warn('A change was not saved.', error);
  const state = /malformed|not a database/i.test(String(error)) ? 'unreadable' : store.get(databaseStateAtom);
  const isFull = /full|quota|space/i.test(String(error));
  if (!isFull && (state === 'newer' || state === 'unreadable')) return setDatabaseState(state);
  showNotice({
    isFailure: true,
    message: isFull
      ? t`That was not saved because the device’s storage is full. Free some space and try again.`
      : t`That was not saved. Please try again, and check that the device has free space.`,
  });
}
