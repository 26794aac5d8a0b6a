import { buildSync } from 'esbuild';
import { cpSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { RABBANA_FOLDER } from '@/domain/audio/catalogue';

/** What `npm pack` ships: a web build without its recordings, and the command that serves it. */
export function writePacked(folder: string, webBuild: string): void {
  rmSync(folder, { recursive: true, force: true });
  cpSync(webBuild, join(folder, 'web'), { recursive: true, filter: (path) => basename(path) !== RABBANA_FOLDER });
  buildSync({
    entryPoints: ['scripts/host.ts'],
    outfile: join(folder, 'host.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
}
