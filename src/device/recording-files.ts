import { Directory, File, Paths } from 'expo-file-system';
import { untilAborted } from './until-aborted';

export type Watch = Readonly<{ signal: AbortSignal; onProgress: (receivedBytes: number) => void }>;
export type Received = Readonly<{ sizeBytes: number; md5: string | null }> | Readonly<{ refusedWith: number }>;
export type OpenFile = Readonly<{ uri: string; release: () => void }>;

// Found anew at each use, since iOS moves the app's container. `no-backup` is kept out of cloud backups.
const folder = (): Directory => new Directory(Paths.document, 'no-backup', 'recitations');
const file = (name: string): File => new File(folder(), name);

/** One flat folder of downloaded files. */
export const recordingFiles = {
  freeBytes: async (): Promise<number> => Paths.availableDiskSpace,
  names: async (): Promise<string[]> => (folder().exists ? folder().list() : []).map(({ name }) => name),
  sizeOf: async (name: string): Promise<number | undefined> => (file(name).exists ? file(name).size : undefined),
  readText: (name: string): Promise<string> => file(name).text(),
  writeText: async (name: string, text: string): Promise<void> => file(name).write(text),
  open: async (name: string): Promise<OpenFile> => ({ uri: file(name).uri, release: () => {} }),
  remove: async (name: string): Promise<void> => {
    if (file(name).exists) file(name).delete();
  },

  /** Streams a response into a file. It rejects if the link or the disk fails, and may then leave a part behind. */
  download: async (url: string, name: string, { signal, onProgress }: Watch): Promise<Received> => {
    folder().create({ intermediates: true, idempotent: true });
    // Unlike `downloadFileAsync`, a task goes on while iOS has the app suspended.
    const task = File.createDownloadTask(url, file(name), {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    try {
      // On Android a task that is cancelled between two reads never settles.
      await untilAborted(task.downloadAsync(), signal);
      return { sizeBytes: file(name).size, md5: file(name).md5 };
    } catch (error) {
      // Both platforms give the status only in their message.
      const status = /\bHTTP (\d{3})\b/.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { refusedWith: Number(status) };
    } finally {
      task.release();
    }
  },
};
