import { defineTable } from '../table';

export const khatmPlansTable = defineTable('khatm_plans', { createdAt: 'number' });
