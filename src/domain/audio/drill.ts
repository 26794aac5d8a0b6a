import * as v from 'valibot';
import type { AyahId } from '../quran/ayah';
import { ayahIdSchema } from '../quran/schemas';
import { arrivingAt, type Step } from './sequence';

export const MOST_DRILL_AYAHS = 300;
export const MOST_REPEATS = 20;
const PAUSE_FACTORS = [0, 0.5, 1, 1.5] as const;

const repeats = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MOST_REPEATS));

export const drillSchema = v.pipe(
  v.object({
    first: ayahIdSchema,
    last: ayahIdSchema,
    /** How often each ayah is played or, when building up, each run of ayahs. */
    repeats,
    /** How often the whole is played. Null is without end. */
    rounds: v.nullable(repeats),
    /** The pause to recite back, as a multiple of the ayah's length. */
    pauseFactor: v.picklist(PAUSE_FACTORS),
    buildsUp: v.boolean(),
  }),
  v.check(({ first, last }) => first <= last && last - first < MOST_DRILL_AYAHS),
);

export type Drill = v.InferOutput<typeof drillSchema>;

export type DrillPlace = Readonly<{
  drill: Drill;
  step: Step;
  /** The ayah being learnt. When building up, each repeat runs from the range's first ayah to this one. */
  newest: AyahId;
  /** These two count from 1. */
  repeat: number;
  round: number;
}>;

export type DrillProgress = Pick<DrillPlace, 'newest' | 'repeat' | 'round'>;

/** The place to go on from after a restart. Undefined if the progress cannot be this drill's, as after an import. */
export function resumedPlace(drill: Drill, ayah: AyahId, progress: DrillProgress): DrillPlace | undefined {
  const { newest, repeat, round } = progress;
  const counts = (count: number, most: number): boolean => Number.isInteger(count) && count >= 1 && count <= most;
  const isInRange = drill.first <= ayah && ayah <= newest && newest <= drill.last;
  const fits = isInRange && counts(repeat, drill.repeats) && counts(round, drill.rounds ?? Infinity);
  return fits ? { drill, newest, repeat, round, step: { ayah, part: 'ayah' } } : undefined;
}

/** The start of the work on an ayah. A basmala is heard on coming to its surah, and not on going back to repeat. */
function learning(drill: Drill, newest: AyahId, round: number): DrillPlace {
  const ayah = drill.buildsUp ? drill.first : newest;
  const isRepeated = ayah < newest || (round > 1 && drill.first === drill.last);
  return { drill, newest, round, repeat: 1, step: isRepeated ? { ayah, part: 'ayah' } : arrivingAt(ayah) };
}

export const startOf = (drill: Drill): DrillPlace => learning(drill, drill.first, 1);

/** Where the work on the next or the previous ayah starts. Undefined before the drill and after it. */
export function placeOfNeighbour({ drill, newest, round }: DrillPlace, direction: 1 | -1): DrillPlace | undefined {
  const ayah = (newest + direction) as AyahId;
  if (ayah > drill.last) return round === drill.rounds ? undefined : learning(drill, drill.first, round + 1);
  if (ayah < drill.first) return round === 1 ? undefined : learning(drill, drill.last, round - 1);
  return learning(drill, ayah, round);
}

/** Undefined when the drill is over. */
export function placeAfter(place: DrillPlace): DrillPlace | undefined {
  const { drill, step, newest, repeat } = place;
  if (step.part === 'basmala') return { ...place, step: { ...step, part: 'ayah' } };
  if (step.part === 'ayah' && drill.pauseFactor > 0) return { ...place, step: { ...step, part: 'echo' } };
  if (step.ayah < newest) return { ...place, step: arrivingAt((step.ayah + 1) as AyahId) };
  if (repeat === drill.repeats) return placeOfNeighbour(place, 1);
  return { ...place, repeat: repeat + 1, step: { ayah: drill.buildsUp ? drill.first : newest, part: 'ayah' } };
}
