// The command of the installed package. It is bundled into packed/, beside a web build with no recording in it.
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { RABBANA_FOLDER } from '@/domain/audio/catalogue';
import { RECITERS } from '@/domain/audio/reciters';
import { version } from '../package.json';
import { handler } from '../server/server';
import { addRecitation } from './audio/add-recitation';
import { fetchFirstRecitations } from './audio/first-start';
import { fail } from './fail';
import { serve } from './serve';
import { settings } from './settings';

const COMMAND = 'npx offline-quran-reader';

const HELP = `Serves the Quran Reader web app and its recitation from this computer.

  ${COMMAND}                           Start. The first start fetches a few short surahs
  ${COMMAND} audio <reciter> [surahs]  Add recitation: all of it, or surahs such as 1,112-114

Options
  --port <number>     The port to listen on (${settings.port})
  --host <address>    The address to listen on (${settings.host}). 0.0.0.0 lets other devices in
  --library <folder>  Where recitation is kept (${settings.audioLibrary})
  --source <place>    The address or folder that it is fetched from (${settings.recitationSource})
  --version, --help

Reciters
${RECITERS.map(({ id, name, style }) => `  ${id.padEnd(22)}${name} (${style})`).join('\n')}`;

const OPTIONS = {
  port: { type: 'string' },
  host: { type: 'string' },
  library: { type: 'string' },
  source: { type: 'string' },
  version: { type: 'boolean', short: 'v' },
  help: { type: 'boolean', short: 'h' },
} as const;

const misused = (problem: string): never => fail(`${problem}\nRun \`${COMMAND} --help\` to see what it takes.`);

function readArguments() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    // Node goes on to explain `--`, which is of no use here.
    return misused((error as Error).message.replace(/ To specify a positional.*/s, ''));
  }
}

async function start(): Promise<void> {
  await fetchFirstRecitations();
  const folders = { app: fileURLToPath(new URL('web', import.meta.url)), audio: settings.audioLibrary };
  const answer = handler(folders);
  await serve(folders, (request, response) => {
    // The app looks for the Rabbana clips beside itself, and here they lie in the library.
    if (request.url?.startsWith(`/${RABBANA_FOLDER}/`)) request.url = `/audio${request.url}`;
    answer(request, response);
  });
}

const { values, positionals } = readArguments();
const [command, ...args] = positionals;

Object.assign(settings, {
  port: values.port || settings.port,
  host: values.host || settings.host,
  recitationSource: values.source || settings.recitationSource,
  audioLibrary: resolve(values.library || settings.audioLibrary),
  audioCommand: `${COMMAND} audio`,
  addressSettings: '--port or --host',
} satisfies typeof settings);

if (values.help || command === 'help') console.log(HELP);
else if (values.version) console.log(version);
else if (command === 'audio') await addRecitation(args);
else if (command === undefined || command === 'start') await start();
else misused(`There is no command "${command}".`);
