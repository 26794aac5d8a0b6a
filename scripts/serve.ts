import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { handler, listen, type Folders } from '../server/server';
import { fail } from './fail';
import { settings } from './settings';

const LAST_PORT = 65_535;
const LOOPBACK = /^(127\.|::1$|localhost$)/;

const reasons = (): Record<string, string> => ({
  EADDRINUSE: `port ${settings.port} is in use, perhaps by this app in another window`,
  EACCES: `only an administrator may use port ${settings.port}`,
  EADDRNOTAVAIL: `${settings.host} is not an address of this computer`,
});

const cannotStart = (reason: string): never =>
  fail(`The server could not start: ${reason}.\nSet ${settings.addressSettings} to use another address.`);

export async function serve(folders: Folders, listener = handler(folders)): Promise<void> {
  const { port, host } = settings;
  if (!existsSync(join(folders.app, 'index.html'))) fail('There is no web build yet. Run `npm run build:web` first.');
  if (!/^\d+$/.test(port) || Number(port) > LAST_PORT) cannotStart(`"${port}" is no port from 0 to ${LAST_PORT}`);
  const { url } = await listen(listener, Number(port), host).catch(({ code = '', message }: NodeJS.ErrnoException) =>
    cannotStart(reasons()[code] ?? message),
  );
  console.log(`\nQuran Reader is at ${url}\nIts recitation is in ${folders.audio}\nPress Ctrl+C to stop it.`);
  if (!LOOPBACK.test(host)) {
    console.log('Other devices need an https address in front of this one, for bookmarks, location and offline use.');
  }
}
