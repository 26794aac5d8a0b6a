import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { mirrorStoredValues } from '@/services/db/stored-value';

/** Loads a component that draws nothing, and keeps a feature's work going whichever screen is open. */
export type RunnerLoader = () => Promise<ComponentType>;

/** Long enough for the first screen to be drawn before anything else competes with it. */
const START_DELAY_MS = 800;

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
      // Read ahead, so that even a long list is there when it is opened.
      if (isMounted)
        await import('@/services/bookmarks').then(({ loadBookmarks }) => loadBookmarks()).catch(console.warn);
    }, START_DELAY_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [loaders]);
  return runners.map((Runner, index) => <Runner key={index} />);
}
