import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { packedManifest, writePacked } from '../pack';
import { settings } from '../settings';
import { buildWeb } from '../web-build';

await buildWeb('dist', settings.audioLibrary);
const own = readFileSync('package.json', 'utf8');
const packed = `${JSON.stringify(packedManifest(JSON.parse(own), writePacked('packed', 'dist')), null, 2)}\n`;
mkdirSync('.build', { recursive: true });
// npm ships the file that is on disk, and `postpack` puts ours back. The two are equal after a pack that broke off.
if (packed !== own) writeFileSync('.build/own-package.json', own);
writeFileSync('package.json', packed);
