import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { RABBANA_FOLDER } from '@/domain/audio/catalogue';
import { compileAhead } from './compile-ahead';
import { runTool } from './run-tool';
import { tunePage } from './tune-page';

const INPUTS = [
  'src',
  'public',
  'assets/content',
  'app.config.ts',
  'metro.config.cjs',
  'babel.config.cjs',
  'package-lock.json',
  'scripts/web-build.ts',
  'scripts/tune-page.ts',
  'scripts/compile-ahead.ts',
];

function filesIn(path: string): string[] {
  return statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];
}

function inputsDigest(): string {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_AUDIO_URL ?? '');
  const files = INPUTS.flatMap(filesIn).filter((file) => !/\.test\.|__mocks__|\.mp3$/.test(file));
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** A new version waits until every tab of the old one has closed, so an open page never loses its files. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['sw.js', `${RABBANA_FOLDER}/**`, '**/*.map'],
    swDest: join(folder, 'sw.js'),
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/audio\//],
    clientsClaim: true,
    importScripts: ['/open-reminder.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function exportApp(folder: string): Promise<void> {
  runTool(
    'expo',
    'export',
    '--platform',
    'web',
    '--output-dir',
    folder,
    ...(process.env.SOURCE_MAPS ? ['--source-maps'] : []),
  );
  rmSync(join(folder, 'metadata.json'));
  for (const side of [192, 512]) cpSync(`assets/content/icons/icon-${side}.png`, join(folder, `icon-${side}.png`));
  tunePage(folder);
  compileAhead(folder);
  await writeServiceWorker(folder);
}

/** Writes the whole offline web app to `folder`, unless that is up to date, with the library's Rabbana clips if any. */
export async function buildWeb(folder: string, audioLibrary: string): Promise<void> {
  const [stamp, digest] = [join(folder, '.digest'), inputsDigest()];
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
    // The old build stays whole until the new one is.
    const staged = `.build/staged-${process.pid}`;
    await exportApp(staged);
    rmSync(folder, { recursive: true, force: true });
    renameSync(staged, folder);
    writeFileSync(stamp, digest);
  }
  const [from, to] = [join(audioLibrary, RABBANA_FOLDER), join(folder, RABBANA_FOLDER)];
  rmSync(to, { recursive: true, force: true });
  if (existsSync(from)) cpSync(from, to, { recursive: true });
}
