import { audioPlayer } from '@/device/audio-player';
import { audioFileId, isDownloaded } from '@/domain/audio/download';
import { surahOf } from '@/domain/audio/sequence';
import { audioFilesAtom } from '../audio/audio-files';
import { findPlayableSurah, type UnplayableReason } from '../audio/playable-surah';
import { findDefaultReciter, reciterName } from '../audio/reciters';
import { surahName } from '../quran-names';
import { store } from '../store';
import { timingsAtom, type Track } from './track';

/** The surah that the player holds. It has an id once it can be played. */
let loaded: Readonly<{ id?: string; isStored: boolean; release: () => void }> | undefined;

export function unload(): void {
  loaded?.release();
  loaded = undefined;
  store.set(timingsAtom, undefined);
}

/** Whether the surah being streamed has been downloaded meanwhile. */
export function hasBetterCopy(): boolean {
  return !!loaded?.id && !loaded.isStored && isDownloaded(store.get(audioFilesAtom).get(loaded.id));
}

/** Gets the track's file into the player unless it is there, or says why not. It gives way once `isWanted` is false. */
export async function loadTrack(track: Track, isWanted: () => boolean): Promise<UnplayableReason | undefined> {
  if ('clips' in track) {
    const { title, subtitle, uri } = track.clips[track.index]!;
    audioPlayer.pause();
    unload();
    const found = await uri();
    if (isWanted()) await audioPlayer.load(found, { title, artist: subtitle });
    return;
  }

  const [reciter, { number }] = [await findDefaultReciter(), surahOf(track.step.ayah)];
  const id = audioFileId(reciter?.id ?? '', number);
  if ((loaded?.id === id && !hasBetterCopy()) || !isWanted()) return;
  audioPlayer.pause();
  unload();
  const found = await findPlayableSurah(reciter?.id, number);
  if ('reason' in found) return found.reason;
  if (!isWanted()) return void found.release();
  loaded = found;
  await audioPlayer.load(found.uri, { title: surahName(number), artist: reciterName(reciter!) });
  if (!isWanted()) return;
  loaded = { ...found, id };
  store.set(timingsAtom, found.timings);
}
