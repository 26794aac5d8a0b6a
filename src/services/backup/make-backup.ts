import { writeBackup, type Backup } from '@/domain/backup/own-format';
import { databaseStateAtom } from '../db/problems';
import { mirrorStoredValues } from '../db/stored-value';
import { store } from '../store';
import { PARTS } from './contents';

/** The text of a backup. Undefined if the database cannot be read, since a part must not pass for the whole. */
export async function makeBackup({ withPlace }: Readonly<{ withPlace: boolean }>): Promise<string | undefined> {
  await mirrorStoredValues();
  const parts = PARTS.filter(({ topic }) => withPlace || topic !== 'place');
  const saved = await Promise.all(parts.map((part) => part.save()));
  if (store.get(databaseStateAtom) !== 'open') return undefined;
  const backup: Backup = {
    bookmarks: saved.flatMap(({ bookmarks }) => bookmarks ?? []),
    lists: Object.assign({}, ...saved.map(({ lists }) => lists)),
    values: Object.assign({}, ...saved.map(({ values }) => values)),
  };
  return writeBackup(backup, Date.now());
}
