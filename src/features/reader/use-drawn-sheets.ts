import { useCallback, useEffect, useMemo, useState } from 'react';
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

/** A sheet stays in its slot, or takes that of one which need not be kept. */
function withSheet(slots: Slots, sheet: number, kept: readonly number[]): Slots {
  if (slots.includes(sheet)) return slots;
  const free = slots.findIndex((held) => held === undefined || !kept.includes(held));
  return slots.map((held, slot) => (slot === free ? sheet : held));
}

/**
 * The sheets on a few canvases that are used over and over. Neighbours are drawn one at a time, from `restMs` after a
 * turn has been shown, so the turn itself draws nothing.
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
  const lacksPages = (sheet: number): boolean => pagesOnSheet(sheet, arrangement).some((each) => !layouts.has(each));
  const isDrawn = !lacksPages(wanted);
  const [lastShown, setLastShown] = useState(page);
  if (isDrawn && lastShown !== page) setLastShown(page);
  const sheet = isDrawn ? wanted : sheetOf(lastShown, arrangement);

  const [slots, setSlots] = useState(() => withSheet(EMPTY, wanted, []));
  if (!slots.includes(wanted)) setSlots(withSheet(slots, wanted, [sheet]));

  const count = PAGE_COUNT / arrangement.pagesPerSheet;
  const near = useMemo(
    () => [wanted, ahead, wanted + 1, wanted - 1].filter((each) => each >= 0 && each < count),
    [wanted, ahead, count],
  );
  const next = isDrawn ? near.find(lacksPages) : undefined;
  useEffect(() => {
    if (next !== undefined) return afterPaint(() => setSlots((now) => withSheet(now, next, near)), restMs);
  }, [next, near, restMs]);
  // Turning the device from single pages to spreads halves the count.
  const inBook = useMemo(
    () => slots.map((held) => (held !== undefined && held < count ? held : undefined)),
    [slots, count],
  );
  return { sheet, slots: inBook, layouts, report };
}
