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

export type ListedAyahs = Readonly<{
  ayahs: readonly AyahId[];
  /** Changes with a far jump, which takes a new list. */
  openedAt: AyahId;
  noteScrolledTo: (ayah: AyahId) => void;
}>;

/**
 * The ayahs around the reader's place, and more as it nears either end of them. A list places all its rows anew each
 * time it measures one, which for the whole Quran takes longer than a frame.
 */
export function useListedAyahs(ayah: AyahId): ListedAyahs {
  const [span, setSpan] = useState(() => openAt(ayah));
  const needed = widened(span, ayah);
  if (needed !== span) setSpan(needed.first < span.first || ayah > span.last ? openAt(ayah) : needed);
  return {
    ayahs: useMemo(() => ayahsIn(span), [span]),
    openedAt: span.openedAt,
    noteScrolledTo: (top) => setSpan((before) => (before.openedAt === span.openedAt ? widened(before, top) : before)),
  };
}
