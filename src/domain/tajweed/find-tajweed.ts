import { merged, qalqalah, unspoken } from './consonants';
import { lettersOf } from './letters';
import { madd } from './madd';
import { ghunnah, meemSakinah, noonSakinah } from './nasals';
import { placesOf, type Finding } from './place';

const CHECKS = [unspoken, merged, qalqalah, ghunnah, meemSakinah, noonSakinah, madd];

/** The rules that apply in an ayah, in reading order, by the way of Hafs. Of two on one mark, the later shows. */
export function findTajweed(words: readonly string[]): Finding[] {
  return placesOf(lettersOf(words)).flatMap((place) => CHECKS.flatMap((check) => check(place) ?? []));
}
