import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '@test/scratch-folder';
import { findReciter } from '@/domain/audio/reciters';
import { surah } from '@/domain/quran/surah';
import { importRabbanas } from '../scripts/audio/import-rabbanas';
import { importSurah } from '../scripts/audio/import-surah';
import { referencePath } from './reference-data';

// ffmpeg shares no code with the importer's parser or decoder. Its `buffer` check stays off: it objects to the harmless
// stuffing bits in some source files, such as Salamah's 1:7.
const RATE = 8000;
const SURAHS_BY_RECITER = {
  ghamdi: [1, 53, 67, 112, 113, 114],
  akhdar: [1, 112, 113, 114],
  salamah: [1, 112, 113, 114],
};
const digits = (number) => String(number).padStart(3, '0');

function run(program, ...options) {
  const { stdout, stderr, error } = spawnSync(program, ['-v', 'error', ...options], { maxBuffer: 1e9 });
  if (error) throw new Error(`This check needs ${program}: ${error.message}`);
  return { stdout, complaints: String(stderr) };
}

/** Every frame's samples, also those that a gapless tag would have a player drop. */
function decode(path) {
  const options = ['-err_detect', 'crccheck+bitstream', '-flags2', 'skip_manual', '-i', path];
  const { stdout, complaints } = run('ffmpeg', ...options, '-ac', '1', '-ar', String(RATE), '-f', 's16le', '-');
  return { samples: new Int16Array(Uint8Array.from(stdout).buffer), complaints };
}

function expectCleanAndUniform(path) {
  const { samples, complaints } = decode(path);
  expect(complaints).toBe('');
  const { stdout } = run('ffprobe', '-show_entries', 'frame=channels,nb_samples,pkt_size', '-of', 'json', path);
  const { frames } = JSON.parse(String(stdout));
  expect(new Set(frames.map(({ channels, nb_samples }) => `${channels} ${nb_samples}`)).size).toBe(1);
  // At one sample rate and bitrate, frames differ only by their byte of padding.
  const sizes = [...new Set(frames.map(({ pkt_size }) => Number(pkt_size)))];
  expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
  return samples;
}

/** How far from `at` the source's loudest half second is found in the surah, and how alike the two are. */
function findSound(source, whole, at) {
  const length = RATE / 2;
  const peak = source.reduce((best, sample, index) => (sample > source[best] ? index : best), 0);
  const from = Math.max(0, Math.min(peak, source.length - length - RATE / 10));
  let best = { offMs: NaN, likeness: 0 };
  for (let shift = -RATE / 10; shift <= RATE / 10; shift++) {
    let [both, one, other] = [0, 0, 0];
    for (let index = from; index < from + length; index++) {
      const [a, b] = [source[index], whole[at + shift + index] ?? 0];
      both += a * b;
      one += a * a;
      other += b * b;
    }
    const likeness = both / Math.sqrt(one * other);
    if (likeness > best.likeness) best = { offMs: Math.abs((1000 * shift) / RATE), likeness };
  }
  return best;
}

test.each(Object.entries(SURAHS_BY_RECITER))(
  '%s: every surah is clean, of one format, and timed within 30 ms',
  async (id, numbers) => {
    const [reciter, source, library] = [findReciter(id), referencePath('recitations'), scratchFolder()];
    const [lengthErrors, soundErrors] = [[], []];
    for (const number of numbers) {
      const { first, ayahCount } = surah(number);
      await importSurah({ source, library }, reciter, surah(number));
      const whole = expectCleanAndUniform(join(library, id, `${digits(number)}.mp3`));
      const timings = JSON.parse(readFileSync(join(library, id, 'timings.json'), 'utf8'));
      const read = (name) => decode(join(source, reciter.sourceFolder, `${name}.mp3`)).samples;

      let sourceMs = number === 1 ? 0 : (1000 * read('001001').length) / RATE;
      for (let ayah = 1; ayah <= ayahCount; ayah++) {
        const { startMs, endMs } = timings.find(({ ayahId }) => ayahId === first + ayah - 1);
        const samples = read(digits(number) + digits(ayah));
        lengthErrors.push(Math.abs(startMs - sourceMs), Math.abs(endMs - (sourceMs += (1000 * samples.length) / RATE)));
        const { offMs, likeness } = findSound(samples, whole, Math.round((startMs * RATE) / 1000));
        expect(likeness, `${number}:${ayah}`).toBeGreaterThan(0.9);
        soundErrors.push(offMs);
      }
      lengthErrors.push(Math.abs((1000 * whole.length) / RATE - sourceMs));
    }
    const [byLength, bySound] = [Math.max(...lengthErrors), Math.max(...soundErrors)];
    console.log(
      `${id}: ${soundErrors.length} ayahs; worst boundary ${byLength.toFixed(1)} ms from the source files' lengths, ${bySound.toFixed(1)} ms from their sound`,
    );
    expect(Math.max(byLength, bySound)).toBeLessThanOrEqual(30);
  },
);

test('the 40 Rabbana clips are clean and of one format each', async () => {
  const library = scratchFolder();
  await importRabbanas({ source: referencePath('recitations'), library });
  const clips = readdirSync(join(library, 'rabbana')).filter((name) => name.endsWith('.mp3'));
  expect(clips).toHaveLength(40);
  for (const clip of clips)
    expect(expectCleanAndUniform(join(library, 'rabbana', clip)).length).toBeGreaterThan(3 * RATE);
});
