import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { haptics } from '@/device/haptics';
import { wordAt, type PlacedWord, type Point } from '@/domain/mushaf/layout';
import { pageLeft, pagesOnSheet, toSheetPoint, turnOfSwipe, type Arrangement } from '@/domain/mushaf/viewport';
import { PAGE_COUNT, toPageNumber, type PageNumber } from '@/domain/quran/page-number';
import { useShortcuts } from '@/parts/use-shortcuts';
import { loadPage } from '@/services/mushaf';
import { Directed } from '@/ui/directed';
import { useReducedMotion } from '@/ui/use-reduced-motion';
import { afterPaint, useAfterPaint } from './after-paint';
import { PageGestures } from './page-gestures';
import { GLIDE_MS, PageMotion } from './page-motion';
import type { ReadingAids } from './reading-aids';
import { InViewContext, SheetRow } from './sheet-row';
import { useDrawnSheets } from './use-drawn-sheets';
import { usePanToWords, type Focus } from './use-pan-to-words';

export type PagerControls = Readonly<{ zoomBy: (factor: number) => void }>;

type Props = Readonly<{
  page: PageNumber;
  focus: Focus;
  /** A page that the reader is likely to jump to, which is drawn ahead. */
  expected?: PageNumber;
  arrangement: Arrangement;
  aids: ReadingAids;
  onTurn: (step: number) => void;
  onTap: () => void;
  /** Called once there is a page to be seen. */
  onShown: () => void;
  ref: Ref<PagerControls>;
}>;

const DOUBLE_TAP_ZOOM = 2;
const PAGES_READ_AHEAD = 4;
const REST_MS = 30;
const OVERDUE_MS = 150;

function readAround(page: PageNumber): void {
  for (const near of [page - PAGES_READ_AHEAD, page + PAGES_READ_AHEAD].map(toPageNumber)) {
    // A page that fails to load says so when it is shown.
    if (near) loadPage(near).catch(() => {});
  }
}

