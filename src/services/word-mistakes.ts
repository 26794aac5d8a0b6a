import { atom } from 'jotai';
import { wordKey } from '@/domain/hifz/hiding';
import type { WordRef } from '@/domain/mushaf/layout';
import type { AyahId } from '@/domain/quran/ayah';
import type { PageNumber } from '@/domain/quran/page-number';
import { pageOf } from '@/domain/quran/pages';
import { storedTable } from './db/stored-table';
import { wordMistakesTable } from './db/tables/word-mistakes';

const table = storedTable(wordMistakesTable);

/** By `wordKey`. */
export const mistakesAtom = atom((get): ReadonlySet<string> => new Set(get(table.rowsAtom)?.map(({ id }) => id)));

/** The page of each mistake. */
export const mistakePagesAtom = atom(
  (get): readonly PageNumber[] => get(table.rowsAtom)?.map(({ ayahId }) => pageOf(ayahId as AyahId)) ?? [],
);

export async function toggleMistake(word: WordRef): Promise<void> {
  const id = wordKey(word);
  if ((await table.all()).some((row) => row.id === id)) await table.remove([id]);
  else await table.put([{ id, ayahId: word.ayah, word: word.word, markedAt: Date.now() }]);
}
