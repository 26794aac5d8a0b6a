import { audioPlayer } from '@/device/audio-player';
import { surahOf } from '@/domain/audio/sequence';
import { findPlayableSurah, type UnplayableReason } from '../audio/playable-surah';
import { findDefaultReciter, reciterName } from '../audio/reciters';
import { surahName } from '../quran-names';
import { store } from '../store';
import { timingsAtom, type Track } from './track';

let loaded: Readonly<{ key: string; release?: () => void }> | undefined;

export function unload(): void {
  loaded?.release?.();
  loaded = undefined;
  store.set(timingsAtom, undefined);
}

/** Gets the track's file into the player unless it is there, or says why not. It gives way once `isWanted` is false. */
export async function loadTrack(track: Track, isWanted: () => boolean): Promise<UnplayableReason | undefined> {
  if ('clips' in track) {
    const { id, title, subtitle, uri } = track.clips[track.index]!;
    const found = await uri();
    if (!isWanted()) return;
    unload();
    await audioPlayer.load(found, { title, artist: subtitle });
    if (isWanted()) loaded = { key: id };
    return;
  }

  const [reciter, { number }] = [await findDefaultReciter(), surahOf(track.step.ayah)];
  const key = `${reciter?.id} ${number}`;
  if (loaded?.key === key || !isWanted()) return;
  audioPlayer.pause();
  const found = await findPlayableSurah(reciter?.id, number);
  if ('reason' in found) return found.reason;
  if (!isWanted()) return void found.release();
  unload();
  loaded = { key: 'loading', release: found.release };
  await audioPlayer.load(found.uri, { title: surahName(number), artist: reciterName(reciter!) });
  if (!isWanted()) return;
  loaded = { ...loaded, key };
  store.set(timingsAtom, found.timings);
}
