import type { BookmarkPlace } from '../bookmark';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROWS = 100_000;

export type Source = 'own' | 'quran-android' | 'alfaaz';

/** Why a whole file is refused. */
export type Refusal = 'too-large' | 'too-many-rows' | 'empty' | 'cut' | 'not-utf-8' | 'foreign' | 'newer';

export type SkipReason = 'no-such-ayah' | 'no-such-page' | 'other-print' | 'unclear-date' | 'malformed' | 'unknown';

/** `what` finds the row in the user's file: the place that it names, such as `2:300`, or else its own text. */
export type Skipped = Readonly<{ reason: SkipReason; what: string }>;

/** Other apps may give no date. */
export type FoundBookmark = BookmarkPlace & Readonly<{ note: string; tags: readonly string[]; createdAt?: number }>;

/** What a file of any format holds. Each of `lists` and `values` is checked later, by the schema of its own store. */
export type Found = Readonly<{
  source: Source;
  bookmarks: readonly FoundBookmark[];
  lists: Readonly<Record<string, readonly unknown[]>>;
  values: Readonly<Record<string, unknown>>;
  skipped: readonly Skipped[];
}>;

const LONGEST_QUOTE = 80;

export function skip(reason: SkipReason, row: unknown): Skipped {
  const text = typeof row === 'string' ? row : JSON.stringify(row);
  return { reason, what: text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text };
}

export const isSkipped = (row: object): row is Skipped => 'reason' in row;

/** Parts the rows that were read from those that were not. */
export function sift<Row extends object>(results: readonly (Row | Skipped)[]): { rows: Row[]; skipped: Skipped[] } {
  return { rows: results.filter((row): row is Row => !isSkipped(row)), skipped: results.filter(isSkipped) };
}
