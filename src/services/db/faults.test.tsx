import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { databases, killProcess } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';
import { dumpDatabase, exportBackup, importBackup } from '@test/import-and-export';
import { pass, press, reinstallApp, restartApp, settle } from '@test/render-app';
import { SAMPLE_BACKUP } from '@test/sample-backup';
import { fakeNotifications } from '@/device/notifications';
import { offerFile } from '@/device/pick-file';
import { quickStore, stored } from '@/device/quick-store';

const FILE = 'quran-reader.db';
const scratch = mkdtempSync(join(tmpdir(), 'faults-'));
afterAll(() => rmSync(scratch, { recursive: true }));
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

// The sample backup has reminders, and a notice that asks for their permission would take the place of the one tested.
fakeNotifications.permission = 'granted';

const notice = () => screen.getByTestId('notice');
async function go(link) {
  act(() => router.navigate(link));
  await settle();
}

test('an import into a full disk is told, changes nothing, and works once there is room', async () => {
  await reinstallApp('/bookmarks');
  const before = dumpDatabase();
  const bookmarks = [...SAMPLE_BACKUP.bookmarks, { kind: 'ayah', ayah: '1:1', note: 'x'.repeat(50_000) }];
  databases.get(FILE).exec('pragma max_page_count = 1');
  expect((await importBackup({ ...SAMPLE_BACKUP, bookmarks })).isImported).toBe(false);
  expect(notice()).toHaveTextContent(/storage is full/);
  expect(screen.getByText('No bookmarks yet.')).toBeVisible();
  expect([dumpDatabase(), stored.size]).toEqual([before, 0]);

  databases.get(FILE).exec('pragma max_page_count = 100000');
  await importBackup({ ...SAMPLE_BACKUP, bookmarks });
  expect(screen.getByTestId('bookmark-1-1')).toBeVisible();
});

test('an import that fails at its last statement keeps none of the earlier ones', async () => {
  await reinstallApp('/bookmarks');
  const before = dumpDatabase();
  databases.get(FILE).exec("create trigger fault before insert on settings begin select raise(fail, 'I/O error'); end");
  expect((await importBackup(SAMPLE_BACKUP)).isImported).toBe(false);
  expect(notice()).toHaveTextContent(/not saved/);
  expect(dumpDatabase()).toEqual(before);
});

test('a bookmark that was not written is told, and never shown as added', async () => {
  await reinstallApp('/page/250');
  await exportBackup();
  databases.get(FILE).exec('pragma query_only = true');
  await press('Bookmark page');
  expect(notice()).toHaveTextContent(/not saved/);
  expect(screen.queryByRole('button', { name: 'Remove page bookmark' })).toBeNull();
});

test('a count that was not written is told', async () => {
  await reinstallApp('/tasbeeh');
  jest.spyOn(quickStore, 'set').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  act(() => require('../tasbeeh').countTap());
  expect(notice()).toHaveTextContent(/storage is full/);
});

test.each(['{"id":"theme","json":"\\"ni', '{"id":"theme","json":"{","savedAt":1}', '7'])(
  'the app opens with %s for a setting',
  async (damaged) => {
    await reinstallApp('/settings');
    stored.set('value:theme', damaged);
    await restartApp('/settings');
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  },
);

/** Restarts on a copy of a populated database that `change` has been at. Gives a check that it is still as it was. */
async function restartOn(change, link) {
  await reinstallApp('/bookmarks');
  await importBackup({ ...SAMPLE_BACKUP, values: {} });
  const path = join(mkdtempSync(join(scratch, 'file-')), FILE);
  databases.get(FILE).run('vacuum into ?', [path]);
  const bytes = change(readFileSync(path));
  writeFileSync(path, bytes);
  databases.set(FILE, new Database(path));
  await restartApp(link);
  await pass(1000);
  return () => expect(readFileSync(path).equals(bytes)).toBe(true);
}

const USER_VERSION_AT = 63;
describe.each([
  { is: 'not a database', change: (bytes) => bytes.fill('?', 0, 4096), cause: /could not be opened/ },
  { is: 'cut short', change: (bytes) => bytes.subarray(0, 6000), cause: /could not be opened/ },
  { is: 'from a newer version', change: (bytes) => bytes.fill(99, USER_VERSION_AT, 64), cause: /newer version/ },
])('a file that is $is', ({ change, cause }) => {
  test('is kept while reading goes on, and a restore works and lasts', async () => {
    const expectKept = await restartOn(change, '/page/250');
    expect(await screen.findByTestId('mushaf-page-250')).toBeVisible();
    expect(notice()).toHaveTextContent(cause);
    await press('Close');
    await press('Bookmark page');
    expect(notice()).toHaveTextContent(cause);

    await press('Restore');
    expect(screen.queryByRole('button', { name: 'Save a backup' })).toBeNull();
    offerFile(JSON.stringify(SAMPLE_BACKUP));
    await press('Choose a file');
    await press('Import');
    await press('Show bookmarks');
    expect(await screen.findByTestId('bookmark-2-255')).toBeVisible();

    await restartApp('/bookmarks');
    expect(await screen.findByTestId('bookmark-2-255')).toBeVisible();
    expect(screen.queryByTestId('notice')).toBeNull();
    expect(require('../store').store.get(require('../reading-place').readingPlaceAtom)).toBe(1713);
    expectKept();
  });
});

test('going on without a backup rescues the tables that a damaged file still has', async () => {
  const damageFavourites = (bytes) => {
    const page = Math.floor(bytes.indexOf(SAMPLE_BACKUP.lists.favourites[0].id) / 4096);
    return bytes.fill('?', page * 4096, (page + 1) * 4096);
  };
  const expectKept = await restartOn(damageFavourites, '/collections/favourites');
  await press('Restore');
  await press('Go on without a backup');
  await press('Go on');
  expect(await exportBackup()).toMatchObject({ bookmarks: { length: 3 }, lists: { favourites: [] } });
  expectKept();
});

test('a file that failed only once is not set aside', async () => {
  await reinstallApp('/bookmarks');
  await importBackup(SAMPLE_BACKUP);
  killProcess();
  jest.spyOn(databases.get(FILE), 'all').mockImplementationOnce(() => {
    throw new Error('database is locked');
  });
  await restartApp('/bookmarks');
  await press('Restore');
  await press('Go on without a backup');
  await press('Go on');
  await go('/bookmarks');
  expect(screen.getByTestId('bookmark-2-255')).toBeVisible();
  expect([...databases.keys()]).toEqual([FILE]);
});

test('an error in one screen shows a way on, and takes no other screen down', async () => {
  const error = jest.spyOn(console, 'error').mockImplementation();
  await reinstallApp('/bookmarks');
  await importBackup({ ...SAMPLE_BACKUP, values: {} });
  databases.get(FILE).exec("update bookmarks set tags = 'not JSON'");
  await restartApp('/settings');
  await go('/bookmarks');
  expect(screen.getByText('This screen could not be shown')).toBeVisible();
  await press('Go to Home');
  expect(screen.getByTestId('continue-reading')).toBeVisible();
  await go('/page/250');
  expect(screen.getByTestId('mushaf-page-250')).toBeVisible();
  error.mockRestore();
});