export function Pager(props: Props): ReactNode {
  const { page, focus: kept, expected, arrangement, aids, onTurn, onTap, onShown, ref } = props;
  const { room, pagesPerSheet } = arrangement;
  const glides = !useReducedMotion();
  const [motion] = useState(() => new PageMotion());
  /** The zoom that the sheet in view is drawn for. It follows a pinch once that ends. */
  const [drawnZoom, setDrawnZoom] = useState(1);
  const count = PAGE_COUNT / pagesPerSheet;
  // A swipe ends in a glide. Any other change of sheet is shown at once.
  const [wasSwiped, setSwiped] = useState(false);
  const { sheet, slots, layouts, report } = useDrawnSheets(page, expected, arrangement, wasSwiped ? GLIDE_MS : REST_MS);
  useEffect(() => (wasSwiped ? afterPaint(() => setSwiped(false), GLIDE_MS) : undefined), [wasSwiped, sheet]);
  // A page that stays up for long is dimmed, so that nobody takes it for the one that the header names.
  const isBehind = !pagesOnSheet(sheet, arrangement).includes(page);
  const isOverdue = useAfterPaint(isBehind, OVERDUE_MS) && isBehind;
  const hasDrawn = layouts.size > 0;
  useEffect(() => (hasDrawn ? afterPaint(onShown) : undefined), [hasDrawn, onShown]);
  const dragAxis = useRef<'turn' | 'pan'>(undefined);

  const slideTo = useEffectEvent((offset: number) => motion.slideTo(offset, wasSwiped));
  useLayoutEffect(() => slideTo(sheet * room.width), [sheet, room.width]);
  // A new page is read from its top right corner. A change of room keeps the place on the page.
  const pannedSheet = useRef(sheet);
  useLayoutEffect(() => {
    motion.panBy(pannedSheet.current === sheet ? { x: 0, y: 0 } : { x: -Infinity, y: Infinity }, arrangement);
    pannedSheet.current = sheet;
  }, [motion, sheet, arrangement]);
  usePanToWords(kept, { pages: pagesOnSheet(sheet, arrangement), layouts, arrangement, motion, glides });
  useEffect(() => afterPaint(() => readAround(page), REST_MS), [page]);

  function zoomTo(zoom: number, focus: Point): void {
    motion.zoomTo(zoom, focus, arrangement, glides);
    setDrawnZoom(motion.viewport.zoom);
  }
  const zoomBy = (factor: number): void => zoomTo(motion.viewport.zoom * factor, { x: room.width, y: 0 });
  const scrollBy = (share: number): void => motion.panBy({ x: 0, y: room.height * share }, arrangement, glides);
  useImperativeHandle(ref, () => ({ zoomBy }));
  useShortcuts({
    '+': () => zoomBy(1.5),
    '=': () => zoomBy(1.5),
    '-': () => zoomBy(1 / 1.5),
    ArrowUp: () => scrollBy(0.3),
    ArrowDown: () => scrollBy(-0.3),
  });

  function wordUnder(point: Point): PlacedWord | undefined {
    const { x, y } = toSheetPoint(motion.viewport, point);
    const index = x < pageLeft(0, arrangement) ? pagesPerSheet - 1 : 0;
    const layout = layouts.get(pagesOnSheet(sheet, arrangement)[index]!);
    return layout && wordAt(layout, { x: x - pageLeft(index, arrangement), y });
  }
  function drag(total: Point, step: Point): void {
    dragAxis.current ??= motion.viewport.zoom === 1 && Math.abs(step.x) >= Math.abs(step.y) ? 'turn' : 'pan';
    if (dragAxis.current === 'pan') return motion.panBy(step, arrangement);
    motion.slideTo(Math.min(Math.max(sheet * room.width + total.x, -24), (count - 1) * room.width + 24));
  }
  function endDrag(total: Point, velocity: Point): void {
    const wasPanning = dragAxis.current === 'pan';
    dragAxis.current = undefined;
    if (wasPanning) return motion.panBy({ x: velocity.x * 0.15, y: velocity.y * 0.15 }, arrangement, glides);
    const step = turnOfSwipe(total.x, velocity.x, room.width);
    if (step === 0 || isBehind || sheet + step < 0 || sheet + step >= count)
      return motion.slideTo(sheet * room.width, glides);
    setSwiped(glides);
    onTurn(step);
  }
  function tap(point: Point): void {
    const word = aids.tapWord && wordUnder(point);
    if (!word || !aids.tapWord?.(word)) onTap();
  }
  function hold(point: Point): void {
    const word = wordUnder(point);
    if (!word) return;
    haptics.tick();
    aids.openMenu({ ayah: word.ayah, word: word.isMarker ? undefined : word.word });
  }

  const inView = useMemo(() => ({ sheet, zoom: drawnZoom }), [sheet, drawnZoom]);
  const row = useMemo(
    () => <SheetRow {...{ slots, arrangement, aids, report, motion }} />,
    [slots, arrangement, aids, report, motion],
  );
  return (
    <Directed direction="ltr" style={[styles.fill, isOverdue && styles.dimmed]}>
      <InViewContext value={inView}>
        <PageGestures
          onDrag={drag}
          onDragEnd={endDrag}
          onPinch={(factor, focus) => motion.zoomTo(motion.viewport.zoom * factor, focus, arrangement)}
          onPinchEnd={() => setDrawnZoom(motion.viewport.zoom)}
          onTap={tap}
          onDoubleTap={
            aids.isHidden ? undefined : (point) => zoomTo(motion.viewport.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, point)
          }
          onHold={hold}
          onWheel={(step) => motion.panBy(step, arrangement)}
        >
          {row}
        </PageGestures>
      </InViewContext>
    </Directed>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, dimmed: { opacity: 0.3 } });
