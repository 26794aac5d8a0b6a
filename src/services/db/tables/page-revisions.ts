import { defineTable } from '../table';

export const pageRevisionsTable = defineTable('page_revisions', { page: 'number' });
