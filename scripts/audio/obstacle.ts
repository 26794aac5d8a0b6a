import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { isUrl, type Importing } from './ayah-files';

const PROBE_TIMEOUT_MS = 4000;

async function canReach(source: string): Promise<boolean> {
  if (!isUrl(source)) return existsSync(source);
  return fetch(source, { method: 'HEAD', signal: AbortSignal.timeout(PROBE_TIMEOUT_MS) }).then(Boolean, () => false);
}

/** What would make every file of an import fail, as a sentence for whoever ran it. */
export async function findObstacle({ source, library }: Importing): Promise<string | undefined> {
  if (!(await canReach(source))) return `The source of recitation, ${source}, cannot be reached.`;
  try {
    mkdirSync(library, { recursive: true });
    accessSync(library, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    return `The audio library, ${library}, cannot be written to (${code}). Choose another folder for it.`;
  }
}
