import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** An entry of a generated `@content/<step>/assets` table. */
export type BundledAsset = () => number;

/** "Download" copies the file out of the app package; a release build uses no network for it. */
async function uri(asset: BundledAsset): Promise<string> {
  const { localUri } = await Asset.fromModule(asset()).downloadAsync();
  if (localUri === null) throw new Error('A bundled file could not be unpacked.');
  return localUri;
}

export const bundledFile = {
  uri,
  bytes: async (asset: BundledAsset): Promise<Uint8Array> => new File(await uri(asset)).bytes(),
  json: async <T>(asset: BundledAsset): Promise<T> => JSON.parse(await new File(await uri(asset)).text()),
};
