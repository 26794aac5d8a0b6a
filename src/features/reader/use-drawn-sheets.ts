import { useEffect, useState } from 'react';
import { afterPaint } from './after-paint';

export type Slots = readonly (number | undefined)[];

/** The sheet in view, its two neighbours, and one that the reader is about to jump to. */
const EMPTY: Slots = [undefined, undefined, undefined, undefined];

/** Each wanted sheet stays in its slot, or takes that of one no longer wanted. */
function withSheets(slots: Slots, wanted: readonly number[]): Slots {
  const missing = [...new Set(wanted)].filter((sheet) => !slots.includes(sheet));
  if (missing.length === 0) return slots;
  return slots.map((held) => (held !== undefined && wanted.includes(held) ? held : (missing.shift() ?? held)));
}

/**
 * The sheets on a few canvases that are used over and over. Neighbours are drawn only after a turn has been shown,
 * so the turn itself draws nothing.
 */
export function useDrawnSheets(sheet: number, expected: number | undefined, count: number, restMs: number): Slots {
  const [slots, setSlots] = useState(() => withSheets(EMPTY, [sheet]));
  if (!slots.includes(sheet)) setSlots(withSheets(slots, [sheet]));

  useEffect(() => {
    const wanted = [sheet, sheet + 1, sheet - 1, expected ?? sheet].filter((each) => each >= 0 && each < count);
    return afterPaint(() => setSlots((now) => withSheets(now, wanted)), restMs);
  }, [sheet, expected, count, restMs]);
  return slots;
}
