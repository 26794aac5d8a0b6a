import type { soleInstance as native } from './sole-instance';
import { prepareSqliteFiles } from './sqlite-files.web';

const NAME = 'quran-reader-storage';
const STEPPED_ASIDE = 'stepped-aside';

const hasSteppedAside = sessionStorage.getItem(STEPPED_ASIDE) !== null;
sessionStorage.removeItem(STEPPED_ASIDE);

export const soleInstance: typeof native = {
  hasSteppedAside,
  claim: (finishWriting) =>
    new Promise((granted) => {
      const claimedAt = Date.now();
      const tabs = new BroadcastChannel(NAME);
      tabs.onmessage = async ({ data: otherClaimedAt }: MessageEvent<number>) => {
        if (otherClaimedAt < claimedAt) return;
        await finishWriting();
        // SQLite's worker keeps its files locked for as long as the page lives, so the page has to go.
        sessionStorage.setItem(STEPPED_ASIDE, '');
        location.reload();
      };
      tabs.postMessage(claimedAt);
      void navigator.locks.request(NAME, () => new Promise<never>(() => granted(prepareSqliteFiles())));
    }),
  restart: () => location.reload(),
};
