export const offlineCache = {
  /** Resolves to whether everything bundled is available without a network. In a phone's app it always is. */
  prepare: async (): Promise<boolean> => true,
};
