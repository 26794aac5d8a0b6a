import { findReciter, RECITERS } from '@/domain/audio/reciters';
import { fail } from '../fail';
import { settings } from '../settings';
import { hasSurah, importSurah } from './import-surah';
import { findObstacle } from './obstacle';
import { parseSurahList } from './surah-list';

const BAR_WIDTH = 30;

function showProgress(share: number, note: string): void {
  const bar = '#'.repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '.');
  if (process.stdout.isTTY) process.stdout.write(`\r\x1b[K[${bar}] ${Math.floor(share * 100)}% ${note}`);
}

function report(line: string): void {
  console.log(`${process.stdout.isTTY ? '\r\x1b[K' : ''}${line}`);
}

/** The `audio <reciter> [surahs]` command. */
export async function addRecitation([id = '', ...list]: readonly string[]): Promise<void> {
  const importing = { source: settings.recitationSource, library: settings.audioLibrary };
  const reciter =
    findReciter(id.trim().toLowerCase()) ??
    fail(
      `Name a reciter and, for fewer than all, the surahs: ghamdi 1,112-114\nReciters: ${RECITERS.map((known) => known.id).join(', ')}`,
    );
  const asked =
    parseSurahList(list.join(' ')) ??
    fail(`"${list.join(' ')}" is no list of surahs from 1 to 114, such as 1,112-114.`);
  const wanted = asked.filter((surah) => !hasSurah(importing.library, reciter, surah));
  const obstacle = wanted.length > 0 && (await findObstacle(importing));
  if (obstacle) fail(obstacle);

  const total = wanted.reduce((sum, { ayahCount }) => sum + ayahCount, 0);
  const failed: number[] = [];
  let before = 0;
  for (const surah of wanted) {
    const name = `${surah.number} ${surah.nameTranslit}`;
    let read = 0;
    try {
      await importSurah(importing, reciter, surah, () => showProgress((before + ++read) / total, name));
      report(`Added ${name} (${Math.floor((100 * (before + read)) / total)}%)`);
    } catch (error) {
      failed.push(surah.number);
      report(`Could not get ${name}: ${(error as Error).message}`);
    }
    before += surah.ayahCount;
  }
  report(
    `${wanted.length - failed.length} added, ${asked.length - wanted.length} already there, ${failed.length} missing.`,
  );
  if (failed.length > 0) fail(`Missing: ${failed.join(',')}. The same command takes up where this one left off.`);
}
