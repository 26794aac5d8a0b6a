import { audioPlayer, type PlayerStatus } from '@/device/audio-player';
import { network } from '@/device/network';
import { placeAfter, type DrillPlace } from '@/domain/audio/drill';
import { followsOn, spanOf, stepAfter, stepAt } from '@/domain/audio/sequence';
import { chosenReciterIdAtom } from '../audio/reciters';
import { store } from '../store';
import type { UnplayableReason } from '../audio/playable-surah';
import { hasBetterCopy, loadTrack, unload } from './load-track';
import { repeatAtom, speedAtom } from './settings';
import { sleepAtom, sleepsAfter } from './sleep';
import { isPlayingAtom, listeningPlaceAtom } from './state';
import {
  isOnDevice,
  positionSecondsAtom,
  problemAtom,
  showTrack,
  timingsAtom,
  trackAtom,
  type Recitation,
  type Track,
} from './track';

/** A position this far outside the step was not reached by playing: someone sought from the lock screen. */
const STRAY_MS = 1500;
const [SLOWEST_RATE, FASTEST_RATE] = [0.5, 2];

/** Each start takes a new turn, and one that is overtaken does nothing more. */
let turn = 0;
/** Whether the player's status speaks of the track: not while a file loads or a seek is under way. */
let isCued = false;

/** Whether Play only has to unpause. */
export const canPlayOn = (): boolean => isCued && !hasBetterCopy();

export const drillTrack = (drill: DrillPlace | undefined): Recitation | undefined =>
  drill && { drill, step: drill.step };

function trackAfter(track: Track): Track | undefined {
  if ('clips' in track) return track.index + 1 < track.clips.length ? { ...track, index: track.index + 1 } : undefined;
  if (track.drill) return drillTrack(placeAfter(track.drill));
  const step = stepAfter(track.step, store.get(repeatAtom));
  return step && { step };
}

const isEcho = (track: Track | undefined): track is Recitation =>
  !!track && 'step' in track && track.step.part === 'echo';

/** A pause to recite back is the ayah again, muted. Real silence would let a locked phone suspend the app. */
function applySound(track: Track | undefined): void {
  const pauseFactor = isEcho(track) ? track.drill!.drill.pauseFactor : 1;
  audioPlayer.setMuted(isEcho(track));
  audioPlayer.setRate(Math.min(FASTEST_RATE, Math.max(SLOWEST_RATE, store.get(speedAtom) / pauseFactor)));
}

/** Lets go of the file, so that the lock screen cannot play on in what the bar no longer shows. */
function silence(problem?: UnplayableReason): void {
  turn++;
  isCued = false;
  audioPlayer.close();
  unload();
  store.set(isPlayingAtom, false);
  store.set(problemAtom, problem);
}

async function fail(track: Track): Promise<void> {
  if (hasBetterCopy()) return start(track, { plays: store.get(isPlayingAtom) });
  silence('unreachable');
  const own = turn;
  if ('step' in track && (await network.connection()) === 'offline' && own === turn) store.set(problemAtom, 'offline');
}

/** Readies the player at the track's start or at a time in its file, or says why it cannot. */
async function cue(track: Track, isWanted: () => boolean, atMs?: number): Promise<UnplayableReason | undefined> {
  const problem = await loadTrack(track, isWanted);
  if (problem || !isWanted()) return problem;
  if (isEcho(track)) audioPlayer.setMuted(true);
  const positionMs = atMs ?? ('step' in track ? spanOf(track.step, store.get(timingsAtom)!).startMs : 0);
  await audioPlayer.seek(positionMs);
  if (!isWanted()) return;
  store.set(positionSecondsAtom, Math.floor(positionMs / 1000));
  applySound(track);
}

