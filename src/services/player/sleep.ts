import { atom } from 'jotai';
import { surahOf } from '@/domain/audio/sequence';
import { store } from '../store';
import { isPlayingAtom } from './state';
import type { Track } from './track';

/** When playing stops by itself: at a time, or with the surah. */
export const sleepAtom = atom<Readonly<{ minutes: number; at: number }> | 'surah' | undefined>(undefined);

function hasRunOut(): boolean {
  const sleep = store.get(sleepAtom);
  return typeof sleep === 'object' && Date.now() >= sleep.at;
}

/** Whether playing stops once this has been heard. The timer never cuts an ayah short. */
export function sleepsAfter(track: Track): boolean {
  if ('clips' in track) return hasRunOut();
  const { ayah, part } = track.step;
  return part !== 'basmala' && (store.get(sleepAtom) === 'surah' ? ayah === surahOf(ayah).last : hasRunOut());
}

// A timer that ran out during a pause is forgotten.
store.sub(isPlayingAtom, () => {
  if (hasRunOut()) store.set(sleepAtom, undefined);
});
