import { Children, startTransition, useEffect, useLayoutEffect, useReducer, useState, type ReactNode } from 'react';

type Part = Readonly<{ come: () => void; share: number }>;

const waiting: Part[] = [];
/** Parts within those that have just been shown go ahead of the ones after them, so a screen fills from the top. */
let joinAt = 0;
/** The app's first screen has nothing to hold up, and is quickest made in one go. */
let isStarting = true;

function callNext(): void {
  joinAt = 0;
  let taken = 0;
  for (const { come, share } of waiting) {
    taken += share;
    if (taken > 1) return;
    startTransition(come);
  }
}

type Props = Readonly<{
  children: ReactNode;
  atOnce?: boolean;
  /** How much of a turn the part takes, up to 1. Small parts share one, since each turn costs a layout. */
  share?: number;
  meanwhile?: () => ReactNode;
}>;

/**
 * Leaves its children out until the parts before it have been shown. A screen that is made in one go holds up touches
 * and animation for its whole length; made part by part, it never does for long.
 */
export function InTurn({ children, atOnce, share = 1, meanwhile }: Props): ReactNode {
  const [hasCome, come] = useReducer(() => true, atOnce || isStarting || !children);
  const [part] = useState({ come, share });
  useLayoutEffect(() => {
    if (hasCome) return;
    waiting.splice(joinAt++, 0, part);
    return () => void waiting.splice(waiting.indexOf(part), 1);
  }, [hasCome, part]);
  useEffect(() => {
    isStarting = false;
    if (hasCome) return;
    if (waiting[0] === part) callNext();
    return callNext;
  }, [hasCome, part]);
  return hasCome ? children : meanwhile?.();
}

export function EachInTurn({ children, share }: Pick<Props, 'children' | 'share'>): ReactNode {
  return Children.map(children, (child) => <InTurn share={share}>{child}</InTurn>);
}
