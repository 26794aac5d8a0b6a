import { atom } from 'jotai';
import { findRecording, catalogueSchema, type ListedReciter, type Recording } from '@/domain/audio/catalogue';
import { surahTimings, type AyahTiming, type TimingRecord } from '@/domain/audio/timings';
import type { SurahNumber } from '@/domain/quran/ayah';
import { surah } from '@/domain/quran/surah';
import { storedValue } from '../db/stored-value';
import { store } from '../store';
import { audioSource, type Answer } from './audio-source';

/** The backend's last good answer, kept so that the lists work offline. */
export const catalogueAtom = storedValue<ListedReciter[]>({
  key: 'audio-catalogue',
  schema: catalogueSchema.entries.reciters,
  initial: [],
});

export type CatalogueState = 'unasked' | 'loading' | 'answered' | 'unreachable';

export const catalogueStateAtom = atom<CatalogueState>('unasked');

const timingsByReciter = new Map<string, Promise<Answer<TimingRecord[]>>>();
let refreshing: Promise<void> | undefined;

async function askBackend(): Promise<void> {
  store.set(catalogueStateAtom, 'loading');
  const { value, error } = await audioSource.listReciters();
  if (value) {
    store.set(catalogueAtom, value);
    timingsByReciter.clear();
  }
  // A host without a library answers 404, or with its index page.
  store.set(catalogueStateAtom, error === 'network' || error === 'refused' ? 'unreachable' : 'answered');
}

export function refreshCatalogue(): Promise<void> {
  return (refreshing ??= askBackend().finally(() => (refreshing = undefined)));
}

export function listedRecording(reciterId: string, surahId: SurahNumber): Recording | undefined {
  return findRecording(
    store.get(catalogueAtom).find(({ id }) => id === reciterId),
    surahId,
  );
}

export type TimedRecording = Recording & Readonly<{ uri: string; timings: readonly AyahTiming[] }>;

/** All that the backend says of one surah, on the word of a catalogue read since the app started. */
export async function lookUpRecording(reciterId: string, surahId: SurahNumber): Promise<Answer<TimedRecording>> {
  if (store.get(catalogueStateAtom) !== 'answered') await refreshCatalogue();
  if (store.get(catalogueStateAtom) === 'unreachable') return { error: 'network' };
  const recording = listedRecording(reciterId, surahId);
  if (!recording) return { error: 'missing' };

  const asking = timingsByReciter.get(reciterId) ?? audioSource.getTimings(reciterId);
  timingsByReciter.set(reciterId, asking);
  const { value, error = 'damaged' } = await asking;
  const timings = value && surahTimings(value, surah(surahId), recording.durationMs);
  if (timings) return { value: { ...recording, timings, uri: audioSource.getSurahUri(reciterId, surahId) } };
  timingsByReciter.delete(reciterId);
  return { error };
}
