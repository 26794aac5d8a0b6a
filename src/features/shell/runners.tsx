import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { FIRST_AYAH } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { loadBookmarks } from '@/services/bookmarks';
import { mirrorStoredValues } from '@/services/db/stored-value';
import { loadPage } from '@/services/mushaf';
import { readingPlaceAtom } from '@/services/reading-place';
import { store } from '@/services/store';

/** Loads a component that draws nothing, and keeps a feature's work going whichever screen is open. */
export type RunnerLoader = () => Promise<ComponentType>;

/** Long enough for the first screen to be drawn before anything else competes with it. */
const START_DELAY_MS = 800;

/** So that the page behind Continue, and even a long list of bookmarks, is there when it is opened. */
async function readAhead(): Promise<void> {
  await loadPage(pageOf(store.get(readingPlaceAtom) ?? FIRST_AYAH));
  await loadBookmarks();
}

export function Runners({ loaders }: Readonly<{ loaders: readonly RunnerLoader[] }>): ReactNode {
  const [runners, setRunners] = useState<readonly ComponentType[]>([]);
  useEffect(() => {
    let isMounted = true;
    const timer = setTimeout(async () => {
      void mirrorStoredValues();
      for (const load of loaders) {
        const runner = await load().catch((error: unknown) => console.warn('A runner did not load.', error));
        if (runner && isMounted) setRunners((started) => [...started, runner]);
      }
      if (isMounted) await readAhead().catch(console.warn);
    }, START_DELAY_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [loaders]);
  return runners.map((Runner, index) => <Runner key={index} />);
}
