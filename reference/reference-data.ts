import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

/** A path inside the folder of answer keys, such as `reference/quran/ayahs.json`. */
export function referencePath(path: string): string {
  const folder = process.env.REFERENCE_DATA;
  if (!folder) throw new Error('Set REFERENCE_DATA to the folder that holds the answer keys.');
  return resolve(folder, path);
}

export function readReference(path: string) {
  return JSON.parse(readFileSync(referencePath(path), 'utf8'));
}
