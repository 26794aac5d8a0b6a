import { RABBANA_FOLDER, type RabbanaIndex } from '@/domain/audio/catalogue';
import type { rabbanaClips as native } from './rabbana-clips';

// The clips lie beside the app and outside its service worker's list, so that a build can get them later.
const address = (file: string): string => `/${RABBANA_FOLDER}/${file}`;
const INDEX = address('index.json');

async function read(url: string): Promise<Response> {
  return (await globalThis.caches?.match(url, { cacheName: RABBANA_FOLDER })) ?? fetch(url);
}

/** A static host answers for a missing index with the app's page. */
const parseIndex = (response: Promise<Response>): Promise<RabbanaIndex | undefined> =>
  response.then((found) => found.json()).catch(() => undefined);

let lastUri = '';

export const rabbanaClips: typeof native = {
  index: () => parseIndex(read(INDEX)),
  uri: async (file) => {
    const blob = await (await read(address(file))).blob();
    URL.revokeObjectURL(lastUri);
    return (lastUri = URL.createObjectURL(blob));
  },
  keepOffline: async () => {
    const [served, cache] = await Promise.all([parseIndex(fetch(INDEX)), caches.open(RABBANA_FOLDER)]);
    if (!served || JSON.stringify(served) === JSON.stringify(await (await cache.match(INDEX))?.json())) return;
    await cache.addAll([...served.clips.map(({ file }) => address(file)), INDEX]);
  },
};
