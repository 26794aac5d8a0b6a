import {
  FIRST_PLACEMENT_CODE,
  type Form,
  type GlyphTable,
  type PageData,
  type Placement,
} from '@/domain/mushaf/mushaf-data';
import { toAyahId } from '@/domain/quran/ayah';
import { JUZ_NAMES } from '@/domain/quran/juz-names';
import { quranSource } from '../quran/source';
import type { Step } from '../step';
import { quranShaper, type Shaped } from './shaper';
import { SURAH_TITLES } from './surah-titles';
import { inChunks, naturalWords, typesetPages, type TypesetPage } from './typeset';

const placements: Placement[] = [];
const codes = new Map<string, string>();

function toForm({ glyphs }: Shaped): Form {
  return glyphs
    .map(({ glyph, advance, xOffset, yOffset }) => {
      const placement = [glyph, advance, xOffset, yOffset] as const;
      const key = placement.join();
      if (!codes.has(key)) codes.set(key, String.fromCharCode(FIRST_PLACEMENT_CODE + placements.push(placement) - 1));
      return codes.get(key);
    })
    .join('');
}

function toPageData({ ayahs, lines }: TypesetPage): PageData {
  const natural = ayahs.flatMap(naturalWords);
  let next = 0;
  return {
    ayahs: ayahs.map((ayah) => ({ text: ayah.text, forms: naturalWords(ayah).map(({ shaped }) => toForm(shaped)) })),
    lines: lines.map((line) => {
      if (line === 'basmala' || 'surah' in line) return line;
      const stretched = line.words.map((word) => (word === natural[next++]!.shaped ? '' : toForm(word)));
      return { gaps: line.gaps.map(Math.round), stretched, scaleX: line.scaleX };
    }),
  };
}

function glyphTable(): GlyphTable {
  const ayahs = quranSource();
  const formOf = (text: string): Form => toForm(quranShaper.shape(text));
  const signs = [
    quranShaper.shape('۞'),
    quranShaper.shape('۩'),
    ...ayahs.map((ayah) => naturalWords(ayah).at(-1)!.shaped),
  ];
  return {
    basmala: formOf(ayahs[0]!.text),
    surahTitles: SURAH_TITLES.map(formOf),
    juzNames: JUZ_NAMES.map(({ surah, ayah, words }) =>
      formOf(ayahs[toAyahId(surah, ayah)! - 1]!.words.slice(0, words).join(' ').replace('۞ ', '')),
    ),
    ornaments: [...new Set(signs.flatMap(({ glyphs }) => glyphs.map(({ glyph }) => glyph)))],
    placements,
  };
}

export const step: Step = {
  build: (output) => {
    inChunks(typesetPages()).forEach((pages, chunk) => {
      output.asset(`pages${chunk}.dat`, JSON.stringify(pages.map(toPageData)));
    });
    output.asset('glyphs.dat', JSON.stringify(glyphTable()));
    // Its licence forbids changes, so it ships byte for byte.
    output.asset('hafs.ttf', quranShaper.file);
  },
};
