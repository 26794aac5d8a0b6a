import * as v from 'valibot';
import { ayahsIn, type AyahId } from '../quran/ayah';
import { ayahIdSchema } from '../quran/schemas';
import { opensWithBasmala, type Step } from './sequence';

export const MOST_DRILL_AYAHS = 300;
export const MOST_REPEATS = 20;
export const PAUSE_FACTORS = [0, 0.5, 1, 1.5] as const;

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

export type DrillStep = Step & Readonly<{ /** From 1. */ repeat: number }>;

/** One round of a drill. A basmala comes once in it, before its surah's first ayah is first heard. */
export function roundOf(drill: Drill): DrillStep[] {
  const ayahs = ayahsIn(drill);
  const steps: DrillStep[] = [];
  ayahs.forEach((newest, index) => {
    const run: AyahId[] = drill.buildsUp ? ayahs.slice(0, index + 1) : [newest];
    for (let repeat = 1; repeat <= drill.repeats; repeat++) {
      for (const ayah of run) {
        if (ayah === newest && repeat === 1 && opensWithBasmala(ayah)) steps.push({ ayah, part: 'basmala', repeat });
        steps.push({ ayah, part: 'ayah', repeat });
        if (drill.pauseFactor > 0) steps.push({ ayah, part: 'echo', repeat });
      }
    }
  });
  return steps;
}

export type DrillPlace = Readonly<{ drill: Drill; steps: readonly DrillStep[]; index: number; round: number }>;

export const startOf = (drill: Drill): DrillPlace => ({ drill, steps: roundOf(drill), index: 0, round: 1 });

/** Undefined when the drill is over. */
export function placeAfter(place: DrillPlace): DrillPlace | undefined {
  if (place.index + 1 < place.steps.length) return { ...place, index: place.index + 1 };
  return place.round === place.drill.rounds ? undefined : { ...place, index: 0, round: place.round + 1 };
}

/** Where the next or the previous ayah begins. */
export function placeOfNeighbour(place: DrillPlace, direction: 1 | -1): DrillPlace | undefined {
  const { steps } = place;
  const ayahAt = (index: number): AyahId | undefined => steps[index]?.ayah;
  let index = place.index;
  while (ayahAt(index) === ayahAt(place.index)) index += direction;
  if (index >= steps.length) return placeAfter({ ...place, index });
  while (index > 0 && ayahAt(index - 1) === ayahAt(index)) index--;
  return { ...place, index: Math.max(0, index) };
}
