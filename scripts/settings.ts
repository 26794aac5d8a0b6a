import { resolve } from 'node:path';

/** The environment variables that docs/development.md lists. */
export const settings = {
  port: Number(process.env.PORT || 8080),
  host: process.env.HOST || '127.0.0.1',
  recitationSource: process.env.RECITATION_SOURCE || 'https://everyayah.com/data',
  audioLibrary: resolve(process.env.AUDIO_LIBRARY || 'audio-library'),
};
