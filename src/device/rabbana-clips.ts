import { assets, index } from '@content/rabbana-audio/assets';
import type { RabbanaIndex } from '@/domain/audio/catalogue';
import { bundledFile } from './bundled-file';

/** The recordings of the Rabbanas that came with this build. */
export const rabbanaClips = {
  /** Undefined in a build that has none. */
  index: async (): Promise<RabbanaIndex | undefined> => index,
  uri: (file: string): Promise<string> => bundledFile.uri(assets[file]!),
  keepOffline: async (): Promise<void> => {},
};
