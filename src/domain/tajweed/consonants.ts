import { carries, isOneOf, MADDA, SHADDA, SMALL_ALIF, SUKUN, ZERO } from './letters';
import type { Finding, Place } from './place';

/** Pairs that share a point of articulation, and pairs whose points are close. */
const MUTAJANISAYN = ['تد', 'تط', 'دت', 'طت', 'ذظ', 'ثذ', 'بم'];
const MUTAQARIBAYN = ['لر', 'قك'];

export function qalqalah({ letter, isStop }: Place): Finding | undefined {
  // An opening letter, which carries a madda, is read by its name.
  const echoes = isOneOf(letter, 'قطبجد') && (isStop || carries(letter, SUKUN)) && !carries(letter, MADDA);
  return echoes ? { rule: 'qalqalah', letters: [letter] } : undefined;
}

/** The lam of the name Allah is left uncoloured, as tajweed mushafs leave it. */
function opensDivineName({ letter, following }: Place): boolean {
  const rest = following.flatMap(({ word, base }) => (word === letter.word ? base : [])).join('');
  return rest === 'له';
}

/** The print leaves a consonant bare when it merges into the next. */
export function merged(place: Place): Finding | undefined {
  const { letter, next } = place;
  if (letter.marks !== '' || !next) return undefined;
  const letters = [letter];
  if (letter.base === 'ل' && next.word === letter.word) {
    return carries(next, SHADDA) && !opensDivineName(place) ? { rule: 'lam_shamsiyyah', letters } : undefined;
  }
  if (MUTAJANISAYN.includes(letter.base + next.base)) return { rule: 'idghaam_mutajanisayn', letters };
  return MUTAQARIBAYN.includes(letter.base + next.base) ? { rule: 'idghaam_mutaqaribayn', letters } : undefined;
}

export function unspoken({ letter, previous, following }: Place): Finding | undefined {
  // It is spoken where the reading starts with it.
  if (letter.base === 'ٱ') return previous && { rule: 'hamzat_wasl', letters: [letter] };
  const seatsSmallAlif = letter.base === 'و' && letter.marks === '' && following[0]?.base === SMALL_ALIF;
  return carries(letter, ZERO) || seatsSmallAlif ? { rule: 'silent', letters: [letter] } : undefined;
}
