import { useEffect } from 'react';
import { prepareNext } from '@/domain/search/prepared';

const REST_MS = 300;

/** Makes the search's tables one by one while the component is at rest, so that no key has to wait for them. */
export function useSearchPreparation(): void {
  useEffect(() => {
    let timer = setTimeout(function step() {
      if (prepareNext()) timer = setTimeout(step);
    }, REST_MS);
    return () => clearTimeout(timer);
  });
}
