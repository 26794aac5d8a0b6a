import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, type RefObject } from 'react';
import { haptics } from '@/device/haptics';
import type { CollectionItem } from '@/domain/collections/item';
import { nextUnfinished, remaining, type SittingId } from '@/domain/collections/sitting';
import { saidNow, setSaid } from '@/services/collections/sittings';
import { showNotice } from '@/services/notices';
import type { ListRef } from '@/ui/list';
import { useReducedMotion } from '@/ui/use-reduced-motion';

/** The list moves on only once the finger has rested, or a tap too many would count for the next item. */
const REST_MS = 700;

type Counting = Readonly<{
  count: (item: CollectionItem, step: 1 | -1) => void;
  /** Shows the next unfinished item. */
  moveOn: () => void;
  startAgain: () => void;
}>;

export function useCounting(
  sitting: SittingId,
  items: readonly CollectionItem[],
  list: RefObject<ListRef | null>,
): Counting {
  const { t } = useLingui();
  const animated = !useReducedMotion();
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resting.current), []);

  function moveOn(from?: number): void {
    const index = nextUnfinished(items, saidNow(sitting), from);
    if (index >= 0) void list.current?.scrollToIndex({ index, animated });
    else showNotice({ message: t`All done. May Allah accept it.` });
  }

  function count(item: CollectionItem, step: 1 | -1): void {
    const before = saidNow(sitting);
    const left = remaining(item, before) - step;
    clearTimeout(resting.current);
    if (left <= 0) resting.current = setTimeout(() => moveOn(item.order - 1), REST_MS);
    if (left < 0 || left > item.repeat) return;
    setSaid(sitting, { ...before, [item.id]: item.repeat - left });
    if (left > 0) haptics.tick();
    else haptics.vibrate();
  }

  function startAgain(): void {
    const said = saidNow(sitting);
    setSaid(sitting, {});
    showNotice({ message: t`The counts were cleared`, action: { label: t`Undo`, run: () => setSaid(sitting, said) } });
  }

  return { count, moveOn, startAgain };
}