/** Cues a track, and plays it unless it is paused meanwhile. */
export async function start(
  track: Track,
  { plays = true, atMs }: { plays?: boolean; atMs?: number } = {},
): Promise<void> {
  const own = ++turn;
  const isWanted = (): boolean => own === turn;
  function show(): void {
    showTrack(track);
    store.set(problemAtom, undefined);
    store.set(isPlayingAtom, plays);
  }
  isCued = false;
  // Drawing the bar and the highlight takes longer than opening a stored file, so the sound goes first.
  const soundsFirst = plays && !store.get(isPlayingAtom) && isOnDevice(track);
  if (!soundsFirst) show();
  const problem = await cue(track, isWanted, atMs).catch(() => 'failed' as const);
  if (soundsFirst && !problem && isWanted()) await audioPlayer.play();
  if (!isWanted()) return;
  if (soundsFirst) show();
  if (problem) return problem === 'failed' ? fail(track) : silence(problem);
  isCued = true;
  if (store.get(isPlayingAtom)) await audioPlayer.play();
  else audioPlayer.pause();
}

export function pause(): void {
  store.set(isPlayingAtom, false);
  audioPlayer.pause();
}

/** Ends the sound. The bar goes back to where recitation stood, if it stood anywhere. */
export function finish(): void {
  silence();
  showTrack(undefined);
  store.set(sleepAtom, undefined);
}

function advance(track: Track): void {
  const next = trackAfter(track);
  if (!next) {
    if ('step' in track) store.set(listeningPlaceAtom, null);
    return finish();
  }
  const sleeps = sleepsAfter(track);
  if (sleeps) {
    store.set(sleepAtom, undefined);
    pause();
  }
  void start(next, { plays: !sleeps });
}

function followRecitation(track: Recitation, { positionMs, isPlaying, hasEnded }: PlayerStatus): void {
  const timings = store.get(timingsAtom)!;
  const [{ startMs, endMs }, lengthMs] = [spanOf(track.step, timings), timings.at(-1)!.endMs];
  // A stream that was cut short must not pass for the end of the surah.
  if (hasEnded && positionMs < lengthMs - STRAY_MS) return void fail(track);

  const isBehind = positionMs < startMs - STRAY_MS;
  if (track.drill && isBehind) return void start(track, { plays: isPlaying });
  if (!track.drill && (isBehind || (positionMs > endMs + STRAY_MS && store.get(repeatAtom) !== 'ayah'))) {
    const strayed = { step: stepAt(positionMs, timings) };
    return hasEnded ? advance(strayed) : showTrack(strayed);
  }
  if (hasEnded) return advance(track);
  if (!isPlaying) return;

  const next = trackAfter(track) as Recitation | undefined;
  if (next && followsOn(track.step, next.step) && !sleepsAfter(track)) {
    if (positionMs >= endMs) showTrack(next);
  } else if (endMs < lengthMs && positionMs >= endMs - audioPlayer.leadMs * store.get(speedAtom)) {
    // The last ayah of a file is left to play out, as nothing follows that could leak in.
    advance(track);
  }
}

function onStatus(status: PlayerStatus): void {
  const track = store.get(trackAtom);
  if (!isCued || !track) return;
  if (status.hasFailed) return void fail(track);
  // After a call iOS resumes at the normal speed.
  if (status.isPlaying && !store.get(isPlayingAtom)) applySound(track);
  if (!status.hasEnded) store.set(isPlayingAtom, status.isPlaying);
  store.set(positionSecondsAtom, Math.floor(status.positionMs / 1000));
  if ('step' in track) followRecitation(track, status);
  else if (status.hasEnded) advance(track);
}

/** Another reciter takes up the same ayah. */
function changeReciter(): void {
  const track = store.get(trackAtom);
  if (turn > 0 && track && 'step' in track) void start(track, { plays: store.get(isPlayingAtom) });
}

audioPlayer.listen(onStatus);
store.sub(speedAtom, () => applySound(store.get(trackAtom)));
store.sub(chosenReciterIdAtom, changeReciter);
