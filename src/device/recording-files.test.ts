import { File } from 'expo-file-system';
import { recordingFiles } from './recording-files';

jest.unmock('./recording-files');
jest.mock('expo-file-system', () => {
  class Entry {
    size = 3;
    md5 = '900150983cd24fb0d6963f7d28e17f72';
    static createDownloadTask = jest.fn();
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    create() {}
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

const release = jest.fn();

function download(downloadAsync, signal = new AbortController().signal) {
  release.mockClear();
  File.createDownloadTask.mockReturnValue({ downloadAsync, release });
  return recordingFiles.download('https://audio.test/001.mp3', 'husary.1.mp3', { signal, onProgress: () => {} });
}

test('a download goes to the folder that cloud backups leave out, and is measured on disk', async () => {
  expect(await download(async () => {})).toEqual({ sizeBytes: 3, md5: '900150983cd24fb0d6963f7d28e17f72' });
  expect(File.createDownloadTask.mock.lastCall[1].uri).toBe('file:///documents/no-backup/recitations/husary.1.mp3');
});

// The wording of FileSystemDownloadTask.kt and FileSystemDownloadTask.swift.
test.each(['HTTP 404', 'server returned HTTP 404'])('the failure "%s" gives its status', async (message) => {
  expect(await download(() => Promise.reject(new Error(message)))).toEqual({ refusedWith: 404 });
});

test('a cancelled task that never settles still ends the download', async () => {
  const transfer = new AbortController();
  const downloading = download(() => new Promise(() => {}), transfer.signal);
  transfer.abort();
  await expect(downloading).rejects.toThrow();
  expect(release).toHaveBeenCalled();
});
