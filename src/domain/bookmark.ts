import type { AyahId } from './quran/ayah';
import { pageOf } from './quran/pages';

/** What the editor lets a note grow to. A longer imported note is kept whole. */
export const NOTE_LENGTH = 200;

export type BookmarkPlace = Readonly<{ kind: 'page' | 'ayah'; ayah: AyahId; endAyah?: AyahId }>;

export type Bookmark = BookmarkPlace & Readonly<{ note: string; tags: readonly string[]; createdAt: number }>;

/** A place has at most one bookmark, so the place is its id. */
export function bookmarkId({ kind, ayah, endAyah }: BookmarkPlace): string {
  if (kind === 'page') return `page-${pageOf(ayah)}`;
  return endAyah ? `ayah-${ayah}-${endAyah}` : `ayah-${ayah}`;
}

/** Without stray spaces, empty tags or repeats in another letter case. */
export function tidyTags(tags: readonly string[]): string[] {
  const tidy = new Map<string, string>();
  for (const tag of tags.map((typed) => typed.replace(/\s+/g, ' ').trim())) {
    if (tag && !tidy.has(tag.toLowerCase())) tidy.set(tag.toLowerCase(), tag);
  }
  return [...tidy.values()];
}

export const parseTags = (typed: string): string[] => tidyTags(typed.split(/[,،;؛，\n]/));
