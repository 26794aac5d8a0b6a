import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { findReciter } from '@/domain/audio/reciters';
import { ayahsIn } from '@/domain/quran/ayah';
import { SURAHS } from '@/domain/quran/surah';
import { RABBANA_RANGES } from '../pipeline/collections/rabbana-ranges';
import { importRabbanas, readRabbanaIndex } from '../scripts/audio/import-rabbanas';
import { importSurah } from '../scripts/audio/import-surah';
import { buildWeb } from '../scripts/web-build';
import { TEST_FOLDERS } from './test-folders';
import { writeToneSource } from './tones';

const LIBRARY = { husary: [1, 2, 9, 67, 112, 113, 114], ghamdi: [1, 112, 113, 114] };

/** The tests' own audio library and web build, made by the same steps as a user's. */
export async function makeTestBuild() {
  const importing = { source: resolve('.build/tones'), library: TEST_FOLDERS.audio };
  if (!existsSync(importing.library) || !readRabbanaIndex(importing.library)) {
    for (const [id, numbers] of Object.entries(LIBRARY)) {
      const reciter = findReciter(id);
      const surahs = SURAHS.filter(({ number }) => numbers.includes(number));
      const ayahs = [...surahs.flatMap(ayahsIn), ...RABBANA_RANGES.flatMap((range) => range.ayahs)];
      await writeToneSource(join(importing.source, reciter.sourceFolder), ayahs);
      for (const surah of surahs) await importSurah(importing, reciter, surah);
    }
    await importRabbanas(importing);
  }
  await buildWeb(TEST_FOLDERS.app, TEST_FOLDERS.audio);
}

if (process.argv[1] === import.meta.filename) await makeTestBuild();
