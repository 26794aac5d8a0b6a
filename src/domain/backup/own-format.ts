import * as v from 'valibot';
import { tidyTags, type Bookmark } from '../bookmark';
import { ayahKey, parseAyahKey } from '../quran/ayah';
import { dateField, rowList, rowReader, textField } from './fields';
import { sift, skip, type Found, type FoundBookmark, type Skipped } from './found';

export const APP_MARK = 'offline-quran-reader';

/** Raised when the meaning or shape of something changes. A new list or value needs no new version. */
export const BACKUP_VERSION = 1;

export type Backup = Pick<Found, 'lists' | 'values'> & Readonly<{ bookmarks: readonly Bookmark[] }>;

export function writeBackup({ bookmarks, lists, values }: Backup, now: number): string {
  const rows = bookmarks.map(({ kind, ayah, endAyah, note, tags, createdAt }) => ({
    kind,
    ayah: ayahKey(ayah),
    endAyah: endAyah && ayahKey(endAyah),
    note,
    tags,
    createdAt: new Date(createdAt).toISOString(),
  }));
  const savedAt = new Date(now).toISOString();
  return `${JSON.stringify({ app: APP_MARK, version: BACKUP_VERSION, savedAt, bookmarks: rows, lists, values }, null, 1)}\n`;
}

export const ownSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  bookmarks: rowList,
  lists: v.nullish(v.record(v.string(), rowList), {}),
  values: v.nullish(v.record(v.string(), v.unknown()), {}),
});

const readRow = rowReader(
  v.object({
    kind: v.picklist(['page', 'ayah']),
    ayah: v.string(),
    endAyah: v.nullish(v.string()),
    note: v.optional(textField, ''),
    tags: v.nullish(v.array(textField), []),
    createdAt: dateField,
  }),
  ({ kind, note, tags, createdAt, ...keys }): FoundBookmark | Skipped => {
    const [ayah, endAyah] = [keys.ayah, keys.endAyah ?? keys.ayah].map(parseAyahKey);
    if (!ayah || !endAyah || endAyah < ayah)
      return skip('no-such-ayah', [keys.ayah, keys.endAyah ?? []].flat().join('-'));
    const place = { kind, ayah, ...(endAyah > ayah && { endAyah }) };
    return { ...place, note, tags: tidyTags(tags), createdAt: createdAt ?? undefined };
  },
);

export function readOwn({ bookmarks, lists, values }: v.InferOutput<typeof ownSchema>): Found {
  const { rows, skipped } = sift(bookmarks.map(readRow));
  return { source: 'own', bookmarks: rows, lists, values, skipped };
}
