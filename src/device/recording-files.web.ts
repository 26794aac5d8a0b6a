import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { recordingFiles as native } from './recording-files';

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
    // The HTTP cache would keep a second copy, and serve a damaged one again.
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok || !response.body) return { refusedWith: response.status };
    const hash = md5.create();
    let sizeBytes = 0;
    const meter = new TransformStream<Uint8Array, Uint8Array>({
      transform: (chunk, onward) => {
        hash.update(chunk);
        onProgress((sizeBytes += chunk.length));
        onward.enqueue(chunk);
      },
    });
    await response.body.pipeThrough(meter).pipeTo(await writer(name), { signal });
    return { sizeBytes, md5: bytesToHex(hash.digest()) };
  },
};
