import fc from 'fast-check';
import { ayahKey } from '../quran/ayah';
import { pageOf } from '../quran/pages';
import { readBackupFile } from './read-file';

const DAY_MS = Date.UTC(2024, 0, 1);
const DAY = DAY_MS / 1000;

/** A result in the terms that a user would check it in. */
function read(file) {
  const found = readBackupFile(typeof file === 'string' ? file : JSON.stringify(file));
  if (typeof found === 'string') return found;
  const place = found.values['reading-place'];
  return {
    bookmarks: found.bookmarks.map(({ kind, ayah, endAyah, note, tags, createdAt }) => [
      kind === 'page' ? pageOf(ayah) : [ayah, endAyah].filter(Boolean).map(ayahKey).join('-'),
      createdAt,
      ...tags,
      ...(note ? [{ note }] : []),
    ]),
    place: place && ayahKey(place),
    skipped: found.skipped.map(({ reason, what }) => (reason.startsWith('no-such') ? what : reason)),
  };
}

describe('Quran for Android', () => {
  test('ids are numbers or strings, times are seconds or milliseconds, and an ayah’s page is our own', () => {
    const bookmarks = [
      { sura: 3, ayah: 8, page: 611, timestamp: DAY, tags: [1, 'b', 9], more: true },
      { sura: null, ayah: null, page: 77, timestamp: DAY_MS, tags: null },
      { sura: 112, ayah: 1 },
    ];
    const tags = [{ id: '1', name: 'Hifz' }, { id: 'b', name: 'أدعية' }, null];
    expect(read({ tags, bookmarks, recentPages: null })).toEqual({
      bookmarks: [
        ['3:8', DAY_MS, 'Hifz', 'أدعية'],
        [77, DAY_MS],
        ['112:1', undefined],
      ],
      skipped: [],
    });
  });

  test('each bad row is reported, and costs only itself', () => {
    const bad = [{ sura: 1, ayah: 8 }, { sura: 1, ayah: 1.5 }, { sura: 2 }, { page: 605 }, { sura: 'two' }, null];
    const bookmarks = [...bad, { sura: 1, ayah: 2, timestamp: '01/02/2024' }, { sura: 1, ayah: 7, timestamp: DAY }];
    expect(read({ bookmarks })).toEqual({
      bookmarks: [['1:7', DAY_MS]],
      skipped: ['1:8', '1:1.5', '2:?', '605', 'malformed', 'malformed', 'unclear-date'],
    });
  });

  test('pages of another print are reported, and its ayahs kept', () => {
    const file = { pageType: 'naskh', bookmarks: [{ page: 9 }, { sura: 2, ayah: 1 }], recentPages: [{ page: 5 }] };
    expect(read(file)).toEqual({ bookmarks: [['2:1', undefined]], skipped: ['other-print', 'other-print'] });
  });

  test('the latest recent page is the reading place', () => {
    const recentPages = [
      { page: 2, timestamp: DAY },
      { page: 604, timestamp: DAY + 9 },
      { page: 50, timestamp: DAY_MS },
    ];
    expect(read({ recentPages }).place).toBe('112:1');
  });

  test('the latest reading bookmark is the reading place, and the others become bookmarks', () => {
    const readingBookmarks = [
      { type: 'page', page: 562, timestamp: DAY, name: 'Nightly' },
      { type: 'ayah', sura: 19, ayah: 4, timestamp: '2024-02-01T00:00:00Z' },
    ];
    expect(read({ readingBookmarks, recentPages: [{ page: 2, timestamp: DAY * 2 }] })).toEqual({
      bookmarks: [[562, DAY_MS, { note: 'Nightly' }]],
      place: '19:4',
      skipped: [],
    });
  });
});

describe('its CSV', () => {
  const rows = [
    ['type', 'sura', 'ayah', 'page', 'timestamp', 'tags'],
    ['bookmark', 3, 8, 50, DAY, 'Hifz|أدعية|'],
    ['bookmark', 'null', 'null', 77, DAY, 'null'],
    ['recent', '', '', 604, DAY],
  ];
  const csv = (table, delimiter = ', ', end = ' \n') => table.map((row) => row.join(delimiter) + end).join('');
  const withTime = (time) => rows.map((row) => row.map((cell) => (cell === DAY ? time : cell)));
  const padded = rows.map((row) => [...row, ''].slice(0, 6));

  test.each([
    ['as exported', csv(rows)],
    ['with null for a header', csv([['null'], ...rows.slice(1)])],
    ['with a byte-order mark and CRLF', `\ufeff${csv(rows, ', ', '\r\n')}`],
    ['with no last line end', csv(rows).trim()],
    ['with semicolons', `sep=;\n${csv(padded, ';')}`],
    ['with tabs', csv(padded, '\t', '\n')],
    [
      'with every cell quoted',
      csv(
        padded.map((row) => row.map((cell) => `" ${cell}"`)),
        ',',
        '\n',
      ),
    ],
    ['with a title and empty rows', `My bookmarks,,,,,\n,,,,,\n${csv(padded, ',', '\n\n')}`],
    ['in capitals', csv(rows).replace(/^\w+|sura|null/gm, (word) => word.toUpperCase())],
    [
      'with its columns moved',
      csv(
        padded.map((row) => [...row].reverse()),
        ',',
        '\n',
      ),
    ],
    ['with times in scientific form', csv(withTime('1,7040672E+09'), ';')],
    ['with grouped thousands', csv(withTime('"1,704,067,200"'), ',', '\n')],
    ['with Arabic digits', csv(withTime('١٧٠٤٠٦٧٢٠٠'))],
  ])('%s', (_, text) => {
    expect(read(text)).toEqual({
      bookmarks: [
        ['3:8', DAY_MS, 'Hifz', 'أدعية'],
        [77, DAY_MS],
      ],
      place: '112:1',
      skipped: [],
    });
  });

  test('a tag may hold a comma, a reading bookmark is the place, and another kind of row is reported', () => {
    const text = `bookmark, 1, 5, 1, ${DAY}, Patience, thanks \nreading_bookmark, 19, 4, 305, ${DAY},, RED \nnote, x\n`;
    expect(read(text)).toEqual({
      bookmarks: [['1:5', DAY_MS, 'Patience, thanks']],
      place: '19:4',
      skipped: ['unknown'],
    });
  });

  test.each(['book', 'bookmark, 3, 8', 'bookmark, 3, 8, 50, 1704067200', 'recent,,, 60', 'recent,,, 604, 17040'])(
    'one that ends in "%s" is cut',
    (end) => expect(read(csv(rows) + end)).toBe('cut'),
  );

  test('one saved in another encoding is refused rather than garbled', () => {
    expect(read(Buffer.from(csv(rows), 'utf16le').toString())).toBe('not-utf-8');
    expect(read(Buffer.from(csv(rows).replace('Hifz', 'Révision'), 'latin1').toString())).toBe('not-utf-8');
  });
});

