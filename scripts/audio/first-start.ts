import { RECITERS } from '@/domain/audio/reciters';
import { SURAHS } from '@/domain/quran/surah';
import { settings } from '../settings';
import { canReach, type Importing } from './ayah-files';
import { importRabbanas, readRabbanaIndex } from './import-rabbanas';
import { importSurah, readCatalogue } from './import-surah';

const FIRST_SURAHS = SURAHS.filter(({ number }) => number === 1 || number >= 112);

const importing: Importing = { source: settings.recitationSource, library: settings.audioLibrary, retryWaitsMs: [500] };

let reaching: Promise<boolean> | undefined;

function isSourceThere(): Promise<boolean> {
  return (reaching ??= canReach(importing.source).then((isThere) => {
    if (!isThere) {
      console.warn(`${importing.source} cannot be reached, so no recitation was fetched.`);
      console.warn('Later, start again for the Rabbanas, and run `npm run audio -- alafasy` for a whole reciter.');
    }
    return isThere;
  }));
}

/** Says whether the library now has the Rabbana audio. */
export async function fetchRabbanas(): Promise<boolean> {
  if (readRabbanaIndex(importing.library)) return true;
  if (!(await isSourceThere())) return false;
  console.log('Fetching the Rabbana audio…');
  const isImported = await importRabbanas(importing);
  if (!isImported) console.warn('The source has no reciter with all the Rabbana ayahs.');
  return isImported;
}

/** Gives an empty library a few short surahs of each reciter that the source has. */
export async function fetchFirstRecitations(): Promise<void> {
  await fetchRabbanas();
  if (readCatalogue(importing.library).length > 0 || !(await isSourceThere())) return;
  for (const reciter of RECITERS) {
    try {
      for (const surah of FIRST_SURAHS) await importSurah(importing, reciter, surah);
      console.log(`Added surahs 1 and 112-114 of ${reciter.id}.`);
    } catch (error) {
      console.log(`Left out ${reciter.id} (${(error as Error).message}).`);
    }
  }
}
