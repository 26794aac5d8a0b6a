import { Children, startTransition, useEffect, useLayoutEffect, useReducer, type ReactNode } from 'react';

const waiting: (() => void)[] = [];
/** Parts within the one that has just been shown go ahead of those after it, so a screen fills from the top. */
let joinAt = 0;
/** The app's first screen has nothing to hold up, and is quickest made in one go. */
let isStarting = true;

function callNext(): void {
  joinAt = 0;
  if (waiting[0]) startTransition(waiting[0]);
}

/**
 * Leaves its children out until the parts before it have been shown. A screen that is made in one go holds up touches
 * and animation for its whole length; made part by part, it never does for long. A fast device fits many in a frame.
 */
export function InTurn({
  children,
  meanwhile,
}: Readonly<{ children: ReactNode; meanwhile?: () => ReactNode }>): ReactNode {
  const [hasCome, come] = useReducer(() => true, isStarting);
  useLayoutEffect(() => {
    if (hasCome) return;
    waiting.splice(joinAt++, 0, come);
    return () => void waiting.splice(waiting.indexOf(come), 1);
  }, [hasCome]);
  useEffect(() => {
    isStarting = false;
    if (hasCome) return;
    if (waiting[0] === come) callNext();
    return callNext;
  }, [hasCome]);
  return hasCome ? children : meanwhile?.();
}

export function EachInTurn({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return Children.map(children, (child) => <InTurn>{child}</InTurn>);
}
