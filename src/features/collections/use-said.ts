import { useAtomValue } from 'jotai';
import { saidIn, type Said, type SittingId } from '@/domain/collections/sitting';
import { useMinute } from '@/parts/use-minute';
import { sittingsAtom } from '@/services/collections/sittings';

/** The counts of the sitting under way, which clear by themselves when its time is over. */
export function useSaid(id: SittingId): Said {
  const [sitting, now] = [useAtomValue(sittingsAtom)[id], useMinute()];
  // A tap may be later than the clock's last tick.
  return saidIn(id, sitting, Math.max(now, sitting?.updatedAt ?? 0));
}
