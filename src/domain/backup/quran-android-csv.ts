import Papa from 'papaparse';
import { parse } from 'valibot';
import { toWesternDigits } from '../digits';
import { MAX_ROWS, skip, type Found, type Refusal } from './found';
import { quranAndroidSchema, readQuranAndroid } from './quran-android';

const COLUMNS = ['type', 'sura', 'ayah', 'page', 'timestamp', 'tags'];
const TYPES = ['bookmark', 'recent', 'reading_bookmark'];

/** Rows are of unequal length, which defeats a guess by counting, so the delimiter is the one beside a row's type. */
const BESIDE_A_TYPE = /(?:^|[,;\t|])[" ]*(?:type|bookmark|recent|reading_bookmark)[" \u00a0]*([,;\t|])/im;
const BEFORE_A_LAST_TYPE = /([,;\t|])[" ]*type[" ]*$/im;

/** A title, a header and the like. */
const MOST_OTHER_LINES = 10;

const keyword = (cell = ''): string => toWesternDigits(cell).trim().toLowerCase();
const valueOf = (cell = ''): string | undefined => (['', 'null'].includes(keyword(cell)) ? undefined : cell.trim());

function toRow(cells: readonly string[], header: readonly string[]) {
  const [type, sura, ayah, page, timestamp] = COLUMNS.map((name) => valueOf(cells[header.indexOf(name)]));
  // Nothing is quoted, so a tag with a comma runs on into the cells after it.
  const tagsAt = header.indexOf('tags');
  const tagCells = cells.filter((_, at) => at === tagsAt || (at > tagsAt && ['', 'slot'].includes(header[at] ?? '')));
  const tags = keyword(type) === 'bookmark' && tagsAt >= 0 ? tagCells.filter(valueOf).join(',').split('|') : [];
  return { type: keyword(type), sura, ayah, page, timestamp, tags: tags.filter(valueOf), cells };
}

/** A file may lack its last line end, but then that row must still reach to the end of its timestamp. */
function endsMidRow(text: string, { type, timestamp = '', cells }: ReturnType<typeof toRow>, width: number): boolean {
  if (/[\r\n]\s*$/.test(text) || cells.length >= width) return false;
  if (!TYPES.includes(type)) return TYPES.some((whole) => type !== '' && whole.startsWith(type));
  return type === 'bookmark' || /^\d{0,9}$/.test(timestamp);
}

export function readQuranAndroidCsv(text: string): Found | Refusal {
  const delimiter = (BESIDE_A_TYPE.exec(text) ?? BEFORE_A_LAST_TYPE.exec(text))?.[1];
  if (!delimiter) return 'foreign';
  const preview = MAX_ROWS + MOST_OTHER_LINES;
  const parsed = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n', preview });
  const lines = parsed.data.filter((cells) => cells.some(valueOf));

  const isHeader = (cells: string[]): boolean => cells.some((cell) => keyword(cell) === 'sura');
  const headerAt = lines.findIndex(isHeader);
  const header = lines[headerAt]?.map((cell) => keyword(cell)) ?? COLUMNS;
  const body = lines.slice(headerAt + 1).filter((cells) => !isHeader(cells));
  if (parsed.meta.truncated || body.length > MAX_ROWS) return 'too-many-rows';

  const rows = body.map((cells) => toRow(cells, header));
  const isOurs = headerAt >= 0 || rows.some(({ type, page }) => TYPES.includes(type) && /^\d+$/.test(page ?? ''));
  if (!isOurs) return 'foreign';
  if (text.includes('\ufffd')) return 'not-utf-8';
  const last = rows.at(-1);
  if (parsed.errors.length > 0 || (last && endsMidRow(text, last, COLUMNS.length))) return 'cut';

  const ofType = (wanted: string): object[] =>
    rows.filter(({ type }) => type === wanted).map(({ type, cells, ...row }) => row);
  const found = readQuranAndroid(
    parse(quranAndroidSchema, {
      tags: [...new Set(rows.flatMap(({ tags }) => tags))].map((name) => ({ id: name, name })),
      bookmarks: ofType('bookmark'),
      recentPages: ofType('recent'),
      readingBookmarks: ofType('reading_bookmark'),
    }),
  );
  const others = rows.filter(({ type }) => !TYPES.includes(type));
  return { ...found, skipped: [...found.skipped, ...others.map(({ cells }) => skip('unknown', cells.join(',')))] };
}
