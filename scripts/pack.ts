import { buildSync } from 'esbuild';
import { cpSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { RABBANA_FOLDER } from '@/domain/audio/catalogue';

type Manifest = Readonly<Record<'scripts' | 'dependencies' | 'devDependencies', Readonly<Record<string, string>>>>;

/** Writes a web build without its recordings, and the command that serves it. Gives what that command imports. */
export function writePacked(folder: string, webBuild: string): string[] {
  rmSync(folder, { recursive: true, force: true });
  cpSync(webBuild, join(folder, 'web'), { recursive: true, filter: (path) => basename(path) !== RABBANA_FOLDER });
  const { outputs } = buildSync({
    entryPoints: ['scripts/host.ts'],
    outfile: join(folder, 'host.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    metafile: true,
  }).metafile;
  return Object.values(outputs).flatMap(({ imports }) => imports.map(({ path }) => path));
}

/**
 * The package.json that is shipped. Its only dependencies are the command's, and they travel in the package, so an
 * install fetches nothing. The checkout's own cannot be like it: `expo prebuild` would write its template's versions
 * into `dependencies`, and npm 10 applies no `overrides` to what is bundled.
 */
export function packedManifest(manifest: Manifest, imports: readonly string[]): object {
  const all = Object.entries({ ...manifest.dependencies, ...manifest.devDependencies });
  const isImported = ([name]: [string, string]): boolean => imports.some((path) => `${path}/`.startsWith(`${name}/`));
  // npm warns whoever installs a package that has this script.
  const { prepare, ...scripts } = manifest.scripts;
  return {
    ...manifest,
    scripts,
    dependencies: Object.fromEntries(all.filter(isImported)),
    bundleDependencies: true,
    devDependencies: Object.fromEntries(all.filter((entry) => !isImported(entry))),
  };
}
