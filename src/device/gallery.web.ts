import { bundledFile } from './bundled-file';
import type { gallery as native } from './gallery';

export const gallery: typeof native = {
  // A link straight to the file would bypass the service worker, and fail offline.
  save: async (image, fileName) => {
    const bytes = (await bundledFile.bytes(image)) as Uint8Array<ArrayBuffer>;
    const href = URL.createObjectURL(new Blob([bytes], { type: 'image/png' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
    return 'downloaded';
  },
};
