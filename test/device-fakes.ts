import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const device = join(__dirname, '../src/device');

/** The adapters that have a fake in `src/device/__mocks__`. */
export const FAKED_ADAPTERS = readdirSync(join(device, '__mocks__'))
  .filter((file) => readdirSync(device).includes(file))
  .map((file) => join(device, file));
