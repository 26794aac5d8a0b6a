import { spawnSync } from 'node:child_process';

/** Runs an installed package's command with its output shown, and ends this process if it fails. */
export function runTool(...command: string[]): void {
  const { status } = spawnSync('npx', ['--no', '--', ...command], {
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}
