import type { Pcm } from './mp3';

const SEARCH_MS = 150;
const WINDOW_MS = 20;
const FADE_MS = 25;

const toSample = ({ sampleRate }: Pcm, ms: number): number => Math.round((ms * sampleRate) / 1000);

/** The middle of the quietest short stretch near a time, as a sample. */
function quietestNear(pcm: Pcm, ms: number): number {
  const [samples, window] = [pcm.channelData[0]!, toSample(pcm, WINDOW_MS)];
  const end = Math.min(samples.length, toSample(pcm, ms + SEARCH_MS)) - window;
  let best = { at: toSample(pcm, ms), energy: Infinity };
  for (let at = Math.max(0, toSample(pcm, ms - SEARCH_MS)); at <= end; at += window >> 2) {
    const energy = samples.subarray(at, at + window).reduce((sum, sample) => sum + sample * sample, 0);
    if (energy < best.energy) best = { at: at + (window >> 1), energy };
  }
  return best.at;
}

/** The part between two times, each moved to the quietest moment nearby and faded. An absent time keeps that end. */
export function cut(pcm: Pcm, fromMs?: number, toMs?: number): Pcm {
  const [from, to] = [fromMs, toMs].map((ms) => (ms === undefined ? undefined : quietestNear(pcm, ms)));
  const fade = toSample(pcm, FADE_MS);
  const channelData = pcm.channelData.map((channel) =>
    channel.slice(from, to).map((sample, index, { length }) => {
      const [rising, falling] = [
        from === undefined ? 1 : index / fade,
        to === undefined ? 1 : (length - 1 - index) / fade,
      ];
      return sample * Math.min(1, rising, falling);
    }),
  );
  return { ...pcm, channelData };
}
