import {
  carries,
  DAMMA,
  FATHA,
  isOneOf,
  isVowelled,
  KASRA,
  MADDA,
  SHADDA,
  SMALL_ALIF,
  SMALL_LETTERS,
  SUKUN,
} from './letters';
import type { Finding, Place } from './place';
import type { Rule } from './rules';

const MADD_LETTERS = `اويى${SMALL_LETTERS}`;

/** The calling يا and the pointing ها are words of their own, though the print joins them to the next. */
function endsParticle({ letter, previous, before }: Place): boolean {
  return (
    letter.base === SMALL_ALIF &&
    isOneOf(previous, 'يه') &&
    before.slice(0, -1).every((prefix) => isOneOf(prefix, 'وفء'))
  );
}

/** The print puts a madda on every madd of more than two counts. What follows it says which kind it is. */
function markedMadd(place: Place): Rule | undefined {
  const { letter, next } = place;
  // The opening letters of a surah, which are read by their names.
  if (!isOneOf(letter, `ء${MADD_LETTERS}`)) return 'madd_6';
  // On a hamza it stands for an ordinary alif, and at a stop there is no hamza to lengthen it for.
  if (!next || (letter.base === 'ء' && !carries(next, SHADDA))) return undefined;
  if (next.word !== letter.word) return 'madd_munfasil';
  if (next.base !== 'ء') return 'madd_6';
  return endsParticle(place) ? 'madd_munfasil' : 'madd_muttasil';
}

/** A long vowel, or the soft waw or ya after a fatha. */
function isLengthened({ letter, previous }: Place): boolean {
  if (isVowelled(letter)) return false;
  if (isOneOf(letter, SMALL_LETTERS)) return true;
  if (isOneOf(letter, 'وي') && carries(letter, SUKUN)) return carries(previous, FATHA);
  const vowel = { ا: FATHA, و: DAMMA, ي: KASRA }[letter.base];
  return !!vowel && letter.marks === '' && carries(previous, vowel);
}

function maddRule(place: Place): Rule | undefined {
  const { letter, previous, next, following, isStop, isBeforeStop } = place;
  const marked = carries(letter, MADDA) ? markedMadd(place) : undefined;
  if (marked || !isLengthened(place)) return marked;
  if (isBeforeStop && !isOneOf(following[0], MADD_LETTERS)) return 'madd_246';
  // A final ى is a full letter, with or without a small alif on it.
  const isFullLetter = !isOneOf(letter, SMALL_LETTERS) || (previous?.base === 'ى' && next?.word !== letter.word);
  const isDropped = !next && !isStop;
  return isFullLetter || isDropped ? undefined : 'madd_2';
}

export function madd(place: Place): Finding | undefined {
  const rule = maddRule(place);
  return rule && { rule, letters: [place.letter] };
}
