import { useCallback, useEffect, useState } from 'react';
import { isHidden, revealAyah, revealWord, type Hiding } from '@/domain/hifz/hiding';
import type { WordRef } from '@/domain/mushaf/layout';
import type { AyahId } from '@/domain/quran/ayah';
import type { Purpose } from '@/domain/quran/links';
import { recitingAyahAtom } from '@/services/player/state';
import { store } from '@/services/store';

/** A word, or without one the whole ayah. */
export type Revealed = Readonly<{ ayah: AyahId; word?: number }>;

export type HideAndReveal = Readonly<{
  /** Undefined while every word shows. */
  hiding?: Hiding;
  /** What the user last revealed, and the same if it was one word. */
  revealed?: Revealed;
  lastRevealed?: WordRef;
  /** How often the words have been hidden anew. */
  attempt: number;
  /** Hides all words anew, or all but each ayah's first. */
  hide: (keepsFirstWords: boolean) => void;
  showAll: () => void;
  reveal: (word: WordRef, extent: 'word' | 'ayah') => void;
  /** Reveals a hidden word, or a whole ayah from its marker, and says whether it did. */
  tap: (word: WordRef & { isMarker?: boolean }) => boolean;
}>;

/** How each open reader that hides words hides them, the latest last. */
const openModes = new Set<Pick<Hiding, 'keepsFirstWords'>>();

/** Revision starts hidden, and a drill as the reader that it was begun from. */
function hidingAtStart(purpose: Purpose['for']): Hiding | undefined {
  const mode = purpose === 'revision' ? { keepsFirstWords: true } : purpose === 'drill' && [...openModes].at(-1);
  return mode ? { ...mode, revealed: new Set() } : undefined;
}

export function useHideAndReveal(purpose: Purpose['for']): HideAndReveal {
  const [hiding, setHiding] = useState(() => hidingAtStart(purpose));
  const [revealed, setRevealed] = useState<Revealed>();
  const [attempt, setAttempt] = useState(0);

  const keepsFirstWords = hiding?.keepsFirstWords;
  useEffect(() => {
    if (keepsFirstWords === undefined) return;
    const mode = { keepsFirstWords };
    openModes.add(mode);
    return () => void openModes.delete(mode);
  }, [keepsFirstWords]);

  useEffect(
    () =>
      store.sub(recitingAyahAtom, () => {
        const ayah = store.get(recitingAyahAtom);
        if (ayah) setHiding((before) => before && revealAyah(before, ayah));
      }),
    [],
  );

  const reveal = useCallback<HideAndReveal['reveal']>((word, extent) => {
    setHiding((before) => before && (extent === 'word' ? revealWord(before, word) : revealAyah(before, word.ayah)));
    setRevealed(extent === 'word' ? word : { ayah: word.ayah });
  }, []);

  const tap = useCallback<HideAndReveal['tap']>(
    (word) => {
      if (!hiding || !isHidden(hiding, word)) return false;
      reveal(word, word.isMarker ? 'ayah' : 'word');
      return true;
    },
    [hiding, reveal],
  );

  function hide(keepsFirst: boolean): void {
    setHiding({ keepsFirstWords: keepsFirst, revealed: new Set() });
    setRevealed(undefined);
    setAttempt(attempt + 1);
  }
  function showAll(): void {
    setHiding(undefined);
    setRevealed(undefined);
  }
  const lastRevealed = revealed?.word ? (revealed as WordRef) : undefined;
  return { hiding, revealed, lastRevealed, attempt, hide, showAll, reveal, tap };
}
