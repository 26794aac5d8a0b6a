import type { BundledAsset, bundledFile as native } from './bundled-file';

/** On the web Metro gives an asset as its address, or for an image as an object that holds it. */
function address(asset: BundledAsset): string {
  const source = asset() as unknown as string | { uri: string };
  return typeof source === 'string' ? source : source.uri;
}

async function request(asset: BundledAsset): Promise<Response> {
  const response = await fetch(address(asset));
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}.`);
  return response;
}

export const bundledFile: typeof native = {
  uri: async (asset) => address(asset),
  bytes: async (asset) => new Uint8Array(await (await request(asset)).arrayBuffer()),
  json: async (asset) => (await request(asset)).json(),
};
