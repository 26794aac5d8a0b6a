import { RECITERS } from '@/domain/audio/reciters';
import { SURAHS } from '@/domain/quran/surah';
import { settings } from '../settings';
import { Missing, type Importing } from './ayah-files';
import { importRabbanas, readRabbanaIndex } from './import-rabbanas';
import { importSurah, readCatalogue } from './import-surah';
import { findObstacle } from './obstacle';

const FIRST_SURAHS = SURAHS.filter(({ number }) => number === 1 || number >= 112);

const fromSettings = (): Importing => ({
  source: settings.recitationSource,
  library: settings.audioLibrary,
  retryWaitsMs: [500],
  timeoutMs: 15_000,
});

/** A source that is out of reach or out of order never keeps the app from starting. */
async function tryFetching(importing: Importing, work: () => Promise<void>): Promise<void> {
  const problem =
    (await findObstacle(importing)) ??
    (await work().catch(({ message }: Error) => `Fetching from ${importing.source} failed: ${message}.`));
  if (!problem) return;
  console.warn(`${problem}\nEverything but the missing recitation works.`);
  console.warn(
    `Later, start again for the Rabbanas, and run \`${settings.audioCommand} alafasy\` for a whole reciter.`,
  );
}

async function addRabbanas(importing: Importing): Promise<void> {
  console.log('Fetching the Rabbana audio…');
  if (!(await importRabbanas(importing))) console.warn('The source has no reciter with all the Rabbana ayahs.');
}

async function addFirstSurahs(importing: Importing): Promise<void> {
  const lacking = [];
  for (const reciter of RECITERS) {
    try {
      for (const surah of FIRST_SURAHS) await importSurah(importing, reciter, surah);
      console.log(`Added surahs 1 and 112-114 of ${reciter.id}.`);
    } catch (error) {
      if (!(error instanceof Missing)) throw error;
      lacking.push(reciter.id);
    }
  }
  if (lacking.length > 0) console.log(`The source lacks those surahs for ${lacking.join(', ')}.`);
}

/** Says whether the library now has the Rabbana audio. */
export async function fetchRabbanas(importing = fromSettings()): Promise<boolean> {
  if (!readRabbanaIndex(importing.library)) await tryFetching(importing, () => addRabbanas(importing));
  return !!readRabbanaIndex(importing.library);
}

/** Gives an empty library the Rabbana audio, and a few short surahs of each reciter that the source has. */
export async function fetchFirstRecitations(importing = fromSettings()): Promise<void> {
  const [hasRabbanas, hasSurahs] = [!!readRabbanaIndex(importing.library), readCatalogue(importing.library).length > 0];
  if (hasRabbanas && hasSurahs) return;
  await tryFetching(importing, async () => {
    if (!hasRabbanas) await addRabbanas(importing);
    if (!hasSurahs) await addFirstSurahs(importing);
  });
}
