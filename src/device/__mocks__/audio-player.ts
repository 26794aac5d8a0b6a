let listener = (_status) => {};

export const sound = { uri: undefined, positionMs: 0, isPlaying: false, isMuted: false, rate: 1 };

/** Tells the app what the system has done to the sound, or how far it has got. */
export function report(change = {}) {
  const { hasEnded = false, hasFailed = false, ...state } = change;
  listener({ ...Object.assign(sound, state), hasEnded, hasFailed });
}

export const audioPlayer = {
  leadMs: 90,
  listen: (onStatus) => void (listener = onStatus),
  load: async (uri) => void Object.assign(sound, { uri, positionMs: 0, isPlaying: false }),
  seek: async (positionMs) => void Object.assign(sound, { positionMs }),
  play: () => void (sound.isPlaying = true),
  pause: () => void (sound.isPlaying = false),
  setRate: (rate) => void (sound.rate = rate),
  setMuted: (isMuted) => void (sound.isMuted = isMuted),
  close: () => void Object.assign(sound, { uri: undefined, isPlaying: false }),
};
