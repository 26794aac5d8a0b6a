import { writePacked } from '../pack';
import { settings } from '../settings';
import { buildWeb } from '../web-build';

await buildWeb('dist', settings.audioLibrary);
writePacked('packed', 'dist');
