import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { TEST_FOLDERS } from '../test/test-folders';
import { download, row, storedFiles } from './support/audio';
import { button, expect, test } from './support/test';

const FILE = readFileSync(`${TEST_FOLDERS.audio}/husary/001.mp3`);
const HALF = FILE.subarray(0, FILE.length >> 1);
const head = (response, length = FILE.length) =>
  response.writeHead(200, { 'Content-Type': 'audio/mpeg', 'Content-Length': length });

/** Answers for surah 1 in the server's place, and gives the times at which it was asked. */
function spoil(server, answer) {
  const askedAt = [];
  server.intercept = ({ url }, response) => {
    if (!url.endsWith('001.mp3')) return false;
    askedAt.push(performance.now());
    answer(response);
    return true;
  };
  return askedAt;
}

const FAULTS = [
  ['a 403', /refused/, (response) => response.writeHead(403).end()],
  ['a 404', /Unavailable/, (response) => response.writeHead(404).end()],
  ['a 500', /refused/, (response) => response.writeHead(500).end()],
  ['a reset', /connection/, (response) => head(response).write(HALF, () => response.socket.resetAndDestroy())],
  ['a stall', /connection/, (response) => head(response).write(HALF)],
  ['a cut file', /damaged/, (response) => head(response, HALF.length).end(HALF)],
  ['HTML with status 200', /damaged/, (response) => response.end('<html>Sign in to this network</html>')],
  ['flipped bytes', /damaged/, (response) => response.end(FILE.map((byte, at) => (at === 999 ? ~byte : byte)))],
  ['a length too short', /damaged/, (response) => head(response, FILE.length - 9).end(FILE)],
  [
    'a length too long',
    /connection/,
    (response) => head(response, FILE.length + 9).write(FILE, () => response.socket.end()),
  ],
  ['more than the listed size', /damaged/, (response) => response.write(Buffer.concat([FILE, FILE]))],
];

test('no fault of the server is marked downloaded or leaves a part, and a good file then is', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await page.goto('/downloads/husary');
  const fatihah = row(page, 1);
  for (const [fault, message, answer] of FAULTS) {
    await test.step(fault, async () => {
      const askedAt = spoil(server, answer);
      await button(page, 'Download Al-Fatihah').click();
      for (const [index, waitMs] of [2000, 4000, 8000, 0].entries()) {
        await expect.poll(() => askedAt.length, { intervals: [20] }).toBeGreaterThan(index);
        if (fault === 'a stall') {
          await expect(fatihah).toContainText(/Downloading (49|50)%/);
          await page.clock.runFor(30_000);
        }
        await expect(fatihah).toContainText(/Failed|Unavailable/);
        await page.clock.fastForward(waitMs);
      }
      await expect(fatihah).toContainText(message);
      expect(askedAt).toHaveLength(4);
      expect(await storedFiles(page)).toEqual([]);
    });
  }
  server.intercept = () => false;
  await download(page, 1, 'Al-Fatihah');
  expect(await storedFiles(page)).toEqual(['husary.1.json', 'husary.1.mp3']);
});

test('on the real clock the retries wait at least 2, 4 and 8 s, and the other surahs finish', async ({
  page,
  server,
}) => {
  const askedAt = spoil(server, (response) => response.writeHead(404).end());
  await page.goto('/downloads/husary');
  await button(page, /^Download all/).click();
  await expect(row(page, 1)).toContainText('Unavailable', { timeout: 60_000 });
  await expect(page.getByText('6 surahs downloaded')).toBeVisible();
  expect(askedAt).toHaveLength(4);
  for (const [index, waitMs] of [2000, 4000, 8000].entries())
    expect(askedAt[index + 1] - askedAt[index]).toBeGreaterThanOrEqual(waitMs);
});

test('a nearly full disk refuses a download, and one that fills on the way leaves nothing', async ({
  page,
  context,
  server,
}) => {
  const browser = await context.newCDPSession(page);
  async function leaveFree(bytes) {
    const { usage } = await browser.send('Storage.getUsageAndQuota', { origin: server.url });
    await browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: usage + bytes });
  }
  await page.goto('/downloads/husary');
  await download(page, 1, 'Al-Fatihah');
  server.intercept = (request, response) =>
    request.url.endsWith('002.mp3') && !!leaveFree(300_000).then(() => server.serve(request, response));
  await button(page, 'Download Al-Baqarah').click();
  await expect(row(page, 2)).toContainText('not enough free space');
  expect(await storedFiles(page)).toEqual(['husary.1.json', 'husary.1.mp3']);

  // Chromium tells pages a fixed quota, whatever the real one.
  await page.evaluate('navigator.storage.estimate = async () => ({ quota: 51e6, usage: 0 }), 0');
  await button(page, 'Download Al-Baqarah').click();
  await expect(page.getByRole('heading', { name: 'Not enough space' })).toBeVisible();
});

test('killed in the middle of a download, the app drops the part and goes on by itself', async ({
  page,
  context,
  server,
}) => {
  spoil(server, (response) => head(response).write(HALF));
  await page.goto('/downloads/husary');
  await button(page, 'Download Al-Fatihah').click();
  await expect(row(page, 1)).toContainText(/Downloading (49|50)%/);
  await page.close();

  const waiting = [];
  server.intercept = (...exchange) => exchange[0].url.endsWith('timings.json') && !!waiting.push(exchange);
  const reopened = await context.newPage();
  await reopened.goto('/downloads/husary');
  await expect.poll(() => waiting.length).toBe(1);
  await expect(row(reopened, 1)).toContainText('Downloading 0%');
  expect(await storedFiles(reopened)).toEqual([]);
  server.serve(...waiting[0]);
  await expect(row(reopened, 1)).toContainText('Downloaded');
  expect(await storedFiles(reopened)).toEqual(['husary.1.json', 'husary.1.mp3']);
});

for (const sizeBytes of [8_000_000, 9_000_000]) {
  test(`a file of ${sizeBytes} bytes comes in pieces, and passes its checksum`, async ({ page, server }) => {
    const file = randomBytes(sizeBytes);
    const catalogue = JSON.parse(readFileSync(`${TEST_FOLDERS.audio}/catalogue.json`, 'utf8'));
    Object.assign(catalogue.reciters[0].surahs[0], { sizeBytes, md5: createHash('md5').update(file).digest('hex') });
    await page.route('**/catalogue.json', (route) => route.fulfill({ json: catalogue }));
    const askedAt = spoil(server, (response) => {
      const [from, to] = response.req.headers.range.match(/\d+/g).map(Number);
      response.writeHead(from < sizeBytes ? 206 : 416).end(file.subarray(from, to + 1));
    });
    await page.goto('/downloads/husary');
    await download(page, 1, 'Al-Fatihah');
    expect(askedAt).toHaveLength(3);
  });
}
