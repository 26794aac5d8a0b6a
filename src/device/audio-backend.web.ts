import type { audioBackend as native } from './audio-backend';

export const audioBackend: typeof native = {
  address: () => process.env.EXPO_PUBLIC_AUDIO_URL || location.origin,
  get: (url, signal) => fetch(url, { signal, cache: 'no-cache' }),
};
