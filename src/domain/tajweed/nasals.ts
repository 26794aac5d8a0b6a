import { carries, isOneOf, SHADDA, SMALL_MEEMS, STAGGERED_TANWEEN, type Letter } from './letters';
import type { Finding, Place } from './place';

const IKHFA_LETTERS = 'تثجدذزسشصضطظفقك';

/** A tanween without the letter that carries it, which the rule leaves as it is. */
function tanweenOf(letter: Letter): Letter {
  const offsets = letter.offsets.slice(1).filter((_, index) => !`${SHADDA}\u0655`.includes(letter.marks[index]!));
  return { ...letter, offsets };
}

/** The print leaves the sukun off a noon, and staggers a tanween, wherever it is not spoken clearly. */
export function noonSakinah({ letter, next }: Place): Finding | undefined {
  const isNoon = letter.base === 'ن' && [...letter.marks].every((mark) => SMALL_MEEMS.includes(mark));
  if (!next || !(isNoon || carries(letter, STAGGERED_TANWEEN + SMALL_MEEMS))) return undefined;
  const noon = isNoon ? letter : tanweenOf(letter);
  if (next.base === 'ب') return { rule: 'iqlab', letters: [noon] };
  if (isOneOf(next, 'ينمو')) return { rule: 'idghaam_ghunnah', letters: [noon, next] };
  if (isOneOf(next, 'لر')) return { rule: 'idghaam_no_ghunnah', letters: [noon] };
  return isOneOf(next, IKHFA_LETTERS) ? { rule: 'ikhfa', letters: [noon] } : undefined;
}

export function meemSakinah({ letter, next }: Place): Finding | undefined {
  if (letter.base !== 'م' || letter.marks !== '') return undefined;
  if (next?.base === 'م') return { rule: 'idghaam_shafawi', letters: [letter, next] };
  return next?.base === 'ب' ? { rule: 'ikhfa_shafawi', letters: [letter] } : undefined;
}

/** A shadda on a word's first letter comes from a merge, whose own rule has the ghunnah, unless a ba is merged. */
export function ghunnah({ letter, previous }: Place): Finding | undefined {
  const isOwn = previous?.word === letter.word || (previous?.base === 'ب' && previous.marks === '');
  return isOwn && isOneOf(letter, 'نم') && carries(letter, SHADDA) ? { rule: 'ghunnah', letters: [letter] } : undefined;
}
