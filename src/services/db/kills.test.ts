import { setImmediate } from 'node:timers/promises';
import { databases, dieAfterCalls } from 'expo-sqlite';
import { restartServices } from '@test/restart-services';
import { seededRandom } from '../../../bench/harness';

/** Under each of the two presets. `e2e/kills.spec.ts` kills as many real pages again. */
const KILLS = 50;
const IMPORTED_ROWS = 250;

const state = (module, atom) => require('../store').store.get(require(module)[atom]);
const bookmarkIds = () => [...state('../bookmarks', 'bookmarkIdsAtom')];
const shown = () => ({
  place: state('../reading-place', 'readingPlaceAtom'),
  count: state('../tasbeeh', 'activeCounterAtom').count,
  ids: bookmarkIds(),
});

async function open() {
  restartServices();
  await Promise.all([require('../bookmarks').loadBookmarks(), require('./stored-value').mirrorStoredValues()]);
  await setImmediate();
}

const ACTIVITIES = [
  function reading(round) {
    for (let turn = 1; turn <= 3; turn++) require('../reading-place').saveReadingPlace(round * 100 + turn);
  },
  function bookmarking(round) {
    for (let ayah = 1; ayah <= 3; ayah++)
      void require('../bookmarks').toggleBookmark({ kind: 'ayah', ayah: round * 3 + ayah });
  },
  function counting() {
    for (let tap = 0; tap < 5; tap++) require('../tasbeeh').countTap();
  },
  function importing(round) {
    const bookmarks = Array.from({ length: IMPORTED_ROWS }, (_, row) => ({
      kind: 'ayah',
      ayah: row + 1,
      endAyah: 1000 + round,
      note: '',
      tags: [],
    }));
    void require('../backup/import-file').importFound(
      { bookmarks, lists: {}, values: { 'lesson-place': round + 1 } },
      new Set(['reading']),
    );
  },
];

test(`${KILLS} kills between two calls to SQLite lose nothing that was shown, and no import is left half done`, async () => {
  const random = seededRandom(require('react-native').Platform.OS === 'ios' ? 7 : 11);
  const imports = new Set();
  await open();
  for (let round = 0; round < KILLS; round++) {
    dieAfterCalls(Math.floor(random() * 12));
    ACTIVITIES[round % ACTIVITIES.length](round);
    await setImmediate();
    const before = shown();

    await open();
    expect(state('./problems', 'databaseStateAtom')).toBe('open');
    expect(databases.get('quran-reader.db').get('pragma integrity_check')).toEqual({ integrity_check: 'ok' });
    const after = shown();
    const kept = new Set(after.ids);
    expect([after.place, after.count, before.ids.filter((id) => !kept.has(id))]).toEqual([
      before.place,
      before.count,
      [],
    ]);

    const isImported = state('../reading-place', 'lessonPlaceAtom') === round + 1;
    expect(after.ids.filter((id) => id.endsWith(`-${1000 + round}`))).toHaveLength(isImported ? IMPORTED_ROWS : 0);
    if (round % ACTIVITIES.length === 3) imports.add(isImported);
  }
  expect(imports).toEqual(new Set([true, false]));
});
