import { defineTable } from '../table';

/** A row for each memorised page. Its id is the page's number, and its dates are days since 1970. */
export const pageRevisionsTable = defineTable('page_revisions', {
  page: 'number',
  dueDay: 'number',
  revisedDay: 'number?',
  stability: 'number',
  difficulty: 'number',
});
