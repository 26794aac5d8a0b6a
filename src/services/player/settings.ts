import { nullable, picklist } from 'valibot';
import { drillSchema, type Drill } from '@/domain/audio/drill';
import { REPEAT_MODES, type RepeatMode } from '@/domain/audio/sequence';
import { storedValue } from '../db/stored-value';

export const SPEEDS = [0.75, 1, 1.25, 1.5];

export const speedAtom = storedValue<number>({ key: 'speed', schema: picklist(SPEEDS), initial: 1 });
export const repeatAtom = storedValue<RepeatMode>({ key: 'repeat', schema: picklist(REPEAT_MODES), initial: 'off' });
export const lastDrillAtom = storedValue<Drill | null>({
  key: 'last-drill',
  schema: nullable(drillSchema),
  initial: null,
});
