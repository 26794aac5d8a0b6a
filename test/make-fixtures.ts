// Run with `npx tsx test/make-fixtures.ts`. Once a version is released, its fixtures are never made again.
import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { databaseBytes, importFile, saveBackup } from '../e2e/support/backup';
import { handler, listen } from '../server/server';
import { SAMPLE_BACKUP } from './sample-backup';
import { makeTestBuild } from './test-build';
import { TEST_FOLDERS } from './test-folders';
import { launchOptions } from '../scripts/browser';
import { runTool } from '../scripts/run-tool';

const USER_VERSION_AT = 60;

await makeTestBuild();
const server = await listen(handler(TEST_FOLDERS));
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ baseURL: server.url, serviceWorkers: 'block' });

await importFile(page, SAMPLE_BACKUP);
await page.getByRole('button', { name: 'Done' }).click();
await page.getByRole('switch', { name: 'Include my location' }).click();
const backup = await saveBackup(page);
const database = await databaseBytes(page);

const folder = `test/fixtures/database-${database.readUInt32BE(USER_VERSION_AT)}-backup-${JSON.parse(backup).version}`;
mkdirSync(folder, { recursive: true });
writeFileSync(`${folder}/backup.json`, backup);
writeFileSync(`${folder}/quran-reader.db`, database);
runTool('prettier', '--write', `${folder}/backup.json`);
console.log(`Wrote ${folder}`);
await browser.close();
await server.close();
