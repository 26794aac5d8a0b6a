import { atom } from 'jotai';
import { array, string } from 'valibot';
import { haptics } from '@/device/haptics';
import { newId } from '@/device/new-id';
import { counterSchema, newCounter, tap, type Counter } from '@/domain/tasbeeh';
import { storedValue } from './db/stored-value';
import { store } from './store';

const FIRST_COUNTER = newCounter('first');

/** A stored value and not a table, so that a tap is on disk before its handler returns. */
export const countersAtom = storedValue<readonly Counter[]>({
  key: 'tasbeeh-counters',
  schema: array(counterSchema),
  initial: [FIRST_COUNTER],
});

export const activeCounterIdAtom = storedValue({ key: 'tasbeeh-active', schema: string(), initial: FIRST_COUNTER.id });

export const activeCounterAtom = atom((get): Counter => {
  const counters = get(countersAtom);
  return counters.find(({ id }) => id === get(activeCounterIdAtom)) ?? counters[0] ?? FIRST_COUNTER;
});

/** Adds the counter, or replaces the one with its id. */
export function saveCounter(counter: Counter): void {
  const saved = { ...counter, updatedAt: Date.now() };
  store.set(countersAtom, (counters) =>
    counters.some(({ id }) => id === saved.id)
      ? counters.map((other) => (other.id === saved.id ? saved : other))
      : [...counters, saved],
  );
}

/** A count belongs to its phrase: another phrase starts a counter of its own, and the old one stays among the saved. */
export function editActiveCounter(edited: Counter): void {
  const { phrase, ownPhrase, count } = store.get(activeCounterAtom);
  const isAnother = edited.phrase !== phrase || (phrase === 'own' && edited.ownPhrase !== ownPhrase);
  const counter = isAnother && count > 0 ? { ...edited, id: newId(), count: 0 } : edited;
  saveCounter(counter);
  store.set(activeCounterIdAtom, counter.id);
}

export function removeCounter(id: string): void {
  store.set(countersAtom, (counters) => counters.filter((counter) => counter.id !== id));
}

// These read the store and not a rendered count, so that taps between two renders all count.

export function countTap(): void {
  const counter = store.get(activeCounterAtom);
  const { count, reachedTarget } = tap(counter);
  saveCounter({ ...counter, count });
  if (reachedTarget) haptics.vibrate();
}

export function undoTap(): void {
  const counter = store.get(activeCounterAtom);
  saveCounter({ ...counter, count: Math.max(0, counter.count - 1) });
}

export function resetCount(): void {
  saveCounter({ ...store.get(activeCounterAtom), count: 0 });
}
