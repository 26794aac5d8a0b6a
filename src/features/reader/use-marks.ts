import { atom, useAtomValue } from 'jotai';
import { bookmarkIdsAtom } from '@/services/bookmarks';
import { mistakesAtom } from '@/services/word-mistakes';

export type Marks = Readonly<Record<'bookmarks' | 'mistakes', ReadonlySet<string>>>;

const marksAtom = atom((get): Marks => ({ bookmarks: get(bookmarkIdsAtom), mistakes: get(mistakesAtom) }));
const noMarksAtom = atom((): Marks => ({ bookmarks: new Set(), mistakes: new Set() }));

/** What the user has marked. Asking for it opens the database, which is left until the text shows. */
export const useMarks = (isTextShown: boolean): Marks => useAtomValue(isTextShown ? marksAtom : noMarksAtom);
