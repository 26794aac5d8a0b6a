import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { handler, listen, type Folders } from '../server/server';
import { settings } from './settings';

export async function serve(folders: Folders, listener = handler(folders)): Promise<void> {
  if (!existsSync(join(folders.app, 'index.html'))) fail('There is no web build yet. Run `npm run build:web` first.');
  const { url } = await listen(listener, settings.port, settings.host).catch((error: Error) =>
    fail(`The server could not start: ${error.message}\nSet PORT or HOST to use another address.`),
  );
  console.log(`\nQuran Reader is at ${url}`);
}

export function fail(message: string): never {
  console.error(message);
  process.exit(1);
}
