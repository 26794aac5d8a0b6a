import { defineTable } from '../table';

export const favouritesTable = defineTable('favourites', { createdAt: 'number' });
