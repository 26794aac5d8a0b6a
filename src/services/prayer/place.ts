import { atom } from 'jotai';
import { parse } from 'valibot';
import { privateFile } from '@/device/private-file';
import { placeSchema, type Place } from '@/domain/prayer/place';
import { store } from '../store';

// Not a stored value: the database goes into the system's cloud backup, and the place must not.
const FILE = 'place.json';

function readPlace(): Place | undefined {
  try {
    return parse(placeSchema, JSON.parse(privateFile.read(FILE) ?? ''));
  } catch {
    return undefined;
  }
}

const changedAtom = atom<Place | undefined>(undefined);

export const placeAtom = atom((get) => get(changedAtom) ?? readPlace());

export const getPlace = (): Place | undefined => store.get(placeAtom);

/** Throws, and changes nothing, if the place is invalid or cannot be saved. */
export function setPlace(place: Place): void {
  const checked = parse(placeSchema, place);
  privateFile.write(FILE, JSON.stringify(checked));
  store.set(changedAtom, checked);
}
