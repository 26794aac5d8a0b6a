import { execSync, spawn, spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { packedManifest, writePacked } from '../scripts/pack';
import { TEST_FOLDERS } from '../test/test-folders';
import { expect, test } from './support/test';

// One install serves them all.
test.describe.configure({ mode: 'default' });

const npm = (command, cwd = '.') => JSON.parse(execSync(`npm ${command} --json`, { cwd, maxBuffer: Infinity }));
const env = { ...process.env, PORT: '0', RECITATION_SOURCE: resolve('.build/tones'), AUDIO_LIBRARY: '' };
const COMMAND = 'node_modules/offline-quran-reader/bin/offline-quran-reader.mjs';
let scratch, installed, packedFiles;

/** A checkout as `prepack` leaves it, but with the tests' web build, and only the packages that are to be shipped. */
function writeCheckout(folder) {
  const imports = writePacked(join(folder, 'packed'), TEST_FOLDERS.app);
  const { scripts, ...manifest } = packedManifest(JSON.parse(readFileSync('package.json', 'utf8')), imports);
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest));
  const needed = Object.keys(manifest.dependencies).map((name) => `[name='${name}'], [name='${name}'] *`);
  for (const path of ['bin', ...npm(`query "${needed}"`).map(({ location }) => location)]) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  // Recordings lie in that web build and in a library beside it, as they do in a checkout that has been started.
  cpSync(TEST_FOLDERS.audio, join(folder, 'audio-library'), { recursive: true });
}

test.beforeAll(() => {
  // Outside this checkout, whose packages would stand in for any that were not shipped.
  scratch = mkdtempSync(join(tmpdir(), 'quran-package-'));
  const checkout = join(scratch, 'checkout');
  writeCheckout(checkout);
  const [{ filename, files }] = npm('pack', checkout);
  packedFiles = files.map(({ path }) => path);
  mkdirSync((installed = join(scratch, 'installed')));
  npm(`install --offline --prefix . ../checkout/${filename}`, installed);
});
test.afterAll(() => rmSync(scratch, { recursive: true }));

function run(...args) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [COMMAND, ...args], { cwd: installed, env });
  return `${stdout}${stderr}exit ${status}`;
}

/** Starts the server, and gives `check` its address and what it printed. */
async function whileServing(args, check) {
  const command = spawn(process.execPath, [COMMAND, ...args], { cwd: installed, env });
  try {
    let output = '';
    for (const stream of [command.stdout, command.stderr]) stream.on('data', (text) => (output += text));
    await expect.poll(() => output, { timeout: 60_000, intervals: [100] }).toContain('is at http');
    await check(/is at (\S+)/.exec(output)[1], output);
  } finally {
    command.kill();
  }
}

test('the package holds no recording, and neither Expo nor React Native', () => {
  expect(packedFiles.filter((path) => /\.(mp3|m4a|ogg|wav)$|^node_modules\/(expo|react)/.test(path))).toEqual([]);
});

test('the first start fetches recitation and serves it with the app, and the second fetches nothing', async () => {
  await whileServing([], async (url) => {
    // Every file of the app is there, those under assets/node_modules too.
    const saved = [...(await (await fetch(`${url}/sw.js`)).text()).matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
    expect(saved.length).toBeGreaterThan(100);
    for (const path of ['page/250', 'audio/husary/001.mp3', 'rabbana/rabbana1.mp3', ...saved]) {
      expect((await fetch(`${url}/${path}`, { method: 'HEAD' })).status, path).toBe(200);
    }
    expect(run('audio', 'husary', '1,67')).toMatch(/1 added, 1 already there.*exit 0/s);
    expect((await fetch(`${url}/audio/husary/067.mp3`, { method: 'HEAD' })).status).toBe(200);
    expect(run('--port', new URL(url).port)).toMatch(/is in use.*--port.*exit 1/s);
  });
  await whileServing(['--source', 'nowhere'], (_url, output) => expect(output).toMatch(/^\s*Quran Reader is at/));
});

test('the app is served, with the reason, when no recitation can be fetched or kept', async () => {
  await whileServing(['--library', 'empty', '--source', 'nowhere'], (_url, output) =>
    expect(output).toMatch(/nowhere, cannot be reached.*npx offline-quran-reader audio/s),
  );
  await whileServing(['--library', 'package.json/audio'], (_url, output) =>
    expect(output).toContain('cannot be written to'),
  );
});

test('the command explains itself', () => {
  expect(run('--help')).toMatch(/--library.*husary.*exit 0/s);
  expect(run('--prot', '80')).toMatch(/--prot.*--help.*exit 1/s);
  expect(run('play')).toMatch(/no command "play".*exit 1/s);
  expect(run('--port', 'eighty')).toMatch(/"eighty" is no port.*exit 1/s);
  expect(run('audio', 'nobody')).toMatch(/Reciters: alafasy.*exit 1/s);
});
