import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '@test/scratch-folder';
import { tone } from '@test/tones';
import { findReciter } from '@/domain/audio/reciters';
import { surah } from '@/domain/quran/surah';
import { listen } from '../../server/server';
import { fetchFirstRecitations } from './first-start';
import { importRabbanas, readRabbanaIndex } from './import-rabbanas';
import { importSurah, readCatalogue } from './import-surah';
import { durationMs, parseMp3 } from './mp3';

const HUSARY = findReciter('husary');
const SECOND = await tone(400, 1);
const SECOND_MS = durationMs(await parseMp3(SECOND));

/** A source on loopback. `answer` may give a body or a status, or deal with the request and give `true`. */
async function sourceThat(answer = () => {}) {
  const asked = [];
  const server = await listen(({ url }, response) => {
    asked.push(url);
    const given = answer(url, response) ?? SECOND;
    if (typeof given === 'number') response.writeHead(given).end();
    else if (given !== true) response.end(given);
  });
  onTestFinished(server.close);
  return { source: server.url, library: scratchFolder(), retryWaitsMs: [0, 0], asked, close: server.close };
}

const readTimings = ({ library }) => JSON.parse(readFileSync(join(library, 'husary/timings.json'), 'utf8'));

test('surahs are listed with their size and checksum, and all but 1 and 9 open with the basmala', async () => {
  const importing = await sourceThat();
  for (const number of [112, 9, 1]) await importSurah(importing, HUSARY, surah(number));
  const file = readFileSync(join(importing.library, 'husary/112.mp3'));
  expect(file.equals(Buffer.concat(Array(5).fill(SECOND)))).toBe(true);
  expect(readCatalogue(importing.library)[0].surahs).toMatchObject([
    { surahId: 1, sizeBytes: 7 * SECOND.length },
    { surahId: 9, sizeBytes: 129 * SECOND.length },
    { surahId: 112, sizeBytes: file.length, md5: createHash('md5').update(file).digest('hex') },
  ]);
  const startOf = (id) => readTimings(importing).find(({ ayahId }) => ayahId === id).startMs;
  expect([1, 1236, 6222].map(startOf)).toEqual([0, 0, Math.round(SECOND_MS)]);
});

describe.each([
  { fault: 'a 500', answer: () => 500, tries: 3 },
  { fault: 'a 404', answer: () => 404, tries: 1 },
  { fault: 'an HTML page', answer: () => '<html>Busy</html>', tries: 3 },
  { fault: 'a cut file', answer: () => SECOND.subarray(0, -40), tries: 3 },
  { fault: 'a reset', answer: (response) => !!response.destroy(), tries: 3 },
])('a source that gives $fault for one ayah', ({ answer, tries }) => {
  test('publishes nothing and names the file; the next run asks only for that file', async () => {
    const SPOILT = '/Husary_128kbps/112003.mp3';
    let isFaulty = true;
    const importing = await sourceThat((url, response) => (isFaulty && url === SPOILT ? answer(response) : undefined));
    await expect(importSurah(importing, HUSARY, surah(112))).rejects.toThrow(SPOILT.slice(1));
    expect(importing.asked.filter((url) => url === SPOILT)).toHaveLength(tries);
    expect(readdirSync(importing.library)).toEqual(['.fetched']);

    [isFaulty, importing.asked.length] = [false, 0];
    await importSurah(importing, HUSARY, surah(112));
    expect(importing.asked).toEqual([SPOILT]);
    expect(readTimings(importing)).toHaveLength(4);
    expect(readdirSync(join(importing.library, '.fetched/Husary_128kbps'))).toEqual(['001001.mp3']);
  });
});

test('the command goes on past a surah that it cannot get, names it and fails', async () => {
  const { source, library } = await sourceThat((url) => (url.endsWith('113002.mp3') ? 404 : undefined));
  const env = { ...process.env, RECITATION_SOURCE: source, AUDIO_LIBRARY: library };
  const command = ['--import', 'tsx', 'scripts/commands/audio.ts', 'Husary', '112-114'];
  const [error, printed] = await new Promise((ended) =>
    execFile(process.execPath, command, { env }, (...all) => ended(all)),
  );
  expect(error.code).toBe(1);
  expect(printed).toContain('Could not get 113 Al-Falaq: Husary_128kbps/113002.mp3: not at the source');
  expect(printed).toContain('2 added, 0 already there, 1 missing.');
});

describe('the first start', () => {
  beforeEach(() => {
    for (const level of ['log', 'warn']) vi.spyOn(console, level).mockImplementation(() => {});
    return vi.restoreAllMocks;
  });

  test('takes what the source has, and the second start asks for nothing', async () => {
    const importing = await sourceThat((url) => (/Husary_128|Ghamadi/.test(url) ? undefined : 404));
    await fetchFirstRecitations(importing);
    const listed = readCatalogue(importing.library).map(
      ({ id, surahs }) => `${id} ${surahs.map((each) => each.surahId)}`,
    );
    expect(listed).toEqual(['husary 1,112,113,114', 'ghamdi 1,112,113,114']);
    expect(readRabbanaIndex(importing.library)).toMatchObject({
      reciterId: 'husary',
      clips: Array(40).fill({ isWholeAyah: true }),
    });
    importing.asked.length = 0;
    await fetchFirstRecitations(importing);
    expect(importing.asked).toEqual([]);
  });

  test.each([
    { when: 'is down', isDown: true },
    { when: 'refuses everything', answer: () => 503 },
    { when: 'stalls', answer: (url) => url !== '/' || 200 },
  ])('gives up at once on a source that $when, and names the command for later', async ({ isDown, answer }) => {
    const importing = await sourceThat(answer);
    if (isDown) await importing.close();
    await fetchFirstRecitations({ ...importing, timeoutMs: 100 });
    expect(console.warn).toHaveBeenLastCalledWith(expect.stringContaining('npm run audio -- alafasy'));
    expect(importing.asked.filter((url) => url.includes('Husary'))).toEqual([]);
    expect(existsSync(join(importing.library, 'rabbana'))).toBe(false);
  });
});

test('Alafasy’s Rabbanas are cut inside an ayah only, and are whole where a time lies outside the file', async () => {
  const long = await tone(400, 20);
  const importing = await sourceThat((url) => (/002127|002128|010085|010086/.test(url) ? long : undefined));
  await importRabbanas(importing);
  const lengthMs = async (order) =>
    durationMs(await parseMp3(readFileSync(join(importing.library, `rabbana/rabbana${order}.mp3`))));
  const longMs = durationMs(await parseMp3(long));
  // The first begins 6.96 s into 2:127, the second is all of 2:128, and the 24th runs from 3.84 s into 10:85 through 10:86.
  expect(Math.abs((await lengthMs(1)) - (longMs - 6960))).toBeLessThan(250);
  expect(await lengthMs(2)).toBe(longMs);
  expect(Math.abs((await lengthMs(24)) - (2 * longMs - 3840))).toBeLessThan(250);
  expect(await lengthMs(3)).toBe(SECOND_MS);
  const { clips } = readRabbanaIndex(importing.library);
  expect([clips[0].isWholeAyah, clips[2].isWholeAyah]).toEqual([false, true]);
});
