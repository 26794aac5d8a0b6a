// What the reader and the layouts need to know of the player. It imports nothing heavy, as they load it at start-up.
import { atom } from 'jotai';
import { nullable, number, object, optional } from 'valibot';
import type { DrillProgress } from '@/domain/audio/drill';
import type { AyahId } from '@/domain/quran/ayah';
import { ayahIdSchema } from '@/domain/quran/schemas';
import { storedValue } from '../db/stored-value';

/** The ayah being recited. There is none during a basmala. */
export const recitingAyahAtom = atom<AyahId | undefined>(undefined);

export const isPlayingAtom = atom(false);

/** Where listening stands, kept until the player is closed. */
export const listeningPlaceAtom = storedValue<{ ayah: AyahId; inLastDrill?: DrillProgress } | null>({
  key: 'listening-place',
  schema: nullable(
    object({
      ayah: ayahIdSchema,
      inLastDrill: optional(object({ newest: ayahIdSchema, repeat: number(), round: number() })),
    }),
  ),
  initial: null,
});

export const playingClipAtom = atom<string | undefined>(undefined);

export const hasTrackAtom = atom((get) => get(listeningPlaceAtom) !== null || get(playingClipAtom) !== undefined);
