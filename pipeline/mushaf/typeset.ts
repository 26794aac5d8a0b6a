import { toArabicDigits } from '@/domain/digits';
import { LINES_PER_PAGE, PAGES_PER_CHUNK } from '@/domain/mushaf/mushaf-data';
import { PAGE_COUNT } from '@/domain/quran/page-number';
import { SURAHS } from '@/domain/quran/surah';
import { quranSource, type SourceAyah } from '../quran/source';
import { centre, justify, type LineWord, type SetLine } from './justify';
import { quranShaper } from './shaper';

export type TypesetLine = SetLine | Readonly<{ surah: number }> | 'basmala';
export type TypesetPage = Readonly<{ ayahs: readonly SourceAyah[]; lines: readonly TypesetLine[] }>;

/** Lines that the print centres, as page/line, besides those of the first two pages. */
const CENTRED = new Set(
  '255/2 528/9 534/6 545/6 586/1 593/2 594/5 600/10 602/5 602/11 602/15 603/10 603/15 604/4 604/9 604/14 604/15'.split(
    ' ',
  ),
);

/** An ayah's words at their natural width, and its number, which the font draws inside a marker. */
export function naturalWords({ words, ayah }: SourceAyah): LineWord[] {
  return [...words, toArabicDigits(ayah)].map((text, index) => ({
    shaped: quranShaper.shape(text),
    isMarker: index === words.length,
  }));
}

const slotOf = (page: number, line: number): number => (page - 1) * LINES_PER_PAGE + line - 1;

function typesetBook(): TypesetPage[] {
  const slots: (LineWord[] | Exclude<TypesetLine, SetLine>)[] = [];
  for (const ayah of quranSource()) {
    if (ayah.ayah === 1) {
      // The heading fills the lines above the surah's first, which may reach back to the page before.
      let slot = slotOf(ayah.page, ayah.lines[0]!);
      if (SURAHS[ayah.surah - 1]!.opensWithBasmala) slots[--slot] = 'basmala';
      if (slots[--slot]) throw new Error(`No line is free for the heading of surah ${ayah.surah}.`);
      slots[slot] = { surah: ayah.surah };
    }
    naturalWords(ayah).forEach((word, index) => {
      ((slots[slotOf(ayah.page, ayah.lines[index]!)] ??= []) as LineWord[]).push(word);
    });
  }
  return Array.from({ length: PAGE_COUNT }, (_, index) => {
    const page = index + 1;
    const lines = Array.from({ length: page <= 2 ? 8 : LINES_PER_PAGE }, (__, at): TypesetLine => {
      const line = slots[slotOf(page, at + 1)];
      if (!line) throw new Error(`Line ${at + 1} of page ${page} is empty.`);
      if (!Array.isArray(line)) return line;
      return page <= 2 || CENTRED.has(`${page}/${at + 1}`) ? centre(line) : justify(line);
    });
    return { ayahs: quranSource().filter((ayah) => ayah.page === page), lines };
  });
}

let book: readonly TypesetPage[] | undefined;

export const typesetPages = (): readonly TypesetPage[] => (book ??= typesetBook());

/** Pages in the groups in which they are stored and loaded. */
export function inChunks<Page>(pages: readonly Page[]): Page[][] {
  return Array.from({ length: Math.ceil(pages.length / PAGES_PER_CHUNK) }, (_, chunk) =>
    pages.slice(chunk * PAGES_PER_CHUNK, (chunk + 1) * PAGES_PER_CHUNK),
  );
}
