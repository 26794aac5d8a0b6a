import compression from 'compression';
import { createServer, type IncomingMessage, type RequestListener, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import send from 'send';

export type Folders = Readonly<{ app: string; audio: string }>;

type SendError = Readonly<{ status: number; headers?: Record<string, string> }>;

const AUDIO = '/audio/';
/** These files carry a digest of their contents in their names. */
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;
const NAMES_A_FILE = /\.[a-z]\w*$/i;
/** Larger reads than Node's 64 KB serve recordings faster, at this much memory for each client. */
const READ_BYTES = 256 * 1024;

const compress = compression({ level: 4 }) as unknown as (
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
) => void;

function serveApp(request: IncomingMessage, response: ServerResponse, path: string, root: string): void {
  const immutable = NEVER_CHANGES.test(path);
  if (path.endsWith('.dat')) response.setHeader('Content-Type', 'application/json');
  // Any other path is a screen. A missing file is a 404, never the page.
  const file = NAMES_A_FILE.test(path) ? path : '/index.html';
  compress(request, response, () =>
    send(request, file, { root, immutable, maxAge: immutable ? '1y' : 0 }).pipe(response),
  );
}

function serveAudio(request: IncomingMessage, response: ServerResponse, path: string, root: string): void {
  response.setHeader('Access-Control-Allow-Origin', '*');
  response.setHeader('Access-Control-Expose-Headers', 'Content-Range, Accept-Ranges, ETag');
  const options = { root, index: false, highWaterMark: READ_BYTES };
  send(request, path.slice(AUDIO.length - 1), options)
    .on('directory', () => response.writeHead(404).end())
    // `send`'s own error page drops the headers above, and a browser would then report a 404 as a network error.
    .on('error', ({ status, headers }: SendError) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(status, { ...headers, 'Content-Length': 0 }).end();
    })
    .pipe(response);
}

/** Read-only: `send` keeps every request inside its folder, and hides files whose names start with a dot. */
export function handler({ app, audio }: Folders): RequestListener {
  return (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD')
      return void response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    response.setHeader('X-Content-Type-Options', 'nosniff');
    const path = request.url!.replace(/\?.*/, '');
    if (path.startsWith(AUDIO)) serveAudio(request, response, path, audio);
    else serveApp(request, response, path, app);
  };
}

export type Listening = Readonly<{ url: string; close: () => Promise<void> }>;

/** Port 0 takes any free one. */
export async function listen(listener: RequestListener, port = 0, host = '127.0.0.1'): Promise<Listening> {
  const server: Server = createServer(listener);
  await new Promise<void>((listening, failed) => server.once('error', failed).listen(port, host, listening));
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    close: () => new Promise((closed) => server.close(() => closed()).closeAllConnections()),
  };
}
