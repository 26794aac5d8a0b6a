import { readFileSync } from 'node:fs';

export const bundledFile = {
  uri: async (asset) => `file://${asset()}`,
  bytes: async (asset) => new Uint8Array(readFileSync(asset())),
  json: async (asset) => JSON.parse(readFileSync(asset(), 'utf8')),
};
