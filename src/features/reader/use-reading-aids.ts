import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { bookmarkId } from '@/domain/bookmark';
import { isHidden, wordKey } from '@/domain/hifz/hiding';
import type { PlacedWord, WordRef } from '@/domain/mushaf/layout';
import type { AyahId } from '@/domain/quran/ayah';
import type { Marking } from '@/parts/bands';
import { recitingAyahAtom } from '@/services/player/state';
import { tajweedOnAtom } from '@/services/reader-view';
import type { MenuTarget, ReadingAids } from './reading-aids';
import type { HideAndReveal } from './use-hide-and-reveal';
import type { Marks } from './use-marks';

type Inputs = Readonly<{
  selected?: AyahId;
  marks: Marks;
  hide: HideAndReveal;
  openMenu: (target: MenuTarget) => void;
  explainWord: (word: WordRef) => void;
}>;

export function useReadingAids({ selected, marks, hide, openMenu, explainWord }: Inputs): ReadingAids {
  const reciting = useAtomValue(recitingAyahAtom);
  const { bookmarks, mistakes } = marks;
  const isTajweedOn = useAtomValue(tajweedOnAtom);
  const { hiding, tap } = hide;

  // Apart from the rest, because a change of it redraws the page.
  const hides = useMemo(() => hiding && ((word: PlacedWord) => isHidden(hiding, word)), [hiding]);

  return useMemo(() => {
    const markings: Marking[] = [];
    if (selected)
      markings.push({ tone: 'highlight', testID: 'band-selected', includes: ({ ayah }) => ayah === selected });
    if (reciting)
      markings.push({
        tone: 'reciting',
        testID: `band-reciting-${reciting}`,
        includes: ({ ayah }) => ayah === reciting,
      });
    if (bookmarks.size > 0) {
      const includes = ({ ayah, isMarker }: PlacedWord): boolean =>
        isMarker && bookmarks.has(bookmarkId({ kind: 'ayah', ayah }));
      markings.push({ tone: 'highlight', testID: 'band-bookmark', includes });
    }
    if (mistakes.size > 0)
      markings.push({ tone: 'dangerSoft', testID: 'band-mistake', includes: (word) => mistakes.has(wordKey(word)) });

    function tapWord(word: WordRef): boolean {
      if (tap(word)) return true;
      if (isTajweedOn) explainWord(word);
      return isTajweedOn;
    }
    return { markings, isHidden: hides, tapWord: hides || isTajweedOn ? tapWord : undefined, openMenu };
  }, [selected, reciting, bookmarks, mistakes, hides, tap, isTajweedOn, openMenu, explainWord]);
}
