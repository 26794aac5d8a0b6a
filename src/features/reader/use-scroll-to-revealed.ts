import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import type { WordRef } from '@/domain/mushaf/layout';
import type { Marking } from '@/parts/bands';
import type { ListRef } from '@/ui/list';
import { afterPaint } from './after-paint';
import type { ReadingAids } from './reading-aids';

/** Lets the list first go to the word's ayah. */
const DELAY_MS = 100;

/** Each revealing scrolls once, though its band comes anew whenever its row is scrolled back to. */
const shown = new WeakSet<WordRef>();

function scrollToShow(band: View, list: RefObject<ListRef | null>, frame: RefObject<View | null>): void {
  frame.current?.measureInWindow((_x, top, _width, room) =>
    band.measureInWindow((_bandX, y, _bandWidth, height) => {
      if (!list.current || (y >= top && y + height <= top + room)) return;
      void list.current.scrollToOffset({ offset: list.current.getState().scroll + y - top - room / 2 });
    }),
  );
}

/** The aids with an unseen band on the word last revealed, which is kept in view in an ayah taller than the screen. */
export function useScrollToRevealed(
  aids: ReadingAids,
  revealed: WordRef | undefined,
  list: RefObject<ListRef | null>,
  frame: RefObject<View | null>,
): ReadingAids {
  const marking = useMemo((): Marking | undefined => {
    if (!revealed) return undefined;
    function show(band: View, word: WordRef): void {
      if (!shown.has(word)) scrollToShow(band, list, frame);
      shown.add(word);
    }
    return {
      includes: ({ ayah, word }) => ayah === revealed.ayah && word === revealed.word,
      ref: (band) => (band ? afterPaint(() => show(band, revealed), DELAY_MS) : undefined),
    };
  }, [revealed, list, frame]);
  return useMemo(() => (marking ? { ...aids, markings: [marking, ...aids.markings] } : aids), [aids, marking]);
}
