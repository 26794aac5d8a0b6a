import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RABBANA_FOLDER, type RabbanaIndex } from '@/domain/audio/catalogue';
import { RECITERS } from '@/domain/audio/reciters';
import { RABBANA_RANGES, type RabbanaRange } from '../../pipeline/collections/rabbana-ranges';
import { forgetFetched, Missing, readAyahs, type Importing } from './ayah-files';
import { cut } from './cut';
import { joinParts } from './join';
import { decode, durationMs, encode, type Mp3 } from './mp3';
import { writeWhole } from './write-whole';

/** The cut times were aligned to this reciter's files, and fit no other's. */
const TIMED_RECITER = 'alafasy';

const indexPath = (library: string): string => join(library, RABBANA_FOLDER, 'index.json');

export function readRabbanaIndex(library: string): RabbanaIndex | undefined {
  return existsSync(indexPath(library)) ? JSON.parse(readFileSync(indexPath(library), 'utf8')) : undefined;
}

/** Only the dua's words, or undefined where a time lies outside its file and the whole ayah has to do. */
async function trimmed(
  parts: readonly Mp3[],
  { firstWord, lastWord, cutMs }: RabbanaRange,
): Promise<Mp3[] | undefined> {
  const fromMs = firstWord > 1 ? cutMs[0] : undefined;
  const toMs = lastWord === undefined ? undefined : cutMs[1];
  if ((fromMs ?? 0) >= durationMs(parts[0]!) || (toMs ?? 0) > durationMs(parts.at(-1)!)) return undefined;
  const cutParts: Mp3[] = [];
  for (const [index, part] of parts.entries()) {
    const [from, to] = [index === 0 ? fromMs : undefined, index === parts.length - 1 ? toMs : undefined];
    cutParts.push(
      from === undefined && to === undefined ? part : await encode(cut(await decode(part), from, to), part),
    );
  }
  return cutParts;
}

/** From the first reciter of whom the source has all the ayahs. Says whether there was one. */
export async function importRabbanas(importing: Importing): Promise<boolean> {
  const ayahs = [...new Set(RABBANA_RANGES.flatMap((range) => range.ayahs))];
  for (const { id, sourceFolder: folder } of RECITERS) {
    const files = await readAyahs(importing, folder, ayahs).catch((error: unknown) => {
      // A passing fault must not settle the build on a lesser choice.
      if (!(error instanceof Missing)) throw error;
    });
    if (!files) continue;
    const clips = [];
    for (const [index, range] of RABBANA_RANGES.entries()) {
      const whole = range.ayahs.map((ayah) => files[ayahs.indexOf(ayah)]!);
      const cutParts = id === TIMED_RECITER ? await trimmed(whole, range) : undefined;
      const file = `rabbana${index + 1}.mp3`;
      writeWhole(join(importing.library, RABBANA_FOLDER, file), (await joinParts(cutParts ?? whole)).bytes);
      clips.push({ file, isWholeAyah: !cutParts });
    }
    writeWhole(indexPath(importing.library), JSON.stringify({ reciterId: id, clips } satisfies RabbanaIndex));
    forgetFetched(importing, folder, ayahs);
    return true;
  }
  return false;
}
