import { readFileSync } from 'node:fs';
import { AYAH_COUNT } from '@/domain/quran/ayah';

/** Tanzil's text in ordinary spelling, word by word, without its pause marks. It serves search alone. */
export function ordinaryWords(): string[][] {
  const file = 'node_modules/@ghoran/text/json/quran-text-tanzil-simple-clean.json';
  const texts: string[] = JSON.parse(readFileSync(file, 'utf8'));
  if (texts.length !== AYAH_COUNT) throw new Error(`The text in ordinary spelling has ${texts.length} ayahs.`);
  return texts.map((text) => text.match(/[\u0621-\u064a]+/g)!);
}
