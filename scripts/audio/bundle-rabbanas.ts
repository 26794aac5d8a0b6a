import { cpSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { RABBANA_FOLDER } from '@/domain/audio/catalogue';
import { rabbanaAssetTable } from '../../pipeline/rabbana-audio/asset-table';
import { settings } from '../settings';
import { fetchRabbanas } from './first-start';
import { readRabbanaIndex } from './import-rabbanas';

const FOLDER = 'assets/content/rabbana-audio';

/** Puts the Rabbana audio where a phone build picks it up, and says whether there was any. */
export async function bundleRabbanas(): Promise<boolean> {
  if (!(await fetchRabbanas())) return false;
  cpSync(join(settings.audioLibrary, RABBANA_FOLDER), FOLDER, { recursive: true });
  writeFileSync(join(FOLDER, 'assets.ts'), rabbanaAssetTable(readRabbanaIndex(settings.audioLibrary)));
  return true;
}
