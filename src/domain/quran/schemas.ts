import { custom, type GenericSchema } from 'valibot';
import { ayahIdAt, type AyahId } from './ayah';

export const ayahIdSchema: GenericSchema<unknown, AyahId> = custom<AyahId>(
  (value) => ayahIdAt(value as number) !== undefined,
);
