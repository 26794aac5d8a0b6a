import { useIsFocused, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { showAddress } from '@/device/address-bar';
import type { AyahId } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { lessonPlaceAtom, readingPlaceAtom, saveReadingPlace } from '@/services/reading-place';
import { store } from '@/services/store';
import { relink, type ReaderLink } from './reader-link';

/** The router is slow to update, so it learns of a new place only once paging has rested. */
const ROUTER_DELAY_MS = 700;

export type ReaderPlace = Readonly<{
  ayah: AyahId;
  /** The ayah that was asked for by name, until the reader moves off its page. */
  sought?: AyahId;
  /** Reading on: by a turn, a scroll or the recitation. */
  moveTo: (ayah: AyahId) => void;
  /** Going to a place by choice, which is saved at once. */
  jumpTo: (ayah: AyahId, isSought?: boolean) => void;
}>;

/** Where the reader stands. Each move is stored before it is shown, so no kill can come between the two. */
export function useReaderPlace(link: ReaderLink): ReaderPlace {
  const [place, setPlace] = useState({ ayah: link.ayah, sought: link.sought });
  const now = useRef({ link, ayah: link.ayah, isLookingUp: link.isLookUp, linked: undefined as AyahId | undefined });

  const show = useCallback((ayah: AyahId, sought?: AyahId) => {
    const { link: opened, isLookingUp } = now.current;
    now.current.ayah = ayah;
    if (opened.purpose.for === 'lesson') store.set(lessonPlaceAtom, ayah);
    if (!opened.purpose.for && !(isLookingUp && store.get(readingPlaceAtom))) saveReadingPlace(ayah);
    setPlace((before) => {
      const stillSought = before.sought && pageOf(before.sought) === pageOf(ayah) ? before.sought : undefined;
      return before.ayah === ayah && !sought ? before : { ayah, sought: sought ?? stillSought };
    });
  }, []);

  const moveTo = useCallback(
    (ayah: AyahId) => {
      if (pageOf(ayah) !== pageOf(now.current.ayah)) now.current.isLookingUp = false;
      show(ayah);
      showAddress(relink(now.current.link, ayah).address);
    },
    [show],
  );

  const jumpTo = useCallback(
    (ayah: AyahId, isSought = false) => {
      now.current.isLookingUp = false;
      show(ayah, isSought ? ayah : undefined);
      showAddress(relink(now.current.link, ayah).address);
    },
    [show],
  );

  // On opening, and when another link arrives.
  useEffect(() => {
    now.current.link = link;
    if (link.ayah === now.current.linked) return;
    Object.assign(now.current, { linked: link.ayah, isLookingUp: link.isLookUp });
    show(link.ayah, link.sought);
  }, [link, show]);

  const [navigation, isFocused] = [useNavigation<{ setParams: (params: object) => void }>(), useIsFocused()];
  // Another reader, opened above this one, may have moved the saved place meanwhile.
  useEffect(() => {
    if (isFocused) show(now.current.ayah);
  }, [isFocused, show]);

  useEffect(() => {
    if (place.ayah === now.current.linked) return;
    const tell = (): void => {
      now.current.linked = place.ayah;
      navigation.setParams(relink(now.current.link, place.ayah).params);
    };
    const timer = setTimeout(tell, isFocused ? ROUTER_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [place.ayah, navigation, isFocused]);

  return { ...place, moveTo, jumpTo };
}
