import { defineTable } from '../table';

export const wordMistakesTable = defineTable('word_mistakes', { ayahId: 'number', word: 'number', markedAt: 'number' });
