import { integer, maxValue, minValue, number, pipe, type GenericSchema } from 'valibot';
import { mergeBookmarks } from '@/domain/backup/merge';
import { placeSchema } from '@/domain/prayer/place';
import { dailyReminderSchema } from '@/domain/prayer/reminder-plan';
import { PAGE_COUNT } from '@/domain/quran/page-number';
import { ayahIdSchema } from '@/domain/quran/schemas';
import { counterSchema } from '@/domain/tasbeeh';
import { themeChoiceAtom } from '../appearance';
import { chosenReciterIdAtom } from '../audio/reciters';
import { loadBookmarks, toBookmarkRow } from '../bookmarks';
import { sittingsAtom } from '../collections/sittings';
import { bookmarksTable } from '../db/tables/bookmarks';
import { favouritesTable } from '../db/tables/favourites';
import { khatmPlansTable } from '../db/tables/khatm-plans';
import { pageRevisionsTable } from '../db/tables/page-revisions';
import { wordMistakesTable } from '../db/tables/word-mistakes';
import { languageChoiceAtom } from '../locale';
import { lastDrillAtom, repeatAtom, speedAtom } from '../player/settings';
import { listeningPlaceAtom } from '../player/state';
import { getPlace, setPlace } from '../prayer/place';
import { prayerSettingsAtom } from '../prayer/settings';
import { arabicViewAtom, readerViewAtom, tajweedOnAtom } from '../reader-view';
import { lessonPlaceAtom, readingPlaceAtom, recentPlacesAtom } from '../reading-place';
import { dailyRemindersAtom, prayerRemindersAtom } from '../reminders/wishes';
import { revisionCapAtom } from '../revision';
import { activeCounterIdAtom, countersAtom } from '../tasbeeh';
import { arabicSizeAtom, translationSizeAtom } from '../text-size';
import { activeTranslationAtom, secondTranslationAtom, showTransliterationAtom } from '../translations';
import { listPart, planFor, singlePart, tablePart, valuePart, type Part } from './part';

const bookmarksPart: Part = {
  name: bookmarksTable.name,
  topic: 'bookmarks',
  save: async () => ({ bookmarks: await loadBookmarks() }),
  plan: async ({ bookmarks }) =>
    planFor(mergeBookmarks(await loadBookmarks(), bookmarks, Date.now()), [], (merged) => ({
      table: { table: bookmarksTable, put: merged.map(toBookmarkRow) },
    })),
};

const placePart = singlePart('place', {
  name: 'place',
  schema: placeSchema,
  get: getPlace,
  write: (place) => ({ afterCommit: () => setPlace(place) }),
});

const whole = (least: number, most: number): GenericSchema =>
  pipe(number(), integer(), minValue(least), maxValue(most));
const [page, pages] = [whole(1, PAGE_COUNT), whole(0, PAGE_COUNT)];
/** Days since 1970, up to the 23rd century. */
const day = whole(0, 100_000);

/** Everything that a backup holds. A test fails for any table or stored value that is neither here nor left out. */
export const PARTS: readonly Part[] = [
  bookmarksPart,
  valuePart('reading', readingPlaceAtom),
  valuePart('reading', lessonPlaceAtom),
  valuePart('reading', recentPlacesAtom),
  listPart('tasbeeh', countersAtom, counterSchema),
  tablePart('devotions', favouritesTable),
  valuePart('devotions', sittingsAtom),
  tablePart('learning', wordMistakesTable, { ayahId: ayahIdSchema, word: whole(0, Infinity) }),
  tablePart('learning', pageRevisionsTable, { page, dueDay: day, revisedDay: day }),
  valuePart('learning', revisionCapAtom),
  tablePart('learning', khatmPlansTable, {
    firstDay: day,
    lastDay: day,
    readDay: day,
    pagesPerDay: page,
    pagesRead: pages,
    pagesBeforeReadDay: pages,
  }),
  placePart,
  valuePart('prayer', prayerSettingsAtom),
  valuePart('prayer', prayerRemindersAtom),
  listPart('prayer', dailyRemindersAtom, dailyReminderSchema),
  valuePart('listening', chosenReciterIdAtom),
  valuePart('listening', speedAtom),
  valuePart('listening', repeatAtom),
  valuePart('listening', lastDrillAtom),
  valuePart('listening', listeningPlaceAtom),
  valuePart('settings', themeChoiceAtom),
  valuePart('settings', languageChoiceAtom),
  valuePart('settings', readerViewAtom),
  valuePart('settings', arabicViewAtom),
  valuePart('settings', tajweedOnAtom),
  valuePart('settings', arabicSizeAtom),
  valuePart('settings', translationSizeAtom),
  valuePart('settings', activeTranslationAtom),
  valuePart('settings', secondTranslationAtom),
  valuePart('settings', showTransliterationAtom),
  valuePart('settings', activeCounterIdAtom),
];

/** Tables and stored values that stay out, and why. */
export const LEFT_OUT: Readonly<Record<string, string>> = {
  settings: 'It mirrors the stored values, which go in one by one.',
  audio_files: 'The queue belongs with the recordings on this device.',
  'audio-catalogue': 'It is a copy of what the audio backend lists.',
};
