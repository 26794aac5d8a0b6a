import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

/** The file is either whole or as it was. The server hides the temporary one, whose name starts with a dot. */
export function writeWhole(path: string, contents: string | Uint8Array): void {
  const temporary = join(dirname(path), `.${basename(path)}.partial`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(temporary, contents);
  renameSync(temporary, path);
}
