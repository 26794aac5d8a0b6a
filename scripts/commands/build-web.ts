import { fetchRabbanas } from '../audio/first-start';
import { settings } from '../settings';
import { buildWeb } from '../web-build';

await fetchRabbanas();
await buildWeb('dist', settings.audioLibrary);
console.log('The web app is in dist/.');
