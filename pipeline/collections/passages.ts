import { integer, minValue, number, optional, pipe, strictObject, string, type InferOutput } from 'valibot';
import type { AyahWords } from '@/domain/collections/item';
import { ayahKey, ayahsIn, parseAyahKey, type AyahId } from '@/domain/quran/ayah';
import { quranSource } from '../quran/source';

export const countSchema = pipe(number(), integer(), minValue(1));

/** Words of the Quran as a data file names them. Without word numbers, the ayahs are whole. */
export const rangeSchema = strictObject({
  from: string(),
  firstWord: optional(countSchema),
  to: optional(string()),
  lastWord: optional(countSchema),
});
export type WordRange = InferOutput<typeof rangeSchema>;

export function ayahNamed(key: string): AyahId {
  const ayah = parseAyahKey(key);
  if (!ayah) throw new Error(`There is no ayah ${key}.`);
  return ayah;
}

export function wordsAcross(ayahs: readonly AyahId[], firstWord = 1, lastWord?: number): AyahWords[] {
  return ayahs.map((ayah, index) => {
    const { words } = quranSource()[ayah - 1]!;
    const fromWord = index === 0 ? firstWord : 1;
    const toWord = (index === ayahs.length - 1 ? lastWord : undefined) ?? words.length;
    if (fromWord > toWord || toWord > words.length) {
      throw new Error(`Ayah ${ayahKey(ayah)} has no words ${fromWord} to ${toWord}.`);
    }
    return { ayah, fromWord, toWord, text: words.slice(fromWord - 1, toWord).join(' ') };
  });
}

export function wordsIn({ from, to = from, firstWord, lastWord }: WordRange): AyahWords[] {
  const [first, last] = [ayahNamed(from), ayahNamed(to)];
  if (last < first) throw new Error(`Ayah ${to} comes before ${from}.`);
  return wordsAcross(ayahsIn({ first, last }), firstWord, lastWord);
}
