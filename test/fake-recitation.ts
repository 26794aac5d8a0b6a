import { createHash } from 'node:crypto';
import { CATALOGUE_PATH, surahPath, timingsPath } from '@/domain/audio/catalogue';
import { findReciter } from '@/domain/audio/reciters';
import { ayahsIn } from '@/domain/quran/ayah';
import { surah } from '@/domain/quran/surah';

export const BASMALA_MS = 3000;
export const AYAH_MS = 5000;

/** A library by path, for surahs by reciter, such as `{ ghamdi: [1, 112] }`. The recordings are text, not sound. */
export function fakeLibrary(surahsByReciter, sizeOf = (_surahId) => 200_000) {
  const library = new Map();
  const reciters = Object.entries(surahsByReciter).map(([id, numbers]) => {
    const timings = [];
    const surahs = numbers.map((surahId) => {
      const body = ''.padEnd(sizeOf(surahId), `${id} recites surah ${surahId}. `);
      library.set(surahPath(id, surahId), body);
      let atMs = surah(surahId).opensWithBasmala ? BASMALA_MS : 0;
      for (const ayahId of ayahsIn(surah(surahId))) timings.push({ ayahId, startMs: atMs, endMs: (atMs += AYAH_MS) });
      return { surahId, sizeBytes: body.length, md5: createHash('md5').update(body).digest('hex'), durationMs: atMs };
    });
    library.set(timingsPath(id), JSON.stringify(timings));
    return { ...findReciter(id), surahs };
  });
  return library.set(CATALOGUE_PATH, JSON.stringify({ reciters }));
}

/** Makes the fake backend serve only this, to a device that is on Wi-Fi and has downloaded nothing. */
export function serveRecitation(surahsByReciter, sizeOf?) {
  const { served, requested } = require('@/device/audio-backend');
  const { disk } = require('@/device/recording-files');
  served.clear();
  for (const [path, body] of fakeLibrary(surahsByReciter, sizeOf)) served.set(`audio/${path}`, body);
  requested.length = 0;
  disk.files.clear();
  disk.freeBytes = 10e9;
  require('@/device/network').setConnection('unmetered');
}