test('QuranApp’s ranges, local times and long notes are kept', () => {
  const nt = `<i>=A1</i> ${'x'.repeat(300)}`;
  const bookmarks = [
    { cn: 59, fvn: 22, tvn: 24, dt: '2024-07-01 05:30:00', nt },
    { cn: 97, fvn: 1, tvn: null, dt: null, nt: null },
    { cn: 97, fvn: 4, tvn: 6 },
    { cn: 97, fvn: 1, dt: '2024-02-31 00:00:00' },
  ];
  expect(read({ version: 1, bookmarks })).toEqual({
    bookmarks: [
      ['59:22-59:24', new Date(2024, 6, 1, 5, 30).getTime(), { note: nt }],
      ['97:1', undefined],
    ],
    skipped: ['97:4-6', 'unclear-date'],
  });
});

test.each(['2024-07-01T05:30:00+05:00', '2024-07-01 05:30:00+0500', '2024-07-01T00:30Z'])('%s is one instant', (dt) => {
  const { bookmarks } = read({ version: 1, bookmarks: [{ cn: 97, fvn: 1, dt }] });
  expect(bookmarks).toEqual([['97:1', Date.UTC(2024, 6, 1, 0, 30)]]);
});

const own = { app: 'offline-quran-reader', version: 1, bookmarks: [{ kind: 'ayah', ayah: '2:255', note: '}' }] };

test.each([
  ['empty', ' \n'],
  ['empty', { bookmarks: [], recentPages: [] }],
  ['foreign', 'name,age\nZaid,30\n'],
  ['foreign', 'type,price\nbookmark,3\n'],
  ['foreign', '\u0089PNG\r\n\0\0\0'],
  ['foreign', [1, 2]],
  ['foreign', { name: 'a-package', version: 3 }],
  ['foreign', { bookmarks: [{ url: 'https://example.org' }] }],
  ['foreign', { bookmarks: [{ surah: 2, verse: 255, page: 42 }] }],
  ['newer', { ...own, version: 2, bookmarks: 'changed' }],
  ['newer', { version: 2, bookmarks: [{ cn: 1, fvn: 1 }] }],
  ['cut', { ...own, lists: 7 }],
  ['too-many-rows', { bookmarks: Array(60_000).fill({ sura: 1 }), recentPages: Array(40_001).fill(0) }],
  ['too-many-rows', { ...own, lists: { favourites: Array(100_000).fill(0) } }],
  ['too-many-rows', `recent,,, 1, ${DAY}\n`.repeat(100_001)],
])('refusal %#: %s', (refusal, file) => expect(read(file)).toBe(refusal));

test('exactly 100,000 rows are read', () => {
  expect(read(`bookmark,1,1,1,${DAY},null\n`.repeat(100_000)).bookmarks).toHaveLength(100_000);
});

test('our file is known as cut wherever it is cut', () => {
  const text = JSON.stringify(own);
  expect(read(`\ufeff${text}`).bookmarks).toHaveLength(1);
  for (let length = 1; length < text.length; length++) expect(read(text.slice(0, length))).toBe('cut');
});

test('whatever its rows hold, each is either a real place or reported', () => {
  const cell = fc.oneof(fc.integer({ min: -1, max: 120 }), fc.jsonValue({ maxDepth: 1 }));
  const rowsOf = (keys) =>
    fc.array(fc.record(Object.fromEntries(keys.map((key) => [key, cell])), { requiredKeys: [keys[0]] }), {
      minLength: 1,
    });
  const rows = fc.oneof(
    rowsOf(['sura', 'ayah', 'page', 'timestamp', 'tags']),
    rowsOf(['cn', 'fvn', 'tvn', 'dt', 'nt']),
  );
  fc.assert(
    fc.property(rows, (bookmarks) => {
      const found = readBackupFile(JSON.stringify({ bookmarks }));
      expect(found.bookmarks.length + found.skipped.length).toBe(bookmarks.length);
      for (const { ayah, createdAt = 0 } of found.bookmarks) {
        expect(Number.isInteger(ayah) && ayah >= 1 && ayah <= 6236).toBe(true);
        expect(new Date(createdAt).getTime() - createdAt).toBe(0);
      }
    }),
    { seed: 7, numRuns: 500 },
  );
});
