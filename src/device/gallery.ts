import { Asset as BundledImage } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { BundledAsset } from './bundled-file';

export type SaveOutcome = 'saved' | 'downloaded' | 'denied';

/**
 * In an Android release an image is a drawable resource, which `fromModule` reports as downloaded although it is no
 * file. An asset made afresh is copied out like any other.
 */
async function unpack(image: BundledAsset): Promise<File> {
  const { name, type, hash, uri } = BundledImage.fromModule(image());
  const { localUri } = await new BundledImage({ name, type, hash, uri }).downloadAsync();
  if (localUri === null) throw new Error('A bundled image could not be unpacked.');
  return new File(localUri);
}

export const gallery = {
  /** Asks only for the right to add pictures, never to read them. */
  save: async (image: BundledAsset, fileName: string): Promise<SaveOutcome> => {
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return 'denied';
    // The gallery keeps the file's name.
    const named = new File(Paths.cache, fileName);
    await (await unpack(image)).copy(named, { overwrite: true });
    await Asset.create(named.uri);
    return 'saved';
  },
};
