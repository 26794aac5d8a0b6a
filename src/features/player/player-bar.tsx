import { useIsFocused } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { hasTrackAtom } from '@/services/player/state';
import { lazyPart } from '@/ui/lazy-part';

const OpenBar = lazyPart(async () => (await import('./open-bar')).OpenBar);

/** Someone who never listens never loads the player. The tabs and the reader each have a bar; only one is drawn. */
export function PlayerBar(): ReactNode {
  const [hasTrack, isFocused] = [useAtomValue(hasTrackAtom), useIsFocused()];
  return hasTrack && isFocused && <OpenBar />;
}
