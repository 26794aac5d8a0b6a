import { audioPlayer } from '@/device/audio-player';
import { placeOfNeighbour, startOf, type Drill } from '@/domain/audio/drill';
import { arrivingAt, stepAt } from '@/domain/audio/sequence';
import { ayahIdAt, type AyahId } from '@/domain/quran/ayah';
import { store } from '../store';
import { canPlayOn, drillTrack, finish, start } from './engine';
import { lastDrillAtom } from './settings';
import { isPlayingAtom, listeningPlaceAtom } from './state';
import { timingsAtom, trackAtom, type Clip, type Track } from './track';

export { pause } from './engine';

export const playFrom = (ayah: AyahId): Promise<void> => start({ step: arrivingAt(ayah) });

/** Plays the clips from `index` on, and stops after the last. */
export const playClips = (clips: readonly Clip[], index = 0): Promise<void> => start({ clips, index });

export function startDrill(drill: Drill): Promise<void> {
  store.set(lastDrillAtom, drill);
  return start(drillTrack(startOf(drill))!);
}

export function resume(): void {
  const track = store.get(trackAtom);
  if (!track) return;
  if (!canPlayOn()) return void start(track);
  store.set(isPlayingAtom, true);
  void audioPlayer.play();
}

/** Closes the player. */
export function stop(): void {
  store.set(listeningPlaceAtom, null);
  finish();
}

/** The next or the previous ayah or clip, if there is one. */
export function neighbourOf(track: Track, direction: 1 | -1): Track | undefined {
  if ('clips' in track) return track.clips[track.index + direction] && { ...track, index: track.index + direction };
  if (track.drill) return drillTrack(placeOfNeighbour(track.drill, direction));
  const ayah = ayahIdAt(track.step.ayah + direction);
  return ayah && { step: arrivingAt(ayah) };
}

export function skip(direction: 1 | -1): void {
  const track = store.get(trackAtom);
  const next = track && neighbourOf(track, direction);
  if (next) void start(next, { plays: store.get(isPlayingAtom) });
}

/** To a time in the surah that is loaded. */
export function seek(atMs: number): void {
  const timings = store.get(timingsAtom);
  if (timings) void start({ step: stepAt(atMs, timings) }, { atMs, plays: store.get(isPlayingAtom) });
}
