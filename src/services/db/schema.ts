import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { Table } from './table';
import { audioFilesTable } from './tables/audio-files';
import { bookmarksTable } from './tables/bookmarks';
import { favouritesTable } from './tables/favourites';
import { khatmPlansTable } from './tables/khatm-plans';
import { pageRevisionsTable } from './tables/page-revisions';
import { settingsTable } from './tables/settings';
import { wordMistakesTable } from './tables/word-mistakes';

export type Schema = Readonly<{
  version: number;
  tables: readonly Table[];
  migrations: ReturnType<typeof schemaMigrations>;
}>;

/** Any change to a released table raises the version and adds a migration. */
export const SCHEMA: Schema = {
  version: 1,
  tables: [
    settingsTable,
    bookmarksTable,
    audioFilesTable,
    favouritesTable,
    pageRevisionsTable,
    khatmPlansTable,
    wordMistakesTable,
  ],
  migrations: schemaMigrations({ migrations: [] }),
};
