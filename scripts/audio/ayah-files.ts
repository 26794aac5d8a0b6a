import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { threeDigits } from '@/domain/audio/catalogue';
import { ayahRef, type AyahId } from '@/domain/quran/ayah';
import { parseMp3, type Mp3 } from './mp3';
import { writeWhole } from './write-whole';

/** `source` is a URL or a folder, laid out as `<folder>/SSSAAA.mp3`. */
export type Importing = Readonly<{
  source: string;
  library: string;
  retryWaitsMs?: readonly number[];
  timeoutMs?: number;
}>;

const REQUESTS_AT_ONCE = 4;

export const isUrl = (source: string): boolean => /^https?:\/\//.test(source);
const locate = (source: string, name: string): string => `${source.replace(/\/$/, '')}/${name}`;

function fileName(folder: string, id: AyahId): string {
  const { surah, ayah } = ayahRef(id);
  return `${folder}/${threeDigits(surah)}${threeDigits(ayah)}.mp3`;
}

/** Fetched files wait here until their surah is whole, which lets an interrupted import resume. */
const keptPath = (library: string, name: string): string => join(library, '.fetched', name);

export function forgetFetched({ library }: Importing, folder: string, ayahs: readonly AyahId[]): void {
  for (const ayah of ayahs) rmSync(keptPath(library, fileName(folder, ayah)), { force: true });
}

/** The source answers, and does not have the file. */
export class Missing extends Error {}

async function download({ source, library, timeoutMs = 120_000 }: Importing, name: string): Promise<Mp3> {
  const response = await fetch(locate(source, name), { signal: AbortSignal.timeout(timeoutMs) });
  const file = new Uint8Array(await response.arrayBuffer());
  if (response.status === 404) throw new Missing('not at the source');
  if (!response.ok) throw new Error(`the source answered ${response.status}`);
  const mp3 = await parseMp3(file);
  writeWhole(keptPath(library, name), file);
  return mp3;
}

async function read(importing: Importing, name: string): Promise<Mp3> {
  const { source, library, retryWaitsMs = [1000, 3000, 9000] } = importing;
  const path = isUrl(source) ? keptPath(library, name) : locate(source, name);
  if (existsSync(path)) return parseMp3(readFileSync(path));
  if (!isUrl(source)) throw new Missing('not at the source');
  for (let attempt = 0; ; attempt++) {
    try {
      return await download(importing, name);
    } catch (error) {
      if (error instanceof Missing || attempt === retryWaitsMs.length) throw error;
      await wait(retryWaitsMs[attempt]);
    }
  }
}

/** The ayahs' recordings, in order. It gives up at the first that cannot be had, and names it. */
export async function readAyahs(
  importing: Importing,
  folder: string,
  ayahs: readonly AyahId[],
  onRead = (): void => {},
): Promise<Mp3[]> {
  const parts: Mp3[] = [];
  const queue = [...ayahs.entries()];
  let failure: Error | undefined;
  async function work(): Promise<void> {
    while (!failure && queue.length > 0) {
      const [index, ayah] = queue.shift()!;
      const name = fileName(folder, ayah);
      await read(importing, name).then(
        (mp3) => void (parts[index] = mp3),
        (error: Error) => {
          failure ??= new (error instanceof Missing ? Missing : Error)(`${name}: ${error.message}`);
        },
      );
      onRead();
    }
  }
  await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
  if (failure) throw failure;
  return parts;
}
