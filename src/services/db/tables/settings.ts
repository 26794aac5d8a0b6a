import { defineTable } from '../table';

export const settingsTable = defineTable('settings', { json: 'string', savedAt: 'number' });
