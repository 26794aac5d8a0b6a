import { array, nullable } from 'valibot';
import type { AyahId } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { ayahIdSchema } from '@/domain/quran/schemas';
import { storedValue } from './db/stored-value';
import { store } from './store';

const MOST_RECENT_PLACES = 5;
/** A move of more pages than a spread is a jump. */
const MOST_PAGES_IN_A_TURN = 3;

const placeAtom = (key: string) => storedValue<AyahId | null>({ key, schema: nullable(ayahIdSchema), initial: null });

/** Where Continue leads. A place is an ayah, so that it outlasts a change of view or text size. */
export const readingPlaceAtom = placeAtom('reading-place');
export const lessonPlaceAtom = placeAtom('lesson-place');

/** The places that the reader jumped away from, the latest first. */
export const recentPlacesAtom = storedValue<AyahId[]>({
  key: 'recent-places',
  schema: array(ayahIdSchema),
  initial: [],
});

const isNear = (one: AyahId, other: AyahId): boolean => Math.abs(pageOf(one) - pageOf(other)) <= MOST_PAGES_IN_A_TURN;

export function saveReadingPlace(ayah: AyahId): void {
  const left = store.get(readingPlaceAtom);
  if (left && !isNear(left, ayah)) {
    store.set(recentPlacesAtom, (places) =>
      [left, ...places.filter((place) => !isNear(place, left) && !isNear(place, ayah))].slice(0, MOST_RECENT_PLACES),
    );
  }
  store.set(readingPlaceAtom, ayah);
}
