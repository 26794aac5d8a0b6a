/**
 * Runs in a worker, the only place where the browser shows whether a file is held. It is text, so that no bundler
 * adds helpers that the worker lacks. The folder and its pool of six files are those of expo-sqlite's web driver.
 */
const PREPARE = `(async () => {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const files = [];
  for await (const file of folder.values()) files.push(file);
  for (const file of files) {
    for (;;) {
      try {
        (await file.createSyncAccessHandle()).close();
        break;
      } catch (error) {
        if (!['NoModificationAllowedError', 'InvalidStateError'].includes(error.name)) throw error;
        await new Promise((resume) => setTimeout(resume, 25));
      }
    }
  }
  for (let count = files.length; count < 6; count++) await folder.getFileHandle(crypto.randomUUID(), { create: true });
})().catch(() => {}).then(() => postMessage('ready'))`;

/**
 * expo-sqlite's worker has one try at taking its files, and fails for the life of the page if the worker of a page
 * that has just gone still holds one. It also fills its pool only when that is empty, so a page killed during its
 * first start would leave too few files for ever. Any other failure is SQLite's to report.
 */
export function prepareSqliteFiles(): Promise<void> {
  const url = URL.createObjectURL(new Blob([PREPARE], { type: 'text/javascript' }));
  const worker = new Worker(url);
  return new Promise((resolve) => {
    worker.onmessage = worker.onerror = () => {
      worker.terminate();
      URL.revokeObjectURL(url);
      resolve();
    };
  });
}
