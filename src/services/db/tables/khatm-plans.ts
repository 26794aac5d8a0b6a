import { defineTable } from '../table';

/** Dates but `createdAt` are days since 1970. */
export const khatmPlansTable = defineTable('khatm_plans', {
  createdAt: 'number',
  isRamadan: 'boolean',
  firstDay: 'number',
  lastDay: 'number?',
  pagesPerDay: 'number?',
  pagesRead: 'number',
  readDay: 'number',
  pagesBeforeReadDay: 'number',
});
