import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { threeDigits } from '@/domain/audio/catalogue';
import { ayahRef, FIRST_AYAH, type AyahId } from '@/domain/quran/ayah';
import { encode } from '../scripts/audio/mp3';

export const TONE_FORMAT = { sampleRate: 22_050, channels: 1, bitrate: 32_000 };

/** An MP3 of one steady pitch, with a short silence at each end. Tones stand in for recitation in tests only. */
export async function tone(hertz: number, seconds: number, format = TONE_FORMAT) {
  const { sampleRate } = format;
  const samples = Float32Array.from({ length: seconds * sampleRate }, (_, index) => {
    const at = index / sampleRate;
    return at < 0.02 || at > seconds - 0.06 ? 0 : 0.3 * Math.sin(2 * Math.PI * hertz * at);
  });
  return Buffer.concat((await encode({ sampleRate, channelData: [samples] }, format)).frames);
}

/** Eight pitches, so that no ayah sounds like its neighbours. The basmala, 1:1, has one of its own. */
export const pitchOf = (id: AyahId) => (id === FIRST_AYAH ? 200 : 400 + 200 * (ayahRef(id).ayah % 8));

/** A recitation source in EveryAyah's layout. */
export async function writeToneSource(folder: string, ayahs: AyahId[], seconds = 1) {
  mkdirSync(folder, { recursive: true });
  const tones = new Map();
  for (const id of [FIRST_AYAH, ...ayahs]) {
    const { surah, ayah } = ayahRef(id);
    if (!tones.has(pitchOf(id))) tones.set(pitchOf(id), await tone(pitchOf(id), seconds));
    writeFileSync(join(folder, `${threeDigits(surah)}${threeDigits(ayah)}.mp3`), tones.get(pitchOf(id)));
  }
}
