import * as v from 'valibot';
import type { BookmarkPlace } from '../bookmark';
import { toWesternDigits } from '../digits';
import { toAyahId } from '../quran/ayah';
import { toPageNumber } from '../quran/page-number';
import { pageRange } from '../quran/pages';
import { skip, type Skipped } from './found';

/** Also as a spreadsheet writes one: `255.00`, `1,700,000,000`, `1,7E+09`. NaN for anything else. */
function readNumber(text: string): number {
  const plain = toWesternDigits(text).trim().replace(/^'/, '');
  const grouped = /^(\d{1,3}([,.'’٬\s])\d{3}(?:\2\d{3})+)(?:[.,٫]0+)?$/.exec(plain)?.[1];
  if (grouped) return Number(grouped.replace(/\D/g, ''));
  return /^[+-]?\d+([.,٫]\d+)?(e\+?\d+)?$/i.test(plain) ? Number(plain.replace(/[,٫]/, '.')) : NaN;
}

/** Rows are checked one by one afterwards, so that a bad one costs only itself. */
export const rowList = v.nullish(v.array(v.unknown()), []);

export const numberField = v.nullish(v.union([v.number(), v.pipe(v.string(), v.transform(readNumber), v.number())]));

/** SQLite ends a text at its first NUL. */
export const textField = v.pipe(
  v.nullish(v.union([v.string(), v.number()]), ''),
  v.transform((text) => String(text).replaceAll('\0', '')),
);

/** As seconds this is the year 5138, and as milliseconds 1973. */
const LEAST_EPOCH_MS = 1e11;
const LAST_INSTANT_MS = 8.64e15;

const DATE_AND_TIME = /^(\d{4})[-/](\d\d)[-/](\d\d)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?(Z|[+-]\d\d:?\d\d)?)?$/;

function readInstant(written: number | string): number {
  const parts = DATE_AND_TIME.exec(toWesternDigits(String(written)).trim());
  if (!parts) {
    const epoch = typeof written === 'number' ? written : readNumber(written);
    return Math.round(epoch < LEAST_EPOCH_MS ? epoch * 1000 : epoch);
  }
  if (parts[7])
    return Date.parse(
      parts[0]
        .replace(' ', 'T')
        .replaceAll('/', '-')
        .replace(/(\d\d)(\d\d)$/, '$1:$2'),
    );
  const [year = 0, month = 0, day, ...time] = parts.slice(1, 7).map((part) => Number(part ?? 0));
  const local = new Date(year, month - 1, day, ...time);
  return local.getMonth() === month - 1 ? local.getTime() : NaN;
}

/** Epoch seconds or milliseconds, or a date with the year first, which is local time unless it names a zone. */
export const dateField = v.nullish(
  v.pipe(v.union([v.number(), v.string()]), v.transform(readInstant), v.minValue(0), v.maxValue(LAST_INSTANT_MS)),
);

const DATE_KEYS: readonly unknown[] = ['timestamp', 'dt', 'createdAt'];

/** A reader of rows of one shape. A row of another shape is skipped. */
export function rowReader<Fields, Row>(
  schema: v.GenericSchema<unknown, Fields>,
  read: (fields: Fields) => Row | Skipped,
): (row: unknown) => Row | Skipped {
  return (row) => {
    const parsed = v.safeParse(schema, row);
    if (parsed.success) return read(parsed.output);
    const isDateOnly = parsed.issues.every(({ path }) => DATE_KEYS.includes(path?.[0].key));
    return skip(isDateOnly ? 'unclear-date' : 'malformed', row);
  };
}

type Written = number | null | undefined;

export function ayahPlace(surah: Written, first: Written, last: Written = first): BookmarkPlace | Skipped {
  const [ayah, endAyah] = [first, last ?? first].map((number) => toAyahId(surah ?? 0, number ?? 0));
  if (ayah && endAyah && endAyah >= ayah) return { kind: 'ayah', ayah, ...(endAyah > ayah && { endAyah }) };
  return skip('no-such-ayah', `${surah ?? '?'}:${first ?? '?'}${last && last !== first ? `-${last}` : ''}`);
}

export function pagePlace(number: Written): BookmarkPlace | Skipped {
  const page = toPageNumber(number ?? 0);
  return page ? { kind: 'page', ayah: pageRange(page).first } : skip('no-such-page', String(number ?? '?'));
}
