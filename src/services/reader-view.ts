import { boolean, picklist } from 'valibot';
import { storedValue } from './db/stored-value';

const READER_VIEWS = ['page', 'large-print', 'translation'] as const;
export type ReaderView = (typeof READER_VIEWS)[number];

export const readerViewAtom = storedValue<ReaderView>({
  key: 'reader-view',
  schema: picklist(READER_VIEWS),
  initial: 'page',
});

/** The view that switching the translation off leads back to. */
export const arabicViewAtom = storedValue<ReaderView>({
  key: 'arabic-view',
  schema: picklist(READER_VIEWS),
  initial: 'page',
});

export const tajweedOnAtom = storedValue({ key: 'tajweed', schema: boolean(), initial: false });
