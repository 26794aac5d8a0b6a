import { tone, TONE_FORMAT } from '@test/tones';
import { cut } from './cut';
import { joinParts } from './join';
import { decode, durationMs, parseMp3 } from './mp3';

/** The pitch of a tenth of a second, by counting its waves. */
function pitchAt({ sampleRate, channelData: [samples] }, ms) {
  const stretch = samples.subarray((ms * sampleRate) / 1000, ((ms + 100) * sampleRate) / 1000);
  return 10 * stretch.filter((sample, index) => sample >= 0 && stretch[index - 1] < 0).length;
}

test.each([
  { odd: { sampleRate: 32_000, channels: 2, bitrate: 64_000 }, usual: TONE_FORMAT },
  {
    odd: { sampleRate: 44_100, channels: 2, bitrate: 192_000 },
    usual: { sampleRate: 44_100, channels: 2, bitrate: 128_000 },
  },
  { odd: TONE_FORMAT, usual: { sampleRate: 44_100, channels: 2, bitrate: 128_000 } },
])(
  'a part at $odd.bitrate bit/s joins parts at $usual.bitrate, in their format and on time',
  async ({ odd, usual }) => {
    const files = [await tone(400, 1, usual), await tone(800, 1, odd), await tone(1200, 1, usual)];
    const parts = await Promise.all(files.map(parseMp3));
    const { bytes, endsMs } = await joinParts(parts);
    const joined = await parseMp3(bytes);
    expect(joined).toMatchObject({ ...usual, isConstant: true });
    expect(bytes.subarray(0, files[0].length).equals(files[0])).toBe(true);

    const pcm = await decode(joined);
    let sourceMs = 0;
    for (const [index, hertz] of [400, 800, 1200].entries()) {
      for (const ms of [100, 800]) expect(Math.abs(pitchAt(pcm, sourceMs + ms) - hertz)).toBeLessThanOrEqual(10);
      expect(Math.abs(endsMs[index] - (sourceMs += durationMs(parts[index])))).toBeLessThan(30);
    }
  },
);

test('tags are dropped, and anything but a whole MP3 is refused', async () => {
  const file = await tone(400, 1);
  const tagged = Buffer.concat([
    Buffer.from('ID3\x03\0\0\0\0\0\x0a'.padEnd(20, '\0')),
    file,
    Buffer.from('TAG'.padEnd(128)),
  ]);
  expect((await joinParts([await parseMp3(tagged)])).bytes.equals(file)).toBe(true);
  await expect(parseMp3(file.subarray(0, -40))).rejects.toThrow('cut short');
  await expect(parseMp3(Buffer.from('<html>Not found</html>'))).rejects.toThrow('not an MP3');
});

test('a cut moves to the quiet nearby and fades, and an end with no cut stays as it is', () => {
  const samples = new Float32Array(16_000).fill(1).fill(0.1, 8800, 8960);
  const [kept] = cut({ sampleRate: 8000, channelData: [samples] }, 1000).channelData;
  expect(kept).toHaveLength(16_000 - 8880);
  expect([kept[0], kept[100], kept[200], kept.at(-1)]).toEqual([0, 0.5, 1, 1]);
});
