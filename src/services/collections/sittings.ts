import { object, optional } from 'valibot';
import { saidIn, sittingSchema, type Said, type Sitting, type SittingId } from '@/domain/collections/sitting';
import { storedValue } from '../db/stored-value';
import { store } from '../store';

const stored = optional(sittingSchema);

export const sittingsAtom = storedValue<Partial<Record<SittingId, Sitting>>>({
  key: 'azkar-sittings',
  schema: object({ morning: stored, evening: stored, 'after-prayer': stored }),
  initial: {},
});

export const saidNow = (id: SittingId): Said => saidIn(id, store.get(sittingsAtom)[id], Date.now());

export function setSaid(id: SittingId, said: Said): void {
  store.set(sittingsAtom, (sittings) => ({ ...sittings, [id]: { said, updatedAt: Date.now() } }));
}
