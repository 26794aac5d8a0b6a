import { useCallback, useEffect, useState } from 'react';
import type { Layout } from '@/domain/mushaf/layout';
import { pagesOnSheet, sheetOf, type Arrangement } from '@/domain/mushaf/viewport';
import { PAGE_COUNT, type PageNumber } from '@/domain/quran/page-number';
import { afterPaint } from './after-paint';

export type Slots = readonly (number | undefined)[];

/** A page tells of being drawn, and calls what is returned once it no longer is. */
export type ReportPage = (page: PageNumber, layout: Layout) => () => void;

type DrawnSheets = Readonly<{
  /** The sheet to show: that of the wanted page once it is drawn, and until then the one before. */
  sheet: number;
  slots: Slots;
  /** Of the pages that are drawn. */
  layouts: ReadonlyMap<PageNumber, Layout>;
  report: ReportPage;
}>;

/** The sheet in view, its two neighbours, and one that the reader is about to jump to. */
const EMPTY: Slots = [undefined, undefined, undefined, undefined];

/** Each wanted sheet stays in its slot, or takes that of one no longer wanted. */
function withSheets(slots: Slots, wanted: readonly number[]): Slots {
  const missing = [...new Set(wanted)].filter((sheet) => !slots.includes(sheet));
  if (missing.length === 0) return slots;
  return slots.map((held) => (held !== undefined && wanted.includes(held) ? held : (missing.shift() ?? held)));
}

/**
 * The sheets on a few canvases that are used over and over. Neighbours are drawn only `restMs` after a turn has been
 * shown, so the turn itself draws nothing.
 */
export function useDrawnSheets(
  page: PageNumber,
  expected: PageNumber | undefined,
  arrangement: Arrangement,
  restMs: number,
): DrawnSheets {
  const [layouts, setLayouts] = useState<DrawnSheets['layouts']>(new Map());
  const report = useCallback<ReportPage>((drawn, layout) => {
    setLayouts((all) => new Map(all).set(drawn, layout));
    return () => setLayouts((all) => new Map([...all].filter(([, each]) => each !== layout)));
  }, []);

  const [wanted, ahead] = [sheetOf(page, arrangement), sheetOf(expected ?? page, arrangement)];
  const isDrawn = pagesOnSheet(wanted, arrangement).every((each) => layouts.has(each));
  const [lastShown, setLastShown] = useState(page);
  if (isDrawn && lastShown !== page) setLastShown(page);
  const sheet = isDrawn ? wanted : sheetOf(lastShown, arrangement);

  const [slots, setSlots] = useState(() => withSheets(EMPTY, [wanted]));
  if (!slots.includes(wanted)) setSlots(withSheets(slots, [wanted, sheet]));

  const count = PAGE_COUNT / arrangement.pagesPerSheet;
  useEffect(() => {
    if (!isDrawn) return;
    const near = [wanted, wanted + 1, wanted - 1, ahead].filter((each) => each >= 0 && each < count);
    return afterPaint(() => setSlots((now) => withSheets(now, near)), restMs);
  }, [isDrawn, wanted, ahead, count, restMs]);
  return { sheet, slots, layouts, report };
}
