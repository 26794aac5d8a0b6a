type LoadChunk = (path: string) => Promise<unknown>;

/**
 * Metro gathers the code that several chunks share into one more, and has the page run it before anything else.
 * The web build takes that script out of the page, and it is loaded here, with the first chunk that is asked for.
 */
export function loadSharedCodeOnDemand(): void {
  const path = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;
  if (!path) return;
  const metro = globalThis as unknown as { __loadBundleAsync: LoadChunk };
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = (chunk) => load(path).then(() => load(chunk));
}
