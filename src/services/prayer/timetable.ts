import { atom, useAtomValue } from 'jotai';
import { isPolar } from '@/domain/prayer/sun-times';
import { timetable, type Timetable } from '@/domain/prayer/timetable';
import { lazyCache, useCached } from '../lazy-cache';
import { store } from '../store';
import { placeAtom } from './place';
import { prayerSettingsAtom } from './settings';

/** astronomy-engine is large, and needed only near a pole and for the sun's place on the Qibla dial. */
export const exactSun = lazyCache((_: 'sun') => import('@/domain/prayer/exact-sun'));

const needsExactSunAtom = atom((get) => {
  const place = get(placeAtom);
  return place !== undefined && isPolar(place);
});

const makeTimetableAtom = atom((get) => {
  const [place, settings] = [get(placeAtom), get(prayerSettingsAtom)];
  let made: Timetable | undefined;
  return (): Timetable | undefined => {
    const search = exactSun.peek('sun')?.riseAndSet;
    if (place && (search || !isPolar(place))) made ??= timetable(place, settings, search);
    return made;
  };
});

/** The times for the saved place and settings. Undefined if there is no place. */
export async function loadTimetable(): Promise<Timetable | undefined> {
  if (store.get(needsExactSunAtom)) await exactSun.load('sun');
  return store.get(makeTimetableAtom)();
}

/** Undefined if there is no place, and for a moment at a polar one. */
export function useTimetable(): Timetable | undefined {
  useCached(exactSun, useAtomValue(needsExactSunAtom) ? 'sun' : undefined);
  return useAtomValue(makeTimetableAtom)();
}
