// What the reader and the layouts need to know of the player. It imports nothing heavy, as they load it at start-up.
import { atom } from 'jotai';
import { nullable, object } from 'valibot';
import type { AyahId } from '@/domain/quran/ayah';
import { ayahIdSchema } from '@/domain/quran/schemas';
import { storedValue } from '../db/stored-value';

/** The ayah being recited. There is none during a basmala. */
export const recitingAyahAtom = atom<AyahId | undefined>(undefined);

export const isPlayingAtom = atom(false);

/** Where listening stands, kept until the player is closed. */
export const listeningPlaceAtom = storedValue<{ ayah: AyahId } | null>({
  key: 'listening-place',
  schema: nullable(object({ ayah: ayahIdSchema })),
  initial: null,
});

export const playingClipAtom = atom<string | undefined>(undefined);

export const hasTrackAtom = atom((get) => get(listeningPlaceAtom) !== null || get(playingClipAtom) !== undefined);
