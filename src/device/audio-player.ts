import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioStatus } from 'expo-audio';
import { DeviceEventEmitter, Platform } from 'react-native';

export type PlayerStatus = Readonly<{ positionMs: number; isPlaying: boolean; hasEnded: boolean; hasFailed: boolean }>;
export type NowPlaying = Readonly<{ title: string; artist: string }>;

/** Status events keep coming on a locked phone, where timers stop. So they alone drive repeats and the sleep timer. */
const STATUS_INTERVAL_MS = 50;
/** Events sent before a seek can arrive after it. */
const STALE_FOR_MS = 500;
const STALLED_AFTER_MS = 30_000;

let player: AudioPlayer | undefined;
let listener: (status: PlayerStatus) => void = () => {};
let onLoad: ((status: AudioStatus) => void) | undefined;
let soughtAt = 0;
let isWanted = false;
let wasSounding = false;
let patience: ReturnType<typeof setTimeout> | undefined;

/** iOS reports no error for a stream that has stalled, and would wait for it for ever. */
function watchForStall(isWaiting: boolean): void {
  if (!isWaiting) return void (patience = void clearTimeout(patience));
  patience ??= setTimeout(() => {
    patience = undefined;
    if (player) report({ ...player.currentStatus, error: 'The recording has stalled.' });
  }, STALLED_AFTER_MS);
}

/**
 * On Android expo-audio gives up the audio focus whenever the sound stops, even to buffer, and only `play` asks for it.
 * Sound that resumes by itself or from the lock screen would have none, and a call would not pause it.
 */
function keepAudioFocus(isSounding: boolean): void {
  if (Platform.OS === 'android' && isSounding && !wasSounding && player?.playing) void audioPlayer.play();
  wasSounding = isSounding;
}

function report(status: AudioStatus): void {
  if (onLoad) return onLoad(status);
  const seconds = player && Date.now() - soughtAt < STALE_FOR_MS ? player.currentTime : status.currentTime;
  // While waiting for data, iOS never says that it is playing, and Android says so even after a pause.
  const isWaiting = status.playbackState === 'buffering' || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate';
  watchForStall(isWanted && isWaiting && !status.error);
  keepAudioFocus(status.playing && !isWaiting);
  listener({
    positionMs: seconds * 1000,
    isPlaying: isWaiting ? isWanted : status.playing,
    hasEnded: status.didJustFinish,
    hasFailed: !!status.error,
  });
}

async function create(nowPlaying: NowPlaying): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });
  if (player) return;
  // iOS would otherwise end the audio session between two surahs, and could not start it again in the background.
  player = createAudioPlayer(null, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
  player.shouldCorrectPitch = true;
  player.addListener('playbackStatusUpdate', report);
  // Without the lock screen's service, Android stops the sound after a few minutes.
  player.setActiveForLockScreen(true, nowPlaying);
}

/** The app's one source of sound. The system pauses it for a call and resumes it afterwards. */
export const audioPlayer = {
  /** How long before a boundary a cut must be ordered, so that nothing beyond it is heard. */
  leadMs: 90,
  listen: (onStatus: (status: PlayerStatus) => void): void => {
    listener = onStatus;
    DeviceEventEmitter.addListener('headphonesUnplugged', audioPlayer.pause);
  },
  /** Resolves, paused, once the file can be sought in. */
  load: async (uri: string, nowPlaying: NowPlaying): Promise<void> => {
    if (player) player.updateLockScreenMetadata(nowPlaying);
    else await create(nowPlaying);
    const loading = player!;
    await new Promise<void>((loaded, failed) => {
      onLoad = ({ error }) => {
        // The event may be the last of the file before, so the player itself is asked.
        if (!error && !(loading.isLoaded && loading.duration > 0)) return;
        onLoad = undefined;
        watchForStall(false);
        if (error) failed(new Error(error));
        else loaded();
      };
      watchForStall(true);
      loading.pause();
      loading.replace({ uri });
    });
  },
  seek: async (ms: number): Promise<void> => {
    // On iOS a seek lands anywhere nearby unless its tolerance is zero.
    await player?.seekTo(ms / 1000, 0, 0);
    soughtAt = Date.now();
  },
  /** Resolves once the sound needs nothing more of the app. If the system refuses, the status says it is paused. */
  play: async (): Promise<void> => {
    isWanted = true;
    try {
      player?.play();
    } catch {
      // iOS denies the audio session during a call.
      listener({ positionMs: 1000 * (player?.currentTime ?? 0), isPlaying: false, hasEnded: false, hasFailed: false });
    }
  },
  pause: (): void => {
    isWanted = false;
    player?.pause();
  },
  setRate: (rate: number): void => player?.setPlaybackRate(rate, 'high'),
  setMuted: (isMuted: boolean): void => {
    if (player) player.muted = isMuted;
  },
  close: (): void => {
    audioPlayer.pause();
    watchForStall(false);
    player?.clearLockScreenControls();
    player?.remove();
    player?.release();
    [player, onLoad] = [undefined, undefined];
  },
};
