import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { AyahId, AyahRange } from '@/domain/quran/ayah';
import { listeningPlaceAtom } from '@/services/player/state';
import { store } from '@/services/store';

const listeningAyah = (): AyahId | undefined => store.get(listeningPlaceAtom)?.ayah;

/**
 * Moves with the recitation for as long as what is recited is in view. A reader who has paged away is left there.
 * Under another screen it stands still, and catches up when it shows again.
 */
export function useFollowRecitation({ first, last }: AyahRange, moveTo: (ayah: AyahId) => void): void {
  const isFocused = useIsFocused();
  const heard = useRef(listeningAyah());
  const follow = useEffectEvent(() => {
    const [before, now] = [heard.current, listeningAyah()];
    heard.current = now;
    if (now && now !== before && [before, now].some((ayah) => ayah && ayah >= first && ayah <= last)) moveTo(now);
  });
  useEffect(() => {
    if (!isFocused) return;
    follow();
    return store.sub(listeningPlaceAtom, () => follow());
  }, [isFocused]);
}
