import { act } from '@testing-library/react-native';

// These look their modules up on each call, so that they reach the app that is running after a restart.

export async function importBackup(file, replacing = []) {
  const { previewFile, importFound } = require('@/services/backup/import-file');
  const text = typeof file === 'string' ? file : JSON.stringify(file);
  return act(async () => {
    const preview = await previewFile({ sizeBytes: text.length, text: async () => text });
    return { ...preview, isImported: await importFound(preview.found, new Set(replacing)) };
  });
}

/** The backup as an object, without its time and with its bookmarks in a fixed order. */
export async function exportBackup(withPlace = true) {
  const text = await act(() => require('@/services/backup/make-backup').makeBackup({ withPlace }));
  return comparable(JSON.parse(text));
}

export function comparable({ savedAt, bookmarks, ...backup }) {
  const key = ({ kind, ayah, endAyah }) => [kind, ayah, endAyah].join();
  return { ...backup, bookmarks: [...bookmarks].sort((one, other) => key(one).localeCompare(key(other))) };
}

/** Every row of the fake device's database, as SQLite has it. */
export function dumpDatabase(name = 'quran-reader.db') {
  const file = require('expo-sqlite').databases.get(name);
  const tables = file.all("select name from sqlite_master where type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, file.all(`select * from "${name}" order by 1`)]));
}
