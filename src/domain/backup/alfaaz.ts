import * as v from 'valibot';
import { ayahPlace, dateField, numberField, rowList, rowReader, textField } from './fields';
import { isSkipped, sift, type Found, type FoundBookmark, type Refusal, type Skipped } from './found';

const KNOWN_VERSION = 1;

export const alfaazSchema = v.object({ version: numberField, bookmarks: rowList });

/** `cn` is the surah, `fvn` and `tvn` the first and last ayah, `dt` the local time and `nt` the note. */
const readRow = rowReader(
  v.object({ cn: numberField, fvn: numberField, tvn: numberField, dt: dateField, nt: v.optional(textField, '') }),
  ({ cn, fvn, tvn, dt, nt }): FoundBookmark | Skipped => {
    const place = ayahPlace(cn, fvn ?? tvn, tvn);
    return isSkipped(place) ? place : { ...place, note: nt, tags: [], createdAt: dt ?? undefined };
  },
);

export function readAlfaaz(file: v.InferOutput<typeof alfaazSchema>): Found | Refusal {
  if ((file.version ?? 0) > KNOWN_VERSION) return 'newer';
  const { rows, skipped } = sift(file.bookmarks.map(readRow));
  return { source: 'alfaaz', bookmarks: rows, lists: {}, values: {}, skipped };
}
