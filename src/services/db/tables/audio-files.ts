import { defineTable } from '../table';

export const audioFilesTable = defineTable('audio_files', { reciterId: 'string', surahId: 'number' });
