import * as v from 'valibot';
import { tidyTags } from '../bookmark';
import { ayahPlace, dateField, numberField, pagePlace, rowList, rowReader, textField } from './fields';
import { isSkipped, sift, skip, type Found, type FoundBookmark, type Skipped } from './found';

export const quranAndroidSchema = v.object({
  tags: rowList,
  bookmarks: rowList,
  recentPages: rowList,
  readingBookmark: v.optional(v.unknown()),
  readingBookmarks: rowList,
  localReadingBookmarks: rowList,
  pageType: v.nullish(v.string(), 'madani'),
});

const tagSchema = v.object({ id: textField, name: textField });

const rowSchema = v.object({
  sura: numberField,
  ayah: numberField,
  page: numberField,
  timestamp: dateField,
  tags: v.nullish(v.array(textField), []),
  name: v.optional(textField, ''),
});

const latestFirst = (rows: readonly FoundBookmark[]): FoundBookmark[] =>
  [...rows].sort((one, other) => (other.createdAt ?? 0) - (one.createdAt ?? 0));

export function readQuranAndroid(file: v.InferOutput<typeof quranAndroidSchema>): Found {
  const tags = file.tags.flatMap((tag) => (v.is(tagSchema, tag) ? v.parse(tagSchema, tag) : []));
  const tagNames = new Map(tags.map(({ id, name }) => [id, name]));

  const readRow = rowReader(rowSchema, ({ sura, ayah, page, timestamp, tags, name }): FoundBookmark | Skipped => {
    const isPage = sura == null && ayah == null;
    if (isPage && file.pageType.toLowerCase() !== 'madani') return skip('other-print', `${page} (${file.pageType})`);
    // The page beside an ayah is ignored: it may be another print's.
    const place = isPage ? pagePlace(page) : ayahPlace(sura, ayah);
    if (isSkipped(place)) return place;
    const named = tidyTags(tags.map((id) => tagNames.get(id) ?? ''));
    return { ...place, note: name, tags: named, createdAt: timestamp || undefined };
  });

  const readingRows = [file.readingBookmark ?? [], file.readingBookmarks, file.localReadingBookmarks].flat();
  const bookmarks = sift(file.bookmarks.map(readRow));
  const reading = sift(readingRows.map(readRow));
  const recent = sift(file.recentPages.map(readRow));

  // A mark that the user set counts for more than a page that they passed.
  const [readingPlace] = latestFirst(reading.rows.length > 0 ? reading.rows : recent.rows);
  // This app has one reading place, so the other marks, and one with a name, are kept as bookmarks.
  const otherMarks = reading.rows.filter((mark) => mark !== readingPlace || mark.note);
  return {
    source: 'quran-android',
    bookmarks: [...bookmarks.rows, ...otherMarks],
    lists: {},
    values: readingPlace ? { 'reading-place': readingPlace.ayah } : {},
    skipped: [...bookmarks.skipped, ...reading.skipped, ...recent.skipped],
  };
}
