import { defineTable } from '../table';

export const bookmarksTable = defineTable('bookmarks', {
  kind: 'string',
  ayahId: 'number',
  endAyahId: 'number?',
  note: 'string',
  tags: 'string',
  createdAt: 'number',
});
