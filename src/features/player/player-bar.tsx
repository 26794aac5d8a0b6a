import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { hasTrackAtom } from '@/services/player/state';
import { lazyPart } from '@/ui/lazy-part';

const OpenBar = lazyPart(async () => (await import('./open-bar')).OpenBar);

/** Someone who never listens never loads the player. */
export function PlayerBar(): ReactNode {
  return useAtomValue(hasTrackAtom) && <OpenBar />;
}
