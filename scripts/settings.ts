import { resolve } from 'node:path';

/** The environment variables that docs/development.md lists. The installed command's options override them. */
export const settings = {
  port: process.env.PORT || '8080',
  host: process.env.HOST || '127.0.0.1',
  recitationSource: process.env.RECITATION_SOURCE || 'https://everyayah.com/data',
  audioLibrary: resolve(process.env.AUDIO_LIBRARY || 'audio-library'),
  /** How messages name the command that adds recitation, and the ways to choose an address. */
  audioCommand: 'npm run audio --',
  addressSettings: 'PORT or HOST',
};
