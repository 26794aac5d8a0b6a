import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

/** A digest of all that a step's output depends on: its folders in `pipeline` and `data`, what it imports, and its packages' versions. */
export function stepDigest(name: string): string {
  const { inputs } = buildSync({
    entryPoints: [`pipeline/${name}/step.ts`],
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    write: false,
    metafile: true,
  }).metafile;
  const ownFiles = [join('pipeline', name), join('data', name)]
    .filter((folder) => existsSync(folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.name.includes('.test.'))
    .map((entry) => relative('.', join(entry.parentPath, entry.name)));

  const hash = createHash('sha256');
  for (const file of [...Object.keys(inputs), ...ownFiles].sort()) hash.update(file).update(readFileSync(file));
  const { dependencies, devDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return hash.update(JSON.stringify([dependencies, devDependencies])).digest('hex');
}
