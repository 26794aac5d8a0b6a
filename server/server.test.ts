import { mkdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { scratchFolder } from '@test/scratch-folder';
import { handler, listen } from './server';

const FILES = {
  'app/index.html': 'the app',
  'app/assets/font.1234.ttf': 'a font',
  'audio/husary/001.mp3': '0123456789',
  'audio/.fetched/001001.mp3': 'private',
  'outside.txt': 'private',
};
const SURAH = '/audio/husary/001.mp3';
let server;

beforeEach(async () => {
  const root = scratchFolder();
  for (const [path, body] of Object.entries(FILES)) {
    mkdirSync(dirname(join(root, path)), { recursive: true });
    writeFileSync(join(root, path), body);
  }
  server = await listen(handler({ app: join(root, 'app'), audio: join(root, 'audio') }));
  return server.close;
});

/** Not `fetch`, which would tidy the path before sending it. */
async function ask(path, options = {}) {
  const response = await new Promise((answered) => request(server.url, { path, ...options }, answered).end());
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

test('a recording is served whole, in ranges, by HEAD, and not again when unchanged', async () => {
  const whole = await ask(SURAH);
  expect(whole).toMatchObject({ status: 200, body: '0123456789', headers: { 'content-type': 'audio/mpeg' } });
  expect(await ask(SURAH, { headers: { Range: 'bytes=2-4' } })).toMatchObject({ status: 206, body: '234' });
  expect(await ask(SURAH, { headers: { Range: 'bytes=99-' } })).toMatchObject({
    status: 416,
    headers: { 'content-range': 'bytes */10' },
  });
  expect(await ask(SURAH, { method: 'HEAD' })).toMatchObject({ body: '', headers: { 'content-length': '10' } });
  expect(await ask(SURAH, { headers: { 'If-None-Match': whole.headers.etag } })).toMatchObject({ status: 304 });
});

test.each([
  [SURAH, 200],
  ['/audio/husary/042.mp3', 404],
  ['/audio/husary', 404],
  ['/audio/husary/', 404],
])('another origin can read the answer to %s, which is %i', async (path, status) => {
  expect(await ask(path)).toMatchObject({ status, headers: { 'access-control-allow-origin': '*' } });
});

test.each(['POST', 'PUT', 'DELETE', 'PATCH', 'OPTIONS'])('%s is refused', async (method) => {
  expect(await ask(SURAH, { method })).toMatchObject({ status: 405, headers: { allow: 'GET, HEAD' } });
});

test.each([
  '/audio/../outside.txt',
  '/audio/%2e%2e/outside.txt',
  '/audio/..%2foutside.txt',
  '/../outside.txt',
  '/audio/.fetched/001001.mp3',
  '/audio/husary/001.mp3%00',
  '/audio/%E0%A4%A',
])('%s is refused', async (path) => {
  const { status, body } = await ask(path);
  expect([400, 403, 404]).toContain(status);
  expect(body).not.toContain('private');
});

test('any screen’s address gives the app, a missing file does not, and only named digests are cached for good', async () => {
  for (const path of ['/', '/page/250', '/page/2.5', '/search?q=a.b'])
    expect(await ask(path)).toMatchObject({ body: 'the app', headers: { 'cache-control': 'public, max-age=0' } });
  expect(await ask('/assets/gone.js')).toMatchObject({ status: 404 });
  expect((await ask('/assets/font.1234.ttf')).headers['cache-control']).toContain('immutable');
});
