import type { audioPlayer as native } from './audio-player';

// Not expo-audio's web player, which makes a new element for each file: Safari lets only the first play unattended.
const media = new Audio();

/** `timeupdate` comes only four times a second. A tab that makes sound keeps its timers even when hidden. */
const POLL_MS = 15;

export const audioPlayer: typeof native = {
  leadMs: 45,
  listen: (onStatus) => {
    let poll: ReturnType<typeof setInterval> | undefined;
    function report(): void {
      const isPlaying = !media.paused && !media.error;
      if (isPlaying) poll ??= setInterval(report, POLL_MS);
      else poll = void clearInterval(poll);
      onStatus({ positionMs: media.currentTime * 1000, isPlaying, hasEnded: media.ended, hasFailed: !!media.error });
    }
    for (const event of ['play', 'pause', 'timeupdate', 'ended', 'error']) media.addEventListener(event, report);
  },
  load: (uri, nowPlaying) =>
    new Promise((loaded, failed) => {
      media.onloadedmetadata = () => loaded();
      media.onerror = () => failed(new Error(media.error?.message));
      media.src = uri;
      media.load();
      if ('mediaSession' in navigator) navigator.mediaSession.metadata = new MediaMetadata(nowPlaying);
    }),
  seek: async (ms) => {
    if (Math.abs(media.currentTime * 1000 - ms) >= 1) media.currentTime = ms / 1000;
  },
  // If the browser refuses, the element stays paused, and the status says so.
  play: () => media.play().catch(() => void media.dispatchEvent(new Event('pause'))),
  pause: () => media.pause(),
  setRate: (rate) => void (media.playbackRate = rate),
  setMuted: (isMuted) => void (media.muted = isMuted),
  close: () => {
    media.removeAttribute('src');
    media.load();
    if ('mediaSession' in navigator) navigator.mediaSession.metadata = null;
  },
};
