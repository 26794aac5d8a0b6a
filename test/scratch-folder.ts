import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder that lasts as long as the running Vitest test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'quran-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}
