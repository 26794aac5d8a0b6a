import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import {
  CATALOGUE_PATH,
  surahPath,
  timingsPath,
  findRecording,
  type Catalogue,
  type ListedReciter,
} from '@/domain/audio/catalogue';
import type { TimingRecord } from '@/domain/audio/timings';
import { RECITERS, type SourceReciter } from '@/domain/audio/reciters';
import { ayahsIn, FIRST_AYAH } from '@/domain/quran/ayah';
import type { Surah } from '@/domain/quran/surah';
import { forgetFetched, readAyahs, type Importing } from './ayah-files';
import { joinParts } from './join';
import { writeWhole } from './write-whole';

const readJson = <T>(path: string): T | undefined =>
  existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined;

export const readCatalogue = (library: string): ListedReciter[] =>
  readJson<Catalogue>(join(library, CATALOGUE_PATH))?.reciters ?? [];

export function hasSurah(library: string, { id }: SourceReciter, { number }: Surah): boolean {
  const listed = findRecording(
    readCatalogue(library).find((reciter) => reciter.id === id),
    number,
  );
  return (
    !!listed && statSync(join(library, surahPath(id, number)), { throwIfNoEntry: false })?.size === listed.sizeBytes
  );
}

/** Writes the surah, then its timings, and last its line in the catalogue: what is listed is whole. */
export async function importSurah(
  importing: Importing,
  reciter: SourceReciter,
  surah: Surah,
  onAyah?: () => void,
): Promise<void> {
  const { library } = importing;
  const { sourceFolder: folder, ...named } = reciter;
  const ayahs = ayahsIn(surah);
  const basmala = surah.opensWithBasmala ? await readAyahs(importing, folder, [FIRST_AYAH]) : [];
  const { bytes, endsMs } = await joinParts([...basmala, ...(await readAyahs(importing, folder, ayahs, onAyah))]);
  writeWhole(join(library, surahPath(reciter.id, surah.number)), bytes);

  const timingsFile = join(library, timingsPath(reciter.id));
  const others = (readJson<TimingRecord[]>(timingsFile) ?? []).filter(
    ({ ayahId }) => ayahId < surah.first || ayahId > surah.last,
  );
  const timings = ayahs.map((ayahId, index) => {
    const part = index + basmala.length;
    return { ayahId, startMs: endsMs[part - 1] ?? 0, endMs: endsMs[part]! };
  });
  writeWhole(timingsFile, JSON.stringify([...others, ...timings].sort((one, other) => one.ayahId - other.ayahId)));

  const catalogue = new Map(readCatalogue(library).map((listed) => [listed.id, listed]));
  const recording = {
    surahId: surah.number,
    sizeBytes: bytes.length,
    md5: createHash('md5').update(bytes).digest('hex'),
    durationMs: endsMs.at(-1)!,
  };
  const kept = catalogue.get(reciter.id)?.surahs.filter(({ surahId }) => surahId !== surah.number) ?? [];
  catalogue.set(reciter.id, {
    ...named,
    surahs: [...kept, recording].sort((one, other) => one.surahId - other.surahId),
  });
  const rank = ({ id }: ListedReciter): number => RECITERS.findIndex((known) => known.id === id);
  writeWhole(
    join(library, CATALOGUE_PATH),
    JSON.stringify({ reciters: [...catalogue.values()].sort((one, other) => rank(one) - rank(other)) }),
  );
  // The basmala stays, as every other surah needs it.
  forgetFetched(
    importing,
    folder,
    ayahs.filter((ayah) => ayah !== FIRST_AYAH),
  );
}
