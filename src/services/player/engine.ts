import { audioPlayer, type PlayerStatus } from '@/device/audio-player';
import { network } from '@/device/network';
import { placeAfter, type DrillPlace } from '@/domain/audio/drill';
import { followsOn, spanOf, stepAfter, stepAt, surahOf } from '@/domain/audio/sequence';
import { chosenReciterIdAtom } from '../audio/reciters';
import { store } from '../store';
import { loadTrack, unload } from './load-track';
import { repeatAtom, speedAtom } from './settings';
import { isPlayingAtom, listeningPlaceAtom } from './state';
import {
  positionSecondsAtom,
  problemAtom,
  showTrack,
  sleepAtom,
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

export const isTrackCued = (): boolean => isCued;

export const drillTrack = (drill: DrillPlace | undefined): Recitation | undefined =>
  drill && { drill, step: drill.steps[drill.index]! };

function trackAfter(track: Track): Track | undefined {
  if ('clips' in track) return track.index + 1 < track.clips.length ? { ...track, index: track.index + 1 } : undefined;
  if (track.drill) return drillTrack(placeAfter(track.drill));
  const step = stepAfter(track.step, store.get(repeatAtom));
  return step && { step };
}

/** A pause to recite back is the ayah again, muted. Real silence would let a locked phone suspend the app. */
function applySound(): void {
  const track = store.get(trackAtom);
  const pauseFactor =
    track && 'step' in track && track.step.part === 'echo' ? track.drill?.drill.pauseFactor : undefined;
  audioPlayer.setMuted(!!pauseFactor);
  audioPlayer.setRate(Math.min(FASTEST_RATE, Math.max(SLOWEST_RATE, store.get(speedAtom) / (pauseFactor ?? 1))));
}

async function fail(): Promise<void> {
  isCued = false;
  unload();
  store.set(isPlayingAtom, false);
  store.set(problemAtom, (await network.connection()) === 'offline' ? 'offline' : 'unreachable');
}

/** Cues a track, from its start or from a time in its file, and plays it unless it is paused meanwhile. */
export async function start(
  track: Track,
  { plays = true, atMs }: { plays?: boolean; atMs?: number } = {},
): Promise<void> {
  const own = ++turn;
  const isWanted = (): boolean => own === turn;
  isCued = false;
  showTrack(track);
  store.set(problemAtom, undefined);
  store.set(isPlayingAtom, plays);
  try {
    const problem = await loadTrack(track, isWanted);
    if (!isWanted()) return;
    if (problem) {
      store.set(isPlayingAtom, false);
      return store.set(problemAtom, problem);
    }
    const positionMs = atMs ?? ('step' in track ? spanOf(track.step, store.get(timingsAtom)!).startMs : 0);
    await audioPlayer.seek(positionMs);
    if (!isWanted()) return;
    store.set(positionSecondsAtom, Math.floor(positionMs / 1000));
    applySound();
    if (store.get(isPlayingAtom)) audioPlayer.play();
    else audioPlayer.pause();
    isCued = true;
  } catch {
    if (isWanted()) await fail();
  }
}

export function pause(): void {
  store.set(isPlayingAtom, false);
  audioPlayer.pause();
}

/** Ends the sound. The bar goes back to where recitation stood, if it stood anywhere. */
export function finish(): void {
  turn++;
  isCued = false;
  audioPlayer.close();
  unload();
  showTrack(undefined);
  store.set(isPlayingAtom, false);
  store.set(problemAtom, undefined);
  store.set(sleepAtom, undefined);
}

function advance(track: Track): void {
  const next = trackAfter(track);
  if (!next) {
    if ('step' in track) store.set(listeningPlaceAtom, null);
    return finish();
  }
  const endsSurah =
    'step' in track && track.step.part !== 'basmala' && track.step.ayah === surahOf(track.step.ayah).last;
  const sleeps = endsSurah && store.get(sleepAtom) === 'surah';
  if (sleeps) store.set(sleepAtom, undefined);
  void start(next, { plays: !sleeps });
}

function followRecitation(track: Recitation, positionMs: number): void {
  const timings = store.get(timingsAtom)!;
  const { startMs, endMs } = spanOf(track.step, timings);
  const hasStrayed =
    positionMs < startMs - STRAY_MS || (positionMs > endMs + STRAY_MS && store.get(repeatAtom) !== 'ayah');
  if (hasStrayed && !track.drill) return showTrack({ step: stepAt(positionMs, timings) });

  const next = trackAfter(track) as Recitation | undefined;
  if (next && followsOn(track.step, next.step)) {
    if (positionMs >= endMs) showTrack(next);
  } else if (endMs < timings.at(-1)!.endMs && positionMs >= endMs - audioPlayer.leadMs * store.get(speedAtom)) {
    // The last ayah of a file is left to play out, as nothing follows that could leak in.
    advance(track);
  }
}

function onStatus({ positionMs, isPlaying, hasEnded, hasFailed }: PlayerStatus): void {
  const [track, sleep] = [store.get(trackAtom), store.get(sleepAtom)];
  if (!isCued || !track) return;
  if (hasFailed) return void fail();
  if (hasEnded) return advance(track);
  store.set(isPlayingAtom, isPlaying);
  store.set(positionSecondsAtom, Math.floor(positionMs / 1000));
  if (typeof sleep === 'object' && Date.now() >= sleep.at) {
    store.set(sleepAtom, undefined);
    pause();
  } else if (isPlaying && 'step' in track) {
    followRecitation(track, positionMs);
  }
}

/** Another reciter takes up the same ayah. */
function changeReciter(): void {
  const track = store.get(trackAtom);
  if (!track || !('step' in track)) return;
  void start(track, { plays: store.get(isPlayingAtom) });
}

audioPlayer.listen(onStatus);
store.sub(speedAtom, applySound);
store.sub(chosenReciterIdAtom, changeReciter);
