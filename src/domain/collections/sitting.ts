import { integer, minValue, number, object, pipe, record, string, type InferOutput } from 'valibot';
import type { CollectionId, CollectionItem } from './item';

/** The collections that are said through in one sitting, with a count. */
const SITTING_IDS = ['morning', 'evening', 'after-prayer'] as const;
export type SittingId = (typeof SITTING_IDS)[number];

export const isSittingId = (id: CollectionId): id is SittingId => SITTING_IDS.some((sitting) => sitting === id);

export const sittingSchema = object({
  updatedAt: number(),
  /** How often each item has been said, by its id. */
  said: record(string(), pipe(number(), integer(), minValue(0))),
});
export type Sitting = InferOutput<typeof sittingSchema>;
export type Said = Readonly<Sitting['said']>;

/** Less than the shortest time between two prayers. */
const AFTER_PRAYER_LASTS_MS = 45 * 60_000;

/** The evening's azkar may be finished after midnight. */
const DAY_TURNS_AT_HOUR = { morning: 0, evening: 4 };

function dayOf(id: keyof typeof DAY_TURNS_AT_HOUR, instant: number): string {
  const date = new Date(instant);
  if (date.getHours() < DAY_TURNS_AT_HOUR[id]) date.setDate(date.getDate() - 1);
  return date.toDateString();
}

/** The counts of the sitting under way: none, if the stored ones are of an earlier day or prayer. */
export function saidIn(id: SittingId, sitting: Sitting | undefined, now: number): Said {
  if (!sitting) return {};
  const isCurrent =
    id === 'after-prayer'
      ? Math.abs(now - sitting.updatedAt) < AFTER_PRAYER_LASTS_MS
      : dayOf(id, now) === dayOf(id, sitting.updatedAt);
  return isCurrent ? sitting.said : {};
}

export const remaining = (item: CollectionItem, said: Said): number => Math.max(0, item.repeat - (said[item.id] ?? 0));

export const doneCount = (items: readonly CollectionItem[], said: Said): number =>
  items.filter((item) => remaining(item, said) === 0).length;

/** The index of the first unfinished item after `index`, or else of one that was skipped. -1 when all are done. */
export function nextUnfinished(items: readonly CollectionItem[], said: Said, index = -1): number {
  const later = items.findIndex((item, at) => at > index && remaining(item, said) > 0);
  return later >= 0 ? later : items.findIndex((item) => remaining(item, said) > 0);
}
