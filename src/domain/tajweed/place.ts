import { carries, isOneOf, isVowelled, SMALL_LETTERS, SUKUN, UPRIGHT_ZERO, ZERO, type Letter } from './letters';
import type { Rule } from './rules';

/** A letter among its neighbours. An ayah is read through, with a stop only at its end. */
export type Place = Readonly<{
  letter: Letter;
  previous: Letter | undefined;
  /** The letters before it in its word. */
  before: readonly Letter[];
  /** The rest of the ayah as it is written. */
  following: readonly Letter[];
  /** The next letter that is neither marked as silent nor the mere seat of a tanween. */
  next: Letter | undefined;
  isStop: boolean;
  isBeforeStop: boolean;
}>;

/** A rule, and the letters that it concerns. The first is the one that the rule is about. */
export type Finding = Readonly<{ rule: Rule; letters: readonly Letter[] }>;

const isSpoken = (letter: Letter): boolean => !carries(letter, ZERO);

/** The letter on which the voice stops. A long vowel ends the ayah itself, but a pronoun's small one is dropped. */
function stopOf(letters: readonly Letter[]): Letter | undefined {
  const spoken = letters.filter(isSpoken);
  const [before, last] = spoken.slice(-2);
  const isPronounVowel = isOneOf(before, 'ه') && isOneOf(last, SMALL_LETTERS.slice(1));
  return isPronounVowel ? before : spoken.at(-1);
}

export function placesOf(letters: readonly Letter[]): Place[] {
  const stop = stopOf(letters);
  return letters.map((letter, index) => {
    const following = letters.slice(index + 1);
    const isSeat = (other: Letter): boolean =>
      other.word === letter.word && isOneOf(other, 'اى') && isVowelled(letter) && !carries(other, SUKUN + UPRIGHT_ZERO);
    const next = following.find((other) => isSpoken(other) && !isSeat(other));
    const isBeforeStop = following.find(isSpoken) === stop && stop?.word === letter.word;
    const before = letters.slice(0, index).filter(({ word }) => word === letter.word);
    return { letter, previous: letters[index - 1], before, following, next, isStop: letter === stop, isBeforeStop };
  });
}
