import { fetchFirstRecitations } from '../audio/first-start';
import { serve } from '../serve';
import { settings } from '../settings';
import { buildWeb } from '../web-build';

await fetchFirstRecitations();
await buildWeb('dist', settings.audioLibrary);
await serve({ app: 'dist', audio: settings.audioLibrary });
