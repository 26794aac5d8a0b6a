import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';

/** On the backup screen. */
export async function pickFile(page: Page, file: object | string, name = 'picked.backup'): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('import-backup').click();
  const buffer = Buffer.from(typeof file === 'string' ? file : JSON.stringify(file));
  await (await choosing).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function confirmImport(page: Page): Promise<void> {
  await page.getByTestId('confirm-import').click();
  await expect(page.getByText('Import finished')).toBeVisible({ timeout: 60_000 });
}

export async function importFile(page: Page, file: object | string): Promise<void> {
  await page.goto('/settings/backup');
  await pickFile(page, file);
  await confirmImport(page);
}

/** On the backup screen. Gives the text of the download. */
export async function saveBackup(page: Page): Promise<string> {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  return readFileSync(await (await downloading).path(), 'utf8');
}

/** A file of QuranApp with so many different ranges of Al-Baqarah, from the `from`th on. */
export function manyBookmarks(count: number, from = 0): object {
  const bookmarks = [];
  for (let tvn = 2; tvn <= 286; tvn++) {
    for (let fvn = 1; fvn < tvn; fvn++)
      bookmarks.push({ cn: 2, fvn, tvn, dt: '2025-01-01 05:00:00', nt: `Note ${fvn}` });
  }
  return { version: 1, bookmarks: bookmarks.slice(from, from + count) };
}

/** expo-sqlite keeps each database in a file of a pool, after a header that begins with its path. */
const POOL_HEADER_BYTES = 4096;

/** From a page that is not the app, once SQLite has let go: overwrites bytes of the database, and gives all of it. */
export async function databaseBytes(page: Page, { at = 0, bytes = [] as number[] } = {}): Promise<Buffer> {
  await page.goto('/icon-192.png');
  const read = async ({ at, bytes, header }: { at: number; bytes: number[]; header: number }) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if (
        handle.kind !== 'file' ||
        !(await (await handle.getFile()).slice(0, 512).text()).includes('quran-reader.db\0')
      )
        continue;
      const writing = await handle.createWritable({ keepExistingData: true });
      await writing.write({ type: 'write', position: header + at, data: new Uint8Array(bytes) });
      await writing.close();
      return [...new Uint8Array(await (await handle.getFile()).slice(header).arrayBuffer())];
    }
  };
  let content: number[] | undefined;
  await expect(async () => (content = await page.evaluate(read, { at, bytes, header: POOL_HEADER_BYTES }))).toPass();
  return Buffer.from(content!);
}
