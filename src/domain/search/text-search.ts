import type { AyahId } from '../quran/ayah';
import { ayahsOf, isEmpty, type Hits } from './hits';

export const MAX_QUERY_LENGTH = 500;

/** As typed; in a spelling close to it; or with all its words, but not side by side. */
export type Fit = 'exact' | 'close' | 'scattered';
const FITS: readonly Fit[] = ['exact', 'close', 'scattered'];

export type Found = Readonly<{ fit: Fit; ayahs: readonly AyahId[]; wordsIn: Hits['wordsIn'] }>;
export type TextSearch = (query: string) => Found | undefined;

/** Tries ever looser ways, and stops at the first that finds anything, so no guess dilutes an exact answer. */
export function firstFound(attempts: readonly (readonly [Fit, () => Hits])[]): Found | undefined {
  for (const [fit, attempt] of attempts) {
    const hits = attempt();
    if (!isEmpty(hits)) return { fit, ayahs: ayahsOf(hits), wordsIn: hits.wordsIn };
  }
  return undefined;
}

export const byFit = (one: Found, other: Found): number => FITS.indexOf(one.fit) - FITS.indexOf(other.fit);
