import { useAtom } from 'jotai';
import { useMemo } from 'react';
import type { Size } from '@/domain/mushaf/layout';
import { arrange, pagesOnSheet, sheetOf, type Arrangement } from '@/domain/mushaf/viewport';
import type { AyahId, AyahRange } from '@/domain/quran/ayah';
import { toPageNumber, type PageNumber } from '@/domain/quran/page-number';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { isPlayingAtom, listeningPlaceAtom } from '@/services/player/state';
import { arabicViewAtom, readerViewAtom, type ReaderView } from '@/services/reader-view';
import { store } from '@/services/store';
import type { ReaderLink } from './reader-link';
import { useFollowRecitation } from './use-follow-recitation';
import { useReaderPlace, type ReaderPlace } from './use-reader-place';

export type Reader = ReaderPlace &
  Readonly<{
    page: PageNumber;
    view: ReaderView;
    arrangement: Arrangement;
    /** The ayahs of the page or spread that the reader stands on. */
    onSheet: AyahRange;
    setView: (view: ReaderView) => void;
    toggleTranslation: () => void;
    turn: (step: number) => void;
    playFrom: (ayah: AyahId) => void;
    togglePlay: () => void;
  }>;

const player = () => import('@/services/player/controls');

/** In a list, this many ayahs either side of the top one count as in view. */
const LIST_REACH = 3;

export function useReader(link: ReaderLink, { width, height }: Size): Reader {
  const place = useReaderPlace(link);
  const [view, storeView] = useAtom(readerViewAtom);
  const arrangement = useMemo(() => arrange({ width, height }), [width, height]);
  const page = pageOf(place.ayah);
  const pages = view === 'page' ? pagesOnSheet(sheetOf(page, arrangement), arrangement) : [page];
  const onSheet = { first: pageRange(pages[0]!).first, last: pageRange(pages.at(-1)!).last };
  const nearTop = { first: (place.ayah - LIST_REACH) as AyahId, last: (place.ayah + LIST_REACH) as AyahId };
  useFollowRecitation(view === 'page' ? onSheet : nearTop, place.moveTo);

  function setView(next: ReaderView): void {
    storeView(next);
    if (next !== 'translation') store.set(arabicViewAtom, next);
  }
  function turn(step: number): void {
    const next = toPageNumber(pages[0]! + step * pages.length);
    if (next) place.moveTo(pageRange(next).first);
  }
  function playFrom(ayah: AyahId): void {
    place.moveTo(ayah);
    void player().then((controls) => controls.playFrom(ayah));
  }
  function togglePlay(): void {
    const paused = store.get(listeningPlaceAtom)?.ayah;
    if (store.get(isPlayingAtom)) void player().then(({ pause }) => pause());
    else if (paused && paused >= onSheet.first && paused <= onSheet.last) void player().then(({ resume }) => resume());
    else playFrom(place.ayah);
  }
  const toggleTranslation = (): void => setView(view === 'translation' ? store.get(arabicViewAtom) : 'translation');
  return { ...place, page, view, arrangement, onSheet, setView, toggleTranslation, turn, playFrom, togglePlay };
}
