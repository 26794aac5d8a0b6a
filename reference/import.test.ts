import { readFileSync } from 'node:fs';
import { readBackupFile } from '@/domain/backup/read-file';
import { ayahKey } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { readReference, referencePath } from './reference-data';

const FOLDER = 'samples/import';
const longNote = () => readReference(`${FOLDER}/alfaaz-quranapp.json`).bookmarks[1].nt;

/** The results that the samples' README gives. */
const EXPECTED = {
  'quran-android-classic.backup': () => ({
    bookmarks: [
      { place: '2:255', tags: ['Revision', 'دعاء'], createdAt: 1_700_000_000_000 },
      { place: 'page 250', tags: [], createdAt: 1_700_000_100_000 },
    ],
    skipped: [{ reason: 'no-such-ayah', what: '2:300' }],
    readingPlace: { page: 293 },
  }),
  'quran-android-newer.backup': () => ({
    bookmarks: [{ place: '36:1', tags: ['Revision'] }],
    skipped: [],
    readingPlace: { ayah: '18:1' },
  }),
  'quran-android.csv': () => ({
    bookmarks: [
      { place: '2:255', tags: ['Revision'] },
      { place: 'page 250', tags: [] },
    ],
    skipped: [],
    readingPlace: { page: 293 },
  }),
  'alfaaz-quranapp.json': () => ({
    bookmarks: [
      { place: '2:285-2:286', note: 'Before sleep', createdAt: new Date(2025, 2, 9, 21, 15).getTime() },
      { place: '67:1', note: longNote() },
    ],
    skipped: [],
    readingPlace: undefined,
  }),
};

function resultOf(text) {
  const { bookmarks, skipped, values } = readBackupFile(text);
  const place = values['reading-place'];
  return {
    bookmarks: bookmarks.map(({ kind, ayah, endAyah, ...rest }) => ({
      place: kind === 'page' ? `page ${pageOf(ayah)}` : [ayah, endAyah].filter(Boolean).map(ayahKey).join('-'),
      ...rest,
    })),
    skipped,
    readingPlace: place && { ayah: ayahKey(place), page: pageOf(place) },
  };
}

test.each(Object.keys(EXPECTED))('%s gives its result, also with a byte-order mark and CRLF', (name) => {
  const text = readFileSync(referencePath(`${FOLDER}/${name}`), 'utf8');
  const result = resultOf(text);
  console.log(`${name}: ${result.bookmarks.length} bookmarks, ${result.skipped.length} skipped`);
  expect(result).toMatchObject(EXPECTED[name]());
  expect(resultOf(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(result);
});
