// Every npm command starts here, with nothing but Node: it installs what is missing, builds stale content, and runs.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const [command, ...args] = process.argv.slice(2);
const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function run(program, ...programArgs) {
  const { status } = spawnSync(program, programArgs, {
    // The output of `npm pack` is the package's name, or JSON.
    stdio: ['inherit', command === 'pack' ? process.stderr : 'inherit', 'inherit'],
    shell: program === 'npm' && process.platform === 'win32',
  });
  if (status !== 0) process.exit(status ?? 1);
}

// An install from git runs `prepare` and not `prepack`. So does any install in a checkout, which needs no package.
if (args.includes('--if-from-git')) {
  if (!process.env._PACOTE_NO_PREPARE_) process.exit(0);
  // npm has by now put a link to its temporary clone where the package was to go, and would leave it dangling.
  if (process.env.npm_config_global === 'true') {
    console.error('npm cannot build from git with -g. Run `npm pack <git URL>`, then `npm install -g` with its file.');
    process.exit(1);
  }
}

process.env.EXPO_NO_TELEMETRY ??= '1';
if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  run('npm', 'ci', '--ignore-scripts', '--include=dev', '--no-dry-run');
}
if (command !== 'serve') run(process.execPath, '--import', 'tsx', 'pipeline/build-content.ts');
run(process.execPath, '--import', 'tsx', `scripts/commands/${command}.ts`, ...args);
