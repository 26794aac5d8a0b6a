import { exec } from 'node:child_process';
import { installBrowserIfMissing } from '../browser';
import { runTool } from '../run-tool';

type Check = readonly [title: string, command: string];

/** Each of these keeps about one core busy, and none depends on timing. */
const SIDE_BY_SIDE: readonly Check[] = [
  ['Format', 'prettier --check .'],
  ['Lint', 'eslint . --max-warnings 0'],
  ['Types', 'tsc --noEmit'],
  ['The browser tests’ build', 'tsx test/test-build.ts'],
];

const IN_TURN: readonly Check[] = [
  ['Rules, pipeline, server and phone builds', 'vitest run --project unit'],
  ['Screens under the iOS and Android presets', 'jest'],
  ['The web app in Chromium', 'playwright test'],
];

const timeLine = (title: string, start: number): string => `== ${title}: ${Math.round((Date.now() - start) / 1000)} s`;

/** Says whether the check passed, and shows its output if not. */
function runQuietly([title, command]: Check): Promise<boolean> {
  const start = Date.now();
  return new Promise((ended) =>
    exec(`npx --no -- ${command}`, { maxBuffer: Infinity }, (error, stdout, stderr) => {
      console.log(error ? `== ${title} failed\n${stdout}${stderr}` : timeLine(title, start));
      ended(!error);
    }),
  );
}

installBrowserIfMissing();

console.log(`\n== ${SIDE_BY_SIDE.map(([title]) => title).join(', ')}`);
if ((await Promise.all(SIDE_BY_SIDE.map(runQuietly))).includes(false)) process.exit(1);

for (const [title, command] of IN_TURN) {
  console.log(`\n== ${title}`);
  const start = Date.now();
  runTool(...command.split(' '));
  console.log(timeLine(title, start));
}
