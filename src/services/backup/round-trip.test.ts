import { act } from '@testing-library/react-native';
import fc from 'fast-check';
import { comparable, dumpDatabase, exportBackup, importBackup } from '@test/import-and-export';
import { settle } from '@test/render-app';
import { restartServices, wipeServices } from '@test/restart-services';
import { SAMPLE_BACKUP } from '@test/sample-backup';
import { stored } from '@/device/quick-store';
import { bookmarkId, tidyTags } from '@/domain/bookmark';
import { counterSchema } from '@/domain/tasbeeh';
import { TOPICS } from './part';

const text = fc.string({ unit: 'grapheme', maxLength: 30 }).map((typed) => typed.replaceAll('\0', ''));
const instant = fc.integer({ min: 0, max: 4e12 });
const bookmark = fc
  .record({
    kind: fc.constantFrom('ayah', 'page'),
    ayah: fc.integer({ min: 1, max: 6230 }),
    length: fc.nat(6),
    note: text,
    tags: fc.array(text, { maxLength: 3 }).map(tidyTags),
    createdAt: instant,
  })
  .map(({ length, ...rest }) => ({
    ...rest,
    endAyah: rest.kind === 'ayah' && length ? rest.ayah + length : undefined,
  }));
const counter = fc.record({
  id: fc.uuid(),
  phrase: fc.constantFrom(...counterSchema.entries.phrase.options),
  ownPhrase: text,
  count: fc.maxSafeNat(),
  target: fc.option(fc.integer({ min: 1, max: 9999 })),
  updatedAt: instant,
});
const someOf = (parts) => fc.subarray(Object.entries(parts)).map(Object.fromEntries);
const userData = fc.record({
  lists: someOf(SAMPLE_BACKUP.lists),
  values: someOf(SAMPLE_BACKUP.values),
  bookmarks: fc.uniqueArray(bookmark, { selector: bookmarkId, minLength: 1, maxLength: 40, size: 'max' }),
  counters: fc.uniqueArray(counter, { selector: ({ id }) => id, minLength: 1 }),
  readingPlace: fc.integer({ min: 1, max: 6236 }),
  place: fc.record({
    latitude: fc.integer({ min: -9e5, max: 9e5 }).map((n) => n / 1e4),
    longitude: fc.integer({ min: -18e5, max: 18e5 }).map((n) => n / 1e4),
    name: fc.string(),
    country: fc.constant('GB'),
    timeZone: fc.constant('Europe/London'),
  }),
});

/** What is on the device, read past the code that makes a backup. */
async function onDevice() {
  await act(require('../db/stored-value').mirrorStoredValues);
  await settle();
  const { settings, ...tables } = dumpDatabase();
  const values = settings.filter(({ id }) => id !== 'audio-catalogue').map(({ id, json }) => [id, JSON.parse(json)]);
  const place = require('../prayer/place').getPlace();
  return {
    tables,
    values,
    place,
  };
}

test('export with the place, wipe and import gives equal data', async () => {
  const roundTrip = async ({ lists, values, bookmarks, counters, readingPlace, ...made }) => {
    wipeServices();
    await importBackup({ ...SAMPLE_BACKUP, lists, values });
    await act(async () => {
      for (const made of bookmarks) await require('../bookmarks').saveBookmark(made);
      require('../store').store.set(require('../tasbeeh').countersAtom, counters);
      require('../reading-place').saveReadingPlace(readingPlace);
      require('../prayer/place').setPlace(made.place);
    });
    const before = await onDevice();
    const file = await exportBackup();
    wipeServices();
    expect((await onDevice()).tables.bookmarks).toEqual([]);
    expect(await importBackup(file)).toMatchObject({ skipped: [], isImported: true });
    expect(await onDevice()).toEqual(before);
  };
  await fc.assert(fc.asyncProperty(userData, roundTrip), { seed: 7, numRuns: 15, endOnFailure: true });
});

test('a second import changes nothing, even if it may replace', async () => {
  wipeServices();
  await importBackup(SAMPLE_BACKUP);
  restartServices();
  expect(await exportBackup()).toEqual(comparable(SAMPLE_BACKUP));
  const before = [dumpDatabase(), new Map(stored)];
  const { topics } = await importBackup(SAMPLE_BACKUP, TOPICS);
  expect(topics.filter(({ added, differing }) => added + differing > 0)).toEqual([]);
  expect([dumpDatabase(), stored]).toEqual(before);
});

test('a bad or unknown entry is reported, and the rest imported', async () => {
  wipeServices();
  const lists = { word_mistakes: [{ id: 'x', ayahId: 7000, word: 1, markedAt: 1 }], hadith: [{ id: 'a' }] };
  const { skipped } = await importBackup({ ...SAMPLE_BACKUP, lists, values: { theme: 'pink', speed: 1.5 } });
  expect(skipped.map(({ reason }) => reason)).toEqual(['malformed', 'malformed', 'unknown']);
  const after = await exportBackup();
  expect([after.values, after.lists.word_mistakes, after.bookmarks.length]).toEqual([{ speed: 1.5 }, [], 3]);
});
