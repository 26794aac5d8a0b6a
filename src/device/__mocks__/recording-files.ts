import { createHash } from 'node:crypto';
import { audioBackend } from '../audio-backend';
import { untilAborted } from '../until-aborted';

export const disk = { files: new Map<string, string>(), freeBytes: 10e9 };

export const recordingFiles = {
  freeBytes: async () => disk.freeBytes,
  names: async () => [...disk.files.keys()],
  sizeOf: async (name) => disk.files.get(name)?.length,
  readText: async (name) => disk.files.get(name),
  writeText: async (name, text) => void disk.files.set(name, text),
  open: async (name) => ({ uri: `file:///recitations/${name}`, release: () => {} }),
  remove: async (name) => void disk.files.delete(name),
  download: async (url, name, { signal, onProgress }) => {
    disk.files.set(name, 'partial');
    const response = await untilAborted(audioBackend.get(url, signal), signal);
    if (!response.ok) return { refusedWith: response.status };
    const body = await response.text();
    disk.files.set(name, body);
    onProgress(body.length);
    return { sizeBytes: body.length, md5: createHash('md5').update(body).digest('hex') };
  },
};
