import { atom } from 'jotai';
import { deviceZone } from '@/device/device-zone';
import { location } from '@/device/location';
import { describePoint, otherZoneNear } from '@/domain/prayer/cities';
import { needsLocating, type Place, type Point } from '@/domain/prayer/place';
import { store } from '../store';
import { cityList } from './cities';
import { getPlace, placeAtom, setPlace } from './place';

export type Locating = 'idle' | 'searching' | 'denied' | 'failed';

/** How the last attempt to locate the device went. */
export const locatingAtom = atom<Locating>('idle');

/** Whether an automatic place could not be brought up to date. */
export const isPlaceStaleAtom = atom(
  (get): boolean => !!get(placeAtom)?.located && ['denied', 'failed'].includes(get(locatingAtom)),
);

async function adopt({ latitude, longitude }: Point, before: Place | undefined): Promise<void> {
  const list = await cityList.load('cities');
  const near = describePoint(list, { latitude, longitude });
  // The user chose a place while the fix was on its way.
  if (getPlace() !== before && !getPlace()?.located) return;
  const [latest, zone] = [getPlace(), deviceZone()];
  // A zone that the user set holds until a border is crossed or the device changes its own.
  const keepsZone = latest?.located?.deviceZone === zone && latest.country === near.country;
  const isZoneChosen = keepsZone && latest.located?.isZoneChosen;
  const located = {
    at: Date.now(),
    deviceZone: zone,
    localZone: otherZoneNear(list, { latitude, longitude }, zone, Date.now()),
    isZoneChosen,
  };
  setPlace({ latitude, longitude, ...near, timeZone: keepsZone ? latest.timeZone : zone, located });
}

async function attempt(mayAsk: boolean, recent?: Point): Promise<Locating> {
  const before = getPlace();
  // Also when denied: on Android, Expo goes on saying so after a dismissed question, or a change to "Ask every time".
  const isAllowed = (await location.permission()) === 'granted' || (mayAsk && (await location.request()));
  if (!isAllowed) return 'denied';
  // Read now, so that the place is named the moment that it is found.
  await cityList.load('cities');
  const point = (await location.current()) ?? recent;
  if (!point) return 'failed';
  await adopt(point, before);
  return 'idle';
}

async function run(mayAsk: boolean, recent?: Point): Promise<Locating> {
  if (store.get(locatingAtom) === 'searching') return 'searching';
  store.set(locatingAtom, 'searching');
  const outcome = await attempt(mayAsk, recent).catch((): Locating => 'failed');
  store.set(locatingAtom, outcome);
  return outcome;
}

/** Makes the place follow the device, asking for permission if need be. */
export const locate = (): Promise<Locating> => run(true);

/** Moves an automatic place after six hours, a journey or a change of zone. Never asks for permission. */
export async function refreshPlace(): Promise<void> {
  const place = getPlace();
  if (!place?.located) return;
  const isAllowed = (await location.permission()) === 'granted';
  const recent = isAllowed ? await location.lastKnown(Math.max(Date.now() - place.located.at, 0)) : undefined;
  if (getPlace() === place && needsLocating(place, Date.now(), deviceZone(), recent)) await run(false, recent);
}

/** For a screen that needs a place. Asks for permission once in a run of the app, not on every visit. */
export async function locateIfMissing(): Promise<void> {
  if (getPlace()) return;
  const isFirstTry = store.get(locatingAtom) === 'idle';
  if (isFirstTry || (await location.permission()) === 'granted') await locate();
}
