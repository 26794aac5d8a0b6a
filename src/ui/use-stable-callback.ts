import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that always runs the latest `callback`, so memoised children can rest. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args) => latest.current(...args), []);
}
