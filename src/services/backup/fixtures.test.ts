import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { databases } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';
import { comparable, exportBackup, importBackup } from '@test/import-and-export';
import { wipeServices } from '@test/restart-services';
import { BACKUP_VERSION } from '@/domain/backup/own-format';
import { SCHEMA } from '../db/schema';

const FIXTURES = 'test/fixtures';
const scratch = mkdtempSync(join(tmpdir(), 'fixtures-'));
afterAll(() => rmSync(scratch, { recursive: true }));

test('this version has its fixtures', () => {
  expect(readdirSync(FIXTURES)).toContain(`database-${SCHEMA.version}-backup-${BACKUP_VERSION}`);
});

describe.each(readdirSync(FIXTURES))('%s', (name) => {
  const text = readFileSync(join(FIXTURES, name, 'backup.json'), 'utf8');
  const { version, ...saved } = comparable(JSON.parse(text));

  test('its backup imports whole', async () => {
    wipeServices();
    expect(await importBackup(text)).toMatchObject({ skipped: [], isImported: true });
    expect(await exportBackup()).toMatchObject(saved);
  });

  test('its database opens whole, with every column of today’s tables', async () => {
    copyFileSync(join(FIXTURES, name, 'quran-reader.db'), join(scratch, name));
    const file = new Database(join(scratch, name));
    wipeServices();
    databases.set('quran-reader.db', file);
    // The place is never in the database.
    const { place, ...values } = saved.values;
    expect(await exportBackup()).toMatchObject({ ...saved, values });
    for (const table of SCHEMA.tables) {
      const columns = file.all(`pragma table_info(${table.name})`).map((column) => column.name);
      expect(columns).toEqual(expect.arrayContaining(Object.keys(table.columns)));
    }
  });
});
