import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { recordingFiles as native } from './recording-files';

/** Chromium reads far ahead of a slow consumer, into memory. So no response is larger than this. */
const PIECE_BYTES = 4_000_000;
/** Each write is a round trip to the browser's process, so a chunk takes what has arrived, up to this. */
const CHUNK_BYTES = 1024 * 1024;
const PAST_THE_END = 416;

let opened: Promise<FileSystemDirectoryHandle> | undefined;

/** In the origin's private file system, whose files an audio element reads and seeks straight from disk. */
function folder(): Promise<FileSystemDirectoryHandle> {
  opened ??= navigator.storage.getDirectory().then((root) => root.getDirectoryHandle('recitations', { create: true }));
  return opened;
}

const read = async (name: string): Promise<File> => (await (await folder()).getFileHandle(name)).getFile();

async function writer(name: string): Promise<FileSystemWritableFileStream> {
  return (await (await folder()).getFileHandle(name, { create: true })).createWritable();
}

function unlessAbsent(error: unknown): undefined {
  if ((error as DOMException).name !== 'NotFoundError') throw error;
}

type Chunk = Uint8Array<ArrayBuffer>;

/** Reads every chunk into `room`, which leaves no garbage. Older Safari has only the ordinary reader. */
function readerOf(body: ReadableStream<Chunk>, room: { buffer?: ArrayBuffer }): () => Promise<Chunk | undefined> {
  try {
    const reader = body.getReader({ mode: 'byob' });
    return async () => {
      const { done, value } = await reader.read(new Uint8Array(room.buffer ?? new ArrayBuffer(CHUNK_BYTES)));
      // Each read takes the buffer and hands it back. The last one's serves the next piece.
      room.buffer = value?.buffer;
      return done ? undefined : value;
    };
  } catch {
    const reader = body.getReader();
    return async () => (await reader.read()).value;
  }
}

export const recordingFiles: typeof native = {
  freeBytes: async () => {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  names: async () => {
    const names = [];
    for await (const name of (await folder()).keys()) names.push(name);
    return names;
  },
  sizeOf: (name) => read(name).then(({ size }) => size, unlessAbsent),
  readText: async (name) => (await read(name)).text(),
  writeText: async (name, text) => new Blob([text]).stream().pipeTo(await writer(name)),
  open: async (name) => {
    const uri = URL.createObjectURL(await read(name));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
  remove: async (name) => (await folder()).removeEntry(name).catch(unlessAbsent),

  download: async (url, name, { signal, onProgress }) => {
    // Asks the browser not to clear downloads when the disk runs low.
    void navigator.storage.persist();
    const [file, hash, room] = [await writer(name), md5.create(), {}];
    let sizeBytes = 0;
    try {
      for (let from = 0; from === sizeBytes; from += PIECE_BYTES) {
        const headers = { Range: `bytes=${from}-${from + PIECE_BYTES - 1}` };
        // The HTTP cache would keep a second copy, and serve a damaged one again.
        const response = await fetch(url, { signal, headers, cache: 'no-store' });
        if (response.status === PAST_THE_END) break;
        if (!response.ok || !response.body) return { refusedWith: response.status };
        const read = readerOf(response.body, room);
        for (let chunk = await read(); chunk; chunk = await read()) {
          hash.update(chunk);
          onProgress((sizeBytes += chunk.length));
          await file.write(chunk);
        }
        // A host that ignores ranges has sent it all.
        if (response.status === 200) break;
      }
      await file.close();
      return { sizeBytes, md5: bytesToHex(hash.digest()) };
    } finally {
      // Drops what was written, unless the file has been closed.
      await file.abort().catch(() => {});
    }
  },
};
