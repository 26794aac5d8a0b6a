import { createHash } from 'node:crypto';
import { CATALOGUE_PATH, surahPath, timingsPath } from '@/domain/audio/catalogue';
import { findReciter } from '@/domain/audio/reciters';
import { ayahsIn } from '@/domain/quran/ayah';
import { surah } from '@/domain/quran/surah';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { settle } from './render-app';

const BASMALA_MS = 3000;
const AYAH_MS = 5000;
const STATUS_MS = 50;

/** A library by path, for surahs by reciter, such as `{ ghamdi: [1, 112] }`. The recordings are text, not sound. */
function fakeLibrary(surahsByReciter, sizeOf = (_surahId) => 200_000) {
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

/** Plays on in the fake player, a status at a time as a phone would, and gives each stretch of the files heard. */
export async function listenFor(ms: number) {
  const { report, sound } = require('@/device/audio-player');
  const heard = [];
  let last;
  await act(async () => {
    for (let played = 0; played < ms && sound.isPlaying; played += STATUS_MS) {
      const { opensWithBasmala, ayahCount, number } = surah(Number(/(\d+)\.mp3$/.exec(sound.uri)[1]));
      const openingMs = opensWithBasmala ? BASMALA_MS : 0;
      const ayah = Math.floor((sound.positionMs - openingMs) / AYAH_MS) + 1;
      const name = sound.isMuted ? 'silence' : ayah < 1 ? 'basmala' : `${number}:${ayah}`;
      if (name !== last?.name || sound.positionMs < last.positionMs) heard.push(name);
      last = { name, positionMs: sound.positionMs };
      const positionMs = sound.positionMs + STATUS_MS;
      const hasEnded = positionMs >= openingMs + ayahCount * AYAH_MS;
      report({ positionMs, hasEnded, isPlaying: !hasEnded });
      // A cut or a change of file takes some promises to finish.
      if (hasEnded || positionMs % 1000 >= 900 || positionMs % 1000 === 0)
        await jest.requireActual('node:timers/promises').setImmediate();
    }
  });
  return heard;
}

/** By label or by text: a query by role takes seconds on a list of surahs. */
export async function press(name: string | RegExp) {
  fireEvent.press(screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1));
  await settle();
}
