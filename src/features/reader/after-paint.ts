import { useEffect, useState } from 'react';

/** Runs work once the coming frame has been shown, and `restMs` more have passed. Returns what cancels it. */
export function afterPaint(work: () => void, restMs = 0): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, restMs)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** A value a frame and `restMs` late, for what may wait until the page itself has been shown. */
export function useAfterPaint<T>(value: T, restMs = 4): T {
  const [shown, setShown] = useState(value);
  useEffect(() => afterPaint(() => setShown(value), restMs), [value, restMs]);
  return shown;
}
