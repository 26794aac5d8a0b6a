import {
  CODEC_DELAY_SAMPLES,
  decode,
  durationMs,
  encode,
  formatKey,
  frameMs,
  selfContained,
  type Mp3,
  type Mp3Format,
} from './mp3';

export type Joined = Readonly<{ bytes: Buffer; /** Where each part ends. */ endsMs: readonly number[] }>;

/** The format that most of the playing time has, so that the least is encoded again. */
function commonFormat(parts: readonly Mp3[]): Mp3Format {
  const time = new Map<string, number>();
  for (const part of parts) time.set(formatKey(part), (time.get(formatKey(part)) ?? 0) + durationMs(part));
  const common = parts.reduce((best, part) => (time.get(formatKey(part))! > time.get(formatKey(best))! ? part : best));
  // A variable-bitrate file opens with its leanest frames.
  return common.isConstant ? common : { ...common, bitrate: 128_000 };
}

/** The part in another format, in exactly `count` frames and without the codec's delay. */
async function converted(part: Mp3, format: Mp3Format, count: number): Promise<Uint8Array[]> {
  const { sampleRate, channelData } = await decode(part);
  const delay = Math.round((CODEC_DELAY_SAMPLES * sampleRate) / format.sampleRate);
  const shifted = channelData.map((channel) => new Float32Array(channel.length + delay).fill(0));
  shifted.forEach((channel, index) => channel.set(channelData[index]!.subarray(delay)));
  return (await encode({ sampleRate, channelData: shifted }, format)).frames.slice(0, count);
}

/** One file of one format and a constant bitrate, which exact seeking needs. Times come from counting frames. */
export async function joinParts(parts: readonly Mp3[]): Promise<Joined> {
  const format = commonFormat(parts);
  const [pieces, endsMs]: [Buffer[], number[]] = [[], []];
  let [frameCount, sourceMs] = [0, 0];
  for (const part of parts) {
    sourceMs += durationMs(part);
    const matches = part.isConstant && formatKey(part) === formatKey(format);
    const frames = matches
      ? selfContained(part)
      : await converted(part, format, Math.round(sourceMs / frameMs(format)) - frameCount);
    pieces.push(Buffer.concat(frames));
    frameCount += frames.length;
    endsMs.push(Math.round(frameCount * frameMs(format)));
  }
  return { bytes: Buffer.concat(pieces), endsMs };
}
