import { useLayoutEffect, useRef } from 'react';
import type { Layout } from '@/domain/mushaf/layout';
import { pageLeft, panToShow, type Arrangement } from '@/domain/mushaf/viewport';
import type { AyahId } from '@/domain/quran/ayah';
import type { PageNumber } from '@/domain/quran/page-number';
import { pageOf, pageRange } from '@/domain/quran/pages';
import type { PageMotion } from './page-motion';

type Sheet = Readonly<{
  pages: readonly PageNumber[];
  layouts: ReadonlyMap<PageNumber, Layout>;
  arrangement: Arrangement;
  motion: PageMotion;
  glides: boolean;
}>;

/** Where a page overflows its room, brings an ayah or one word of it into view. It does so once, so a drag away holds. */
export function usePanToWords(wanted: Readonly<{ ayah: AyahId; word?: number }> | undefined, sheet: Sheet): void {
  const shown = useRef('');
  useLayoutEffect(() => {
    const { pages, layouts, arrangement, motion, glides } = sheet;
    if (!wanted) return;
    const [{ ayah, word }, page] = [wanted, pageOf(wanted.ayah)];
    const [layout, key] = [layouts.get(page), `${ayah} ${word} ${arrangement.room.width}`];
    if (key === shown.current || !pages.includes(page) || layout?.width !== arrangement.page.width) return;
    shown.current = key;
    const left = pageLeft(pages.indexOf(page), arrangement);
    const words = layout.words.filter((placed) => placed.ayah === ayah && (!word || placed.word === word));
    // A page's first ayah comes with the title above it.
    const top = { x: layout.width, y: 0, width: 0, height: 0 };
    const boxes = (!word && ayah === pageRange(page).first ? [top] : words).map((box) => ({ ...box, x: box.x + left }));
    const by = panToShow(motion.viewport, boxes, arrangement);
    if (by.x !== 0 || by.y !== 0) motion.panBy(by, arrangement, glides);
  });
}
