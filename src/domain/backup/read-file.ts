import * as v from 'valibot';
import { alfaazSchema, readAlfaaz } from './alfaaz';
import { MAX_ROWS, type Found, type Refusal } from './found';
import { APP_MARK, BACKUP_VERSION, ownSchema, readOwn } from './own-format';
import { quranAndroidSchema, readQuranAndroid } from './quran-android';
import { readQuranAndroidCsv } from './quran-android-csv';

type Json = Readonly<Record<string, unknown>>;

const isObject = (value: unknown): value is Json => typeof value === 'object' && value !== null;
const hasAny = (value: unknown, keys: readonly string[]): boolean =>
  isObject(value) && keys.some((key) => key in value);

function countRows(value: unknown): number {
  return Object.values(isObject(value) ? value : {}).reduce<number>(
    (count, member) => count + (Array.isArray(member) ? member.length : 0),
    0,
  );
}

function readAs<File>(
  schema: v.GenericSchema<unknown, File>,
  json: Json,
  read: (file: File) => Found | Refusal,
): Found | Refusal {
  const file = v.safeParse(schema, json);
  return file.success ? read(file.output) : 'cut';
}

function readJson(json: Json): Found | Refusal {
  if (json.app === APP_MARK && Number(json.version) > BACKUP_VERSION) return 'newer';
  if (countRows(json) + countRows(json.lists) + countRows(json.values) > MAX_ROWS) return 'too-many-rows';
  if (json.app === APP_MARK) return readAs(ownSchema, json, readOwn);

  const rows: unknown[] = Array.isArray(json.bookmarks) ? json.bookmarks : [];
  if (rows.some((row) => hasAny(row, ['cn', 'fvn']))) return readAs(alfaazSchema, json, readAlfaaz);
  // Other apps' rows have a `page` too, but beside a surah under another name.
  const isQuranAndroid =
    hasAny(json, ['recentPages', 'readingBookmark', 'readingBookmarks', 'pageType']) ||
    rows.some((row) => hasAny(row, ['sura'])) ||
    (rows.some((row) => hasAny(row, ['page'])) && !rows.some((row) => hasAny(row, ['surah', 'chapter', 'verse'])));
  if (isQuranAndroid) return readAs(quranAndroidSchema, json, readQuranAndroid);
  return 'bookmarks' in json && rows.length === 0 ? 'empty' : 'foreign';
}

function readText(text: string): Found | Refusal {
  if (text.includes('\0')) return /b\0o\0o\0k\0m\0a\0r\0k/.test(text) ? 'not-utf-8' : 'foreign';
  // Trimming also drops a byte-order mark.
  const body = text.trimStart();
  if (body === '') return 'empty';
  if (!body.startsWith('{')) return readQuranAndroidCsv(body);
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), body);
  const found = json.success ? readJson(json.output as Json) : 'cut';
  // A note of our own may hold the replacement character itself.
  return typeof found !== 'string' && found.source !== 'own' && body.includes('\ufffd') ? 'not-utf-8' : found;
}

/** Tells the formats apart by content alone, since people rename files. */
export function readBackupFile(text: string): Found | Refusal {
  const found = readText(text);
  if (typeof found === 'string') return found;
  const { bookmarks, skipped, lists, values } = found;
  return bookmarks.length + skipped.length + countRows(lists) + Object.keys(values).length > 0 ? found : 'empty';
}
