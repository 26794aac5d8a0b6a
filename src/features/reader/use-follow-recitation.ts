import { useEffect, useEffectEvent } from 'react';
import type { AyahId, AyahRange } from '@/domain/quran/ayah';
import { recitingAyahAtom } from '@/services/player/state';
import { store } from '@/services/store';

/** Moves with the recitation for as long as what is recited is in view. A reader who has paged away is left there. */
export function useFollowRecitation({ first, last }: AyahRange, moveTo: (ayah: AyahId) => void): void {
  const follow = useEffectEvent((before: AyahId | undefined, now: AyahId) => {
    if ([before, now].some((ayah) => ayah && ayah >= first && ayah <= last)) moveTo(now);
  });
  useEffect(() => {
    let before = store.get(recitingAyahAtom);
    return store.sub(recitingAyahAtom, () => {
      const now = store.get(recitingAyahAtom);
      if (!now) return;
      follow(before, now);
      before = now;
    });
  }, []);
}
