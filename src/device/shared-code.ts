// In the web build Metro compiles each `import()` of ours to a call of this, in place of Expo's own loader.
//
// Metro gathers the code that several chunks share into one more, and has the page run it before anything else.
// `scripts/tune-page.ts` takes that script out of the page, and it is loaded here, ahead of the first import.

// @ts-expect-error Expo publishes no types for its loader.
import importChunk from 'expo/internal/async-require-module';

declare const module: { exports: unknown };
declare function __loadBundleAsync(path: string): Promise<unknown>;

module.exports = async (...request: unknown[]): Promise<unknown> => {
  const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;
  if (shared) await __loadBundleAsync(shared);
  return importChunk(...request);
};
