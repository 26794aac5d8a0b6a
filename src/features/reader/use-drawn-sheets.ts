import { useEffect, useState } from 'react';

const SLOTS = 3;
const slotOf = (sheet: number): number => (sheet + SLOTS) % SLOTS;

/**
 * The sheet on each of three canvases that are used over and over: the one in view and its neighbours. Neighbours
 * are drawn only after the turn has been shown, so a turn draws nothing.
 */
export function useDrawnSheets(sheet: number, count: number, restMs: number): (number | undefined)[] {
  const [centre, setCentre] = useState<number>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setCentre(sheet), restMs)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [sheet, restMs]);

  const slots = Array<number | undefined>(SLOTS).fill(undefined);
  for (const drawn of centre === undefined ? [sheet] : [centre - 1, centre, centre + 1, sheet]) {
    if (drawn >= 0 && drawn < count) slots[slotOf(drawn)] = drawn;
  }
  return slots;
}
