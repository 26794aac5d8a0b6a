/** Only one running copy of the app may hold its storage. A phone never runs a second; a browser can. */
export const soleInstance = {
  /** True in a tab that has handed over to a newer one. It must show no screen and write nothing. */
  hasSteppedAside: false,
  /** Resolves once the storage is ours. `finishWriting` runs before it is given up to a newer tab. */
  claim: async (_finishWriting: () => Promise<unknown>): Promise<void> => {},
  /** Starts this copy anew, which also takes the storage back. */
  restart: (): void => {},
};
