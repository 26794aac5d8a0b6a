import { JUZ_COUNT, juzOf, juzRange } from '../quran/divisions';
import type { PageNumber } from '../quran/page-number';
import { pageRange, pagesOf } from '../quran/pages';

/** Every page once. One that two juz share goes to the juz that starts on it. */
export const PAGES_BY_JUZ: readonly (readonly PageNumber[])[] = Array.from({ length: JUZ_COUNT }, (_, index) =>
  pagesOf(juzRange(index + 1)).filter((page) => juzOf(pageRange(page).last) === index + 1),
);
