import type { WordRef } from '../mushaf/layout';
import type { AyahId } from '../quran/ayah';

export type Hiding = Readonly<{ keepsFirstWords: boolean; revealed: ReadonlySet<string> }>;

export const wordKey = ({ ayah, word }: WordRef): string => `${ayah}-${word}`;

export function isHidden({ keepsFirstWords, revealed }: Hiding, word: WordRef): boolean {
  return !(keepsFirstWords && word.word === 1) && !revealed.has(String(word.ayah)) && !revealed.has(wordKey(word));
}

const withRevealed = (hiding: Hiding, key: string): Hiding => ({
  ...hiding,
  revealed: new Set(hiding.revealed).add(key),
});

export const revealWord = (hiding: Hiding, word: WordRef): Hiding => withRevealed(hiding, wordKey(word));

export const revealAyah = (hiding: Hiding, ayah: AyahId): Hiding => withRevealed(hiding, String(ayah));
