// Every npm command starts here, with nothing but Node: it installs what is missing, builds stale content, and runs.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const [command, ...args] = process.argv.slice(2);
const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function run(program, ...programArgs) {
  const { status } = spawnSync(program, programArgs, {
    stdio: 'inherit',
    shell: program === 'npm' && process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

// npm runs `prepare` on every install in a checkout too. Only packing, or an install from git, needs the build.
const isPacking = ['pack', 'publish'].includes(process.env.npm_command) || process.env._PACOTE_NO_PREPARE_;
if (command === 'pack' && !isPacking) process.exit(0);

process.env.EXPO_NO_TELEMETRY ??= '1';
// In an install from git, npm has installed the packages itself.
if (!process.env._PACOTE_NO_PREPARE_ && changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  run('npm', 'ci', '--ignore-scripts', '--include=dev');
}
if (command !== 'serve') run(process.execPath, '--import', 'tsx', 'pipeline/build-content.ts');
run(process.execPath, '--import', 'tsx', `scripts/commands/${command}.ts`, ...args);
