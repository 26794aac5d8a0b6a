import { useMemo, useState } from 'react';
import { AYAH_COUNT, ayahsIn, FIRST_AYAH, type AyahId, type AyahRange } from '@/domain/quran/ayah';

const REACH = 150;

type Span = AyahRange & Readonly<{ openedAt: AyahId }>;

function widened(span: Span, ayah: AyahId): Span {
  const first = ayah - span.first < REACH / 2 ? (Math.max(FIRST_AYAH, ayah - REACH) as AyahId) : span.first;
  const last = span.last - ayah < REACH / 2 ? (Math.min(AYAH_COUNT, ayah + REACH) as AyahId) : span.last;
  return first === span.first && last === span.last ? span : { ...span, first, last };
}

const openAt = (ayah: AyahId): Span => widened({ first: ayah, last: ayah, openedAt: ayah }, ayah);

/** A list cannot be sent to a row while rows are added above it, nor put one of its last at the top. */
function afterJump(span: Span, ayah: AyahId): Span {
  const needed = widened(span, ayah);
  const isNearEnd = needed.last > span.last && span.last - ayah < REACH / 4;
  return needed.first < span.first || isNearEnd ? openAt(ayah) : needed;
}

export type ListedAyahs = Readonly<{
  ayahs: readonly AyahId[];
  /** Changes with a far jump, which takes a new list. */
  openedAt: AyahId;
  /** How often the place has moved other than by scrolling. */
  jumps: number;
  noteScrolledTo: (ayah: AyahId) => void;
}>;

/**
 * The ayahs around the reader's place, and more as it nears either end of them. A list places all its rows anew each
 * time it measures one, which for the whole Quran takes longer than a frame.
 */
export function useListedAyahs(ayah: AyahId): ListedAyahs {
  const [{ span, place, jumps }, update] = useState(() => ({ span: openAt(ayah), place: ayah, jumps: 0 }));
  if (place !== ayah) update({ span: afterJump(span, ayah), place: ayah, jumps: jumps + 1 });
  return {
    ayahs: useMemo(() => ayahsIn(span), [span]),
    openedAt: span.openedAt,
    jumps,
    noteScrolledTo: (top) => update((before) => ({ ...before, span: widened(before.span, top), place: top })),
  };
}
