import { resolve } from 'node:path';

/** Apart from `dist/` and the user's library, so that no test tone can reach either. */
export const TEST_FOLDERS = { app: resolve('.build/test-web'), audio: resolve('.build/test-library') };
