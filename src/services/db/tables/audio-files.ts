import { defineTable } from '../table';

/** Downloads that are queued or have failed. What is downloaded is read from the disk itself. */
export const audioFilesTable = defineTable('audio_files', {
  reciterId: 'string',
  surahId: 'number',
  sizeBytes: 'number',
  /** Null while queued. */
  error: 'string?',
  mayUseMobileData: 'boolean',
  position: 'number',
});
