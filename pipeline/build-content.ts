import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { Step } from './step';
import { stepDigest } from './step-digest';

/** Other steps import what these write. */
const FIRST = ['quran', 'mushaf'];

function assetTable(files: string[]): string {
  const rows = files.map((file) => `  '${parse(file).name}': (): number => require('./${file}'),\n`);
  return `export const assets = {\n${rows.join('')}};\n`;
}

async function buildIfStale(name: string): Promise<void> {
  const folder = join('assets/content', name);
  const stamp = join(folder, '.digest');
  const digest = stepDigest(name);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;

  console.log(`Building content: ${name}`);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  const assets: string[] = [];
  const file = (fileName: string, contents: string | Uint8Array): void =>
    writeFileSync(join(folder, fileName), contents);
  const { step }: { step: Step } = await import(`./${name}/step.ts`);
  await step.build({
    file,
    asset: (fileName, contents) => {
      file(fileName, contents);
      assets.push(fileName);
    },
  });
  if (assets.length > 0) file('assets.ts', assetTable(assets));
  // Written last, so that a step which failed or was interrupted runs again.
  writeFileSync(stamp, digest);
}

async function buildContent(): Promise<void> {
  for (const name of new Set([...FIRST, ...readdirSync('pipeline')])) {
    if (existsSync(join('pipeline', name, 'step.ts'))) await buildIfStale(name);
  }
}

buildContent().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
