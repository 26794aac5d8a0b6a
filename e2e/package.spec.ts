import { execFileSync, spawn } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { writePacked } from '../scripts/pack';
import { TEST_FOLDERS } from '../test/test-folders';
import { expect, test } from './support/test';

test('the package holds no recording, and its command fetches some and serves them with the app', async () => {
  const [source, installed] = [resolve('.build/package'), resolve('.build/package-unpacked')];
  for (const folder of [source, installed]) {
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder);
  }
  const { scripts: _builtAlready, ...manifest } = JSON.parse(readFileSync('package.json', 'utf8'));
  writeFileSync(join(source, 'package.json'), JSON.stringify(manifest));
  cpSync('bin', join(source, 'bin'), { recursive: true });
  // Recordings lie in this web build and in a library beside it, as they do in a checkout that has been started.
  cpSync(TEST_FOLDERS.audio, join(source, 'audio-library'), { recursive: true });
  writePacked(join(source, 'packed'), TEST_FOLDERS.app);

  const [{ filename, files }] = JSON.parse(execFileSync('npm', ['pack', '--json'], { cwd: source, encoding: 'utf8' }));
  expect(files.filter(({ path }) => /\.(mp3|m4a|ogg|wav)$/.test(path))).toEqual([]);
  execFileSync('tar', ['-xzf', join(source, filename), '-C', installed]);

  const env = { ...process.env, PORT: '0', RECITATION_SOURCE: resolve('.build/tones'), AUDIO_LIBRARY: '' };
  const command = spawn(process.execPath, ['package/bin/offline-quran-reader.mjs'], { cwd: installed, env });
  try {
    let output = '';
    for (const stream of [command.stdout, command.stderr]) stream.on('data', (text) => (output += text));
    await expect.poll(() => output, { timeout: 60_000 }).toContain('is at http');
    const url = /is at (\S+)/.exec(output)[1];
    // Every file of the app is there, those under assets/node_modules too.
    const saved = [...(await (await fetch(`${url}/sw.js`)).text()).matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
    expect(saved.length).toBeGreaterThan(100);
    for (const path of ['page/250', 'audio/husary/001.mp3', 'rabbana/rabbana1.mp3', ...saved]) {
      expect((await fetch(`${url}/${path}`, { method: 'HEAD' })).status, path).toBe(200);
    }
  } finally {
    command.kill();
  }
});
