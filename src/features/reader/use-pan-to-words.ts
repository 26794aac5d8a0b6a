import { useAtomValue } from 'jotai';
import { useLayoutEffect, useRef } from 'react';
import type { Layout } from '@/domain/mushaf/layout';
import { pageLeft, panToShow, type Arrangement } from '@/domain/mushaf/viewport';
import type { AyahId } from '@/domain/quran/ayah';
import type { PageNumber } from '@/domain/quran/page-number';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { recitingAyahAtom } from '@/services/player/state';
import type { PageMotion } from './page-motion';
import type { Revealed } from './use-hide-and-reveal';

/** What is kept in view: the reader's place, and what was last revealed. `attempt` counts the hidings. */
export type Focus = Readonly<{ ayah: AyahId; sought?: AyahId; revealed?: Revealed; attempt: number }>;

type Target = Revealed & Readonly<{ isPageTop?: boolean }>;

type Sheet = Readonly<{
  pages: readonly PageNumber[];
  layouts: ReadonlyMap<PageNumber, Layout>;
  arrangement: Arrangement;
  motion: PageMotion;
  glides: boolean;
}>;

/** Pans once for each target, so that a drag away from it holds. */
function usePanTo(target: Target | undefined, attempt: number, sheet: Sheet): void {
  const shown = useRef('');
  useLayoutEffect(() => {
    if (!target) return;
    const { pages, layouts, arrangement, motion, glides } = sheet;
    const [{ ayah, word, isPageTop }, page] = [target, pageOf(target.ayah)];
    const [layout, key] = [layouts.get(page), [ayah, word, isPageTop, attempt, arrangement.room.width].join()];
    if (key === shown.current || !pages.includes(page) || layout?.width !== arrangement.page.width) return;
    shown.current = key;
    const boxes = isPageTop
      ? [{ x: layout.width, y: 0, width: 0, height: 0 }]
      : layout.words.filter((placed) => placed.ayah === ayah && (!word || placed.word === word));
    const left = pageLeft(pages.indexOf(page), arrangement);
    const onSheet = boxes.map((box) => ({ ...box, x: box.x + left }));
    const by = panToShow(motion.viewport, onSheet, arrangement);
    if (by.x !== 0 || by.y !== 0) motion.panBy(by, arrangement, glides);
  });
}

/** For a page that overflows its room, as when it is zoomed or the phone is on its side. */
export function usePanToWords({ ayah, sought, revealed, attempt }: Focus, sheet: Sheet): void {
  const reciting = useAtomValue(recitingAyahAtom);
  // A page that is only turned to begins with the title above its first ayah.
  const isPageTop = ayah === pageRange(pageOf(ayah)).first && ayah !== sought && ayah !== reciting;
  usePanTo({ ayah, isPageTop }, attempt, sheet);
  usePanTo(revealed, attempt, sheet);
}
