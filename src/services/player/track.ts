import { atom, type Getter } from 'jotai';
import { audioFileId, isDownloaded } from '@/domain/audio/download';
import { resumedPlace, type DrillPlace } from '@/domain/audio/drill';
import { arrivingAt, surahOf, type Step } from '@/domain/audio/sequence';
import type { AyahTiming } from '@/domain/audio/timings';
import { audioFilesAtom } from '../audio/audio-files';
import type { UnplayableReason } from '../audio/playable-surah';
import { defaultReciterAtom } from '../audio/reciters';
import { store } from '../store';
import { lastDrillAtom } from './settings';
import { isPlayingAtom, listeningPlaceAtom, playingClipAtom, recitingAyahAtom } from './state';

/** A short recording that comes with the app, such as a Rabbana. */
export type Clip = Readonly<{ id: string; title: string; subtitle: string; uri: () => Promise<string> }>;

export type Recitation = Readonly<{ step: Step; drill?: DrillPlace }>;
export type Track = Recitation | Readonly<{ clips: readonly Clip[]; index: number }>;

const begunAtom = atom<Track | undefined>(undefined);

/** What the player is on. After a restart, that is where it stood before. */
export const trackAtom = atom((get): Track | undefined => {
  const [begun, place] = [get(begunAtom), get(listeningPlaceAtom)];
  if (begun || !place) return begun;
  const last = get(lastDrillAtom);
  const drill = last && place.inLastDrill && resumedPlace(last, place.ayah, place.inLastDrill);
  return drill ? { drill, step: drill.step } : { step: arrivingAt(place.ayah) };
});

export function showTrack(track: Track | undefined): void {
  const { step, drill }: Partial<Recitation> = track && 'step' in track ? track : {};
  store.set(begunAtom, track);
  store.set(recitingAyahAtom, step?.part === 'basmala' ? undefined : step?.ayah);
  store.set(playingClipAtom, track && 'clips' in track ? track.clips[track.index]!.id : undefined);
  const inLastDrill = drill && { newest: drill.newest, repeat: drill.repeat, round: drill.round };
  if (step) store.set(listeningPlaceAtom, { ayah: step.ayah, inLastDrill });
}

export const problemAtom = atom<UnplayableReason | undefined>(undefined);

/** Those of the surah that is loaded. */
export const timingsAtom = atom<readonly AyahTiming[] | undefined>(undefined);

export const positionSecondsAtom = atom(0);

export function isOnDevice(track: Track | undefined, get: Getter = store.get): boolean {
  const reciter = get(defaultReciterAtom);
  if (!track || !reciter || 'clips' in track) return false;
  return isDownloaded(get(audioFilesAtom).get(audioFileId(reciter.id, surahOf(track.step.ayah).number)));
}

export const isTrackDownloadedAtom = atom((get) => isOnDevice(get(trackAtom), get));

/** Play has been pressed, and the surah's stream has yet to open. */
export const isConnectingAtom = atom((get) => get(isPlayingAtom) && !get(timingsAtom) && !get(isTrackDownloadedAtom));
