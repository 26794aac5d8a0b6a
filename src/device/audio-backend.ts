import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 8080;

export const audioBackend = {
  /** Nothing in a release build that was given no address. */
  address: (): string | undefined => {
    const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '');
    return process.env.EXPO_PUBLIC_AUDIO_URL || (developmentHost && `http://${developmentHost}:${DEVELOPMENT_PORT}`);
  },
  get: (url: string, signal: AbortSignal): Promise<Pick<Response, 'ok' | 'status' | 'text'>> =>
    fetch(url, { signal, headers: { 'Cache-Control': 'no-cache' } }),
};
