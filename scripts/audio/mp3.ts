import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import * as media from 'mediabunny';
import { MPEGDecoder } from 'mpg123-decoder';

registerMp3Encoder();

export type Mp3Format = Readonly<{ sampleRate: number; channels: number; bitrate: number }>;

/** Audio frames alone, with no tags or info frame. `bitrate` is the first frame's. */
export type Mp3 = Mp3Format & Readonly<{ frames: readonly Uint8Array[]; isConstant: boolean }>;

export type Pcm = Readonly<{ sampleRate: number; channelData: readonly Float32Array[] }>;

// ISO 11172-3 and 13818-3, Layer III.
const MPEG1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** What LAME and a decoder together put before the first sample. */
export const CODEC_DELAY_SAMPLES = 1105;

const isMpeg1 = ({ sampleRate }: Pick<Mp3Format, 'sampleRate'>): boolean => sampleRate >= 32_000;
const samplesPerFrame = (format: Mp3Format): number => (isMpeg1(format) ? 1152 : 576);

export const frameMs = (format: Mp3Format): number => (1000 * samplesPerFrame(format)) / format.sampleRate;
export const durationMs = (mp3: Mp3): number => mp3.frames.length * frameMs(mp3);
export const formatKey = ({ sampleRate, channels, bitrate }: Mp3Format): string =>
  `${sampleRate} ${channels} ${bitrate}`;

/** Throws on anything but a whole MP3 file. */
export async function parseMp3(file: Uint8Array): Promise<Mp3> {
  const input = new media.Input({ source: new media.BufferSource(file), formats: [media.MP3] });
  const track = await input.getPrimaryAudioTrack().catch(() => null);
  const frames: Uint8Array[] = [];
  if (track) for await (const { data } of new media.EncodedPacketSink(track).packets()) frames.push(data);
  const [first, last] = [frames[0], frames.at(-1)];
  if (!track || !first || !last) throw new Error('not an MP3 file');

  const [sampleRate, channels] = [await track.getSampleRate(), await track.getNumberOfChannels()];
  const bitrateOf = (frame: Uint8Array): number =>
    1000 * (isMpeg1({ sampleRate }) ? MPEG1_KBPS : MPEG2_KBPS)[frame[2]! >> 4]!;
  const format = { sampleRate, channels, bitrate: bitrateOf(first) };
  const wholeLength = Math.floor((samplesPerFrame(format) * bitrateOf(last)) / 8 / sampleRate);
  const after = Buffer.from(file).lastIndexOf(last) + last.length;
  if (last.length < wholeLength || file[after] === 0xff) throw new Error('cut short in the middle of a frame');
  return { ...format, frames, isConstant: frames.every((frame) => bitrateOf(frame) === format.bitrate) };
}

/**
 * A file split from a longer recording begins with frames whose data lay in the file before it (the bit reservoir).
 * Played alone they are silent, but after other audio they would decode to noise. So they are made silent for good.
 */
export function selfContained(mp3: Mp3): Uint8Array[] {
  const sideInfo = isMpeg1(mp3) ? (mp3.channels === 1 ? 17 : 32) : mp3.channels === 1 ? 9 : 17;
  let reservoir = 0;
  return mp3.frames.map((frame) => {
    const start = frame[1]! & 1 ? 4 : 6;
    const reachesBack = isMpeg1(mp3) ? (frame[start]! << 1) | (frame[start + 1]! >> 7) : frame[start]!;
    const isOrphan = reachesBack > reservoir;
    reservoir += frame.length - start - sideInfo;
    if (!isOrphan) return frame;
    const silent = Uint8Array.from(frame).fill(0, 4, start + sideInfo);
    // No checksum follows the header now.
    silent[1]! |= 1;
    return silent;
  });
}

export async function decode(mp3: Mp3): Promise<Pcm> {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate } = decoder.decodeFrames(selfContained(mp3));
  decoder.free();
  return { sampleRate, channelData: channelData.slice(0, mp3.channels) };
}

/** At a constant bitrate, and resampled if need be. */
export async function encode({ sampleRate, channelData }: Pcm, format: Mp3Format): Promise<Mp3> {
  const output = new media.Output({
    format: new media.Mp3OutputFormat({ xingHeader: false }),
    target: new media.BufferTarget(),
  });
  const transform = { sampleRate: format.sampleRate, numberOfChannels: format.channels };
  const source = new media.AudioSampleSource({ codec: 'mp3', bitrate: format.bitrate, transform });
  output.addAudioTrack(source);
  await output.start();
  const data = new Float32Array(channelData.length * channelData[0]!.length);
  channelData.forEach((channel, index) => data.set(channel, index * channel.length));
  const sample = new media.AudioSample({
    data,
    format: 'f32-planar',
    numberOfChannels: channelData.length,
    sampleRate,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return parseMp3(new Uint8Array(output.target.buffer!));
}
