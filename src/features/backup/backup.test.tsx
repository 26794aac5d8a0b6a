import { fireEvent, screen } from '@testing-library/react-native';
import { exportBackup, importBackup } from '@test/import-and-export';
import { reinstallApp, settle } from '@test/render-app';
import { SAMPLE_BACKUP } from '@test/sample-backup';
import { offerFile, pickFile } from '@/device/pick-file';
import { saveFile } from '@/device/save-file';

async function press(element) {
  fireEvent.press(element);
  await settle();
}
const button = (name) => screen.getByRole('button', { name });

async function pick(file, sizeBytes?) {
  offerFile(typeof file === 'string' ? file : JSON.stringify(file), sizeBytes);
  await press(screen.getByTestId('import-backup'));
}

const THEIRS = {
  tags: [{ id: 1, name: 'Hifz' }],
  bookmarks: [{ sura: 3, ayah: 8, tags: [1] }, { page: 77 }, { sura: 112, ayah: 1 }, { sura: 1, ayah: 9 }],
  recentPages: [{ page: 604, timestamp: 1_704_067_200 }],
};

test('an import is previewed first, and shows at once in a list that was already open', async () => {
  await reinstallApp('/bookmarks');
  await press(button('Import from another app'));
  await pick(THEIRS);
  for (const text of [
    'Bookmarks from Quran for Android',
    /3 to add/,
    /^Page 604/,
    '1 row skipped',
    'This ayah does not exist',
    '1:9',
  ])
    expect(screen.getByText(text)).toBeVisible();
  expect((await exportBackup()).bookmarks).toEqual([]);

  await press(screen.getByTestId('confirm-import'));
  await press(button('Show bookmarks'));
  for (const id of ['3-8', 'page-77', '112-1']) expect(screen.getByTestId(`bookmark-${id}`)).toBeVisible();
  expect((await exportBackup()).values).toEqual({ 'reading-place': 6222 });
});

test('what the user set is replaced only where they say so', async () => {
  await reinstallApp('/settings/backup');
  const [theirs] = SAMPLE_BACKUP.bookmarks;
  const mine = { bookmarks: [{ ...theirs, note: 'mine' }], lists: {}, values: { theme: 'night', 'reading-place': 8 } };
  await importBackup({ ...SAMPLE_BACKUP, ...mine });
  await pick(SAMPLE_BACKUP);
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
  expect(screen.getByText('Yours will be kept: Page 2 · Al-Baqarah 2:1')).toBeVisible();
  await press(screen.getByRole('switch', { name: /^Reading place/ }));
  await press(screen.getByTestId('confirm-import'));

  const after = await exportBackup();
  expect(after.values).toEqual({ ...SAMPLE_BACKUP.values, theme: 'night' });
  expect(after.bookmarks[0].note).toBe('mine');
});

test.each(
  [
    [/cut short/, JSON.stringify(SAMPLE_BACKUP).slice(0, -40)],
    [/not a backup/, 'Dear diary'],
    [/newer version/, { ...SAMPLE_BACKUP, version: 2 }],
    [/over 20 MB/, SAMPLE_BACKUP, 20 * 1024 * 1024 + 1],
  ].map(([cause, file, size]) => ({ cause, file, size })),
)('a file is refused as $cause, and changes nothing', async ({ cause, file, size }) => {
  await reinstallApp('/settings/backup');
  await pick(file, size);
  expect(screen.getByRole('alert')).toHaveTextContent(cause);
  expect(screen.queryByTestId('confirm-import')).toBeNull();
  expect(await exportBackup()).toMatchObject({ bookmarks: [], values: {} });
});

test('a picker that fails, and a backup that cannot be written, are told', async () => {
  await reinstallApp('/settings/backup');
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  pickFile.mockRejectedValueOnce(new Error('The provider is offline.'));
  await press(screen.getByTestId('import-backup'));
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  saveFile.mockRejectedValueOnce(new Error('ENOSPC (No space left on device)'));
  await press(button('Save a backup'));
  expect(screen.getByTestId('notice')).toHaveTextContent(/storage is full/);
  warn.mockRestore();
});

test('the place goes in only if ticked, and a restore without it asks for one', async () => {
  await reinstallApp('/settings/backup');
  await importBackup(SAMPLE_BACKUP);
  await press(button('Save a backup'));
  const without = saveFile.mock.lastCall[0].text;
  expect(without).not.toMatch(/Lahore|31\.5|74\.3|Asia\//);
  await press(screen.getByRole('switch', { name: /^Include my location/ }));
  await press(button('Save a backup'));
  expect(JSON.parse(saveFile.mock.lastCall[0].text).values.place).toEqual(SAMPLE_BACKUP.values.place);

  await reinstallApp('/settings/backup');
  await pick(without);
  await press(screen.getByTestId('confirm-import'));
  expect(button(/^Set your location/)).toBeVisible();
});
