import { arabicText, type CollectionItem } from '@/domain/collections/item';
import { ayahKey, ayahRef } from '@/domain/quran/ayah';
import { surah } from '@/domain/quran/surah';
import { wordsIn, type WordRange } from '../collections/passages';
import { quranShaper } from '../mushaf/shaper';
import { arch, divider, medallion, MEDALLION_CENTRE, MIDDLE, tablet } from './frames';
import { arabicLine, evenLines, latinLine, naskhShaper, widthOf } from './lettering';
import type { Palette } from './palettes';

const TEXT_WIDTH = 900;
const ENGLISH = { size: 54, pitch: 74 };

type Verse = Readonly<{ words: WordRange; english: readonly string[]; size: number; frame: 'arch' | 'tablet' }>;

/** Words of an ayah above their meaning and their place. */
export function verse({ words, english, size, frame }: Verse, palette: Palette): string {
  const { ayah, text } = wordsIn(words)[0]!;
  // A sign of pause after the last word would point to words that are not shown.
  const lines = evenLines(text.replace(/[\u06d6-\u06db]$/, ''), (line) => widthOf(quranShaper, line, size), TEXT_WIDTH);
  const pitch = size * 1.85;
  const height = lines.length * pitch + 150 + english.length * ENGLISH.pitch + 50;
  const top = (frame === 'arch' ? 1810 : 1680) - height / 2;
  const rule = top + lines.length * pitch + 40;
  const source = `${surah(ayahRef(ayah).surah).nameTranslit} ${ayahKey(ayah)}`;
  return [
    frame === 'arch' ? arch(palette) : tablet(top - 120, top + height + 130, palette),
    ...lines.map((line, index) =>
      arabicLine(quranShaper, line, { x: MIDDLE, y: top + (index + 0.64) * pitch, size, fill: palette.ink }),
    ),
    divider(rule, palette),
    ...english.map((line, index) =>
      latinLine(line, { x: MIDDLE, y: rule + 116 + index * ENGLISH.pitch, size: ENGLISH.size, fill: palette.ink }),
    ),
    latinLine(source, { x: MIDDLE, y: top + height, size: 42, fill: palette.gold }),
  ].join('');
}

export function divineName(name: CollectionItem, palette: Palette): string {
  const { x, y } = MEDALLION_CENTRE;
  return [
    medallion(palette),
    arabicLine(naskhShaper, arabicText(name), { x, y: y + 10, size: 250, fill: palette.ink }),
    latinLine(name.translit, { x, y: y + 215, size: 62, fill: palette.gold }),
    latinLine(name.translation, { x, y: y + 282, size: 46, fill: palette.ink }),
  ].join('');
}
