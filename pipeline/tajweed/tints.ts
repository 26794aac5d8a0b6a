import { lettersOf } from '@/domain/tajweed/letters';
import type { Tint } from '@/domain/tajweed/tajweed-data';
import { TATWEEL } from '../mushaf/kashida';
import type { Shaped } from '../mushaf/shaper';
import { LETTER_STRIPS } from './ligatures';

/** The index of the glyph that draws a character. One without a glyph of its own is part of an earlier one. */
function glyphOf({ glyphs }: Shaped, offset: number, isLetter: boolean): number {
  const candidates = glyphs.filter(
    ({ cluster, isMark }) => cluster === offset || (cluster < offset && !(isLetter && isMark)),
  );
  return glyphs.indexOf(candidates.reduce((best, glyph) => (glyph.cluster > best.cluster ? glyph : best)));
}

/** The offset in a stretched word of each character of the word as it is written. */
function offsetsIn(stretched: string, text: string): number[] {
  let at = 0;
  return [...text].map((character) => {
    while (stretched[at] !== character) at++;
    return at++;
  });
}

/** Turns the rules on a word's characters, by offset, into colours on the glyphs of one of its forms. */
export function tintsOf(text: string, ruleAt: ReadonlyMap<number, number>, shaped: Shaped): Tint[] {
  const offsets = offsetsIn(shaped.text, text);
  const letters = lettersOf([text]).map((letter) => ({
    ...letter,
    glyph: glyphOf(shaped, offsets[letter.offsets[0]!]!, true),
  }));
  const tints = new Map<string, Tint>();

  for (const letter of letters) {
    letter.offsets.forEach((offset, position) => {
      const rule = ruleAt.get(offset);
      if (rule === undefined) return;
      const index = position === 0 ? letter.glyph : glyphOf(shaped, offsets[offset]!, false);
      const { glyph } = shaped.glyphs[index]!;
      if (letters.every((other) => other === letter || other.glyph !== index))
        return void tints.set(`${index}`, [index, rule]);
      const strip = LETTER_STRIPS[glyph]?.[letter.base];
      if (!strip) throw new Error(`Glyph ${glyph} of ${text} needs a strip for ${letter.base}.`);
      tints.set(`${index} ${letter.base}`, [index, rule, ...strip]);
    });
    // A stroke that stretches the letter, where the font draws it apart.
    const [rule, end] = [ruleAt.get(letter.offsets[0]!), letter.offsets.at(-1)!];
    shaped.glyphs.forEach(({ cluster }, index) => {
      const isStroke = shaped.text[cluster] === TATWEEL && cluster > offsets[end]! && cluster < offsets[end + 1]!;
      if (rule !== undefined && isStroke && letters.every(({ glyph }) => glyph !== index))
        tints.set(`${index}`, [index, rule]);
    });
  }
  return [...tints.values()];
}
