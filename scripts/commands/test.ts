import { installBrowserIfMissing } from '../browser';
import { runTool } from '../run-tool';

installBrowserIfMissing();

const CHECKS: readonly (readonly [title: string, command: string])[] = [
  ['Format', 'prettier --check .'],
  ['Lint', 'eslint . --max-warnings 0'],
  ['Types', 'tsc --noEmit'],
  ['Rules, pipeline, server and phone builds', 'vitest run --project unit'],
  ['Screens under the iOS and Android presets', 'jest'],
  ['The web app in Chromium', 'playwright test'],
];

for (const [title, command] of CHECKS) {
  console.log(`\n== ${title}`);
  const start = Date.now();
  runTool(...command.split(' '));
  console.log(`== ${title}: ${Math.round((Date.now() - start) / 1000)} s`);
}
