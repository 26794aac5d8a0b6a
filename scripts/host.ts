// The command of the installed package. It is bundled into packed/, beside a web build with no recording in it.
import { fileURLToPath } from 'node:url';
import { RABBANA_FOLDER } from '@/domain/audio/catalogue';
import { handler } from '../server/server';
import { addRecitation } from './audio/add-recitation';
import { fetchFirstRecitations } from './audio/first-start';
import { fail, serve } from './serve';
import { settings } from './settings';

const [command, ...args] = process.argv.slice(2);

if (command === 'audio') {
  await addRecitation(args);
} else if (command === undefined) {
  await fetchFirstRecitations();
  const folders = { app: fileURLToPath(new URL('web', import.meta.url)), audio: settings.audioLibrary };
  const answer = handler(folders);
  await serve(folders, (request, response) => {
    // The app looks for the Rabbana clips beside itself, and here they lie in the library.
    if (request.url?.startsWith(`/${RABBANA_FOLDER}/`)) request.url = `/audio${request.url}`;
    answer(request, response);
  });
} else {
  fail(
    'Usage:\n  offline-quran-reader                           serve the app and its audio\n  offline-quran-reader audio <reciter> [surahs]  add recitation',
  );
}
