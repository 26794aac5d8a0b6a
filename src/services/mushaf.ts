import { assets } from '@content/mushaf/assets';
import { bundledFile } from '@/device/bundled-file';
import { loadGlyphFont, type GlyphFont } from '@/device/glyph-canvas';
import { chunkOf, PAGES_PER_CHUNK, type AyahData, type GlyphTable, type PageData } from '@/domain/mushaf/mushaf-data';
import type { AyahId } from '@/domain/quran/ayah';
import type { PageNumber } from '@/domain/quran/page-number';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { lazyCache, useCached } from './lazy-cache';

/** What drawing any Quran text takes. */
export type Typeface = Readonly<{ table: GlyphTable; font: GlyphFont }>;

const typefaces = lazyCache(async (_name: 'hafs'): Promise<Typeface> => {
  const [table, font] = await Promise.all([
    bundledFile.json<GlyphTable>(assets.glyphs),
    loadGlyphFont(bundledFile.bytes(assets.hafs)),
  ]);
  return { table, font };
});

/** Enough for a screen of search hits from all over the book. */
const CHUNKS_IN_MEMORY = 16;

const chunks = lazyCache(
  (chunk: number) => bundledFile.json<PageData[]>(assets[`pages${chunk}` as keyof typeof assets]),
  CHUNKS_IN_MEMORY,
);

const pageIn = (chunk: readonly PageData[], page: PageNumber): PageData => chunk[(page - 1) % PAGES_PER_CHUNK]!;

const ayahOn = (page: PageData, ayah: AyahId): AyahData => page.ayahs[ayah - pageRange(pageOf(ayah)).first]!;

export const useTypeface = (): Typeface | undefined => useCached(typefaces, 'hafs');

export function usePageData(page: PageNumber): PageData | undefined {
  const chunk = useCached(chunks, chunkOf(page));
  return chunk && pageIn(chunk, page);
}

export function useAyahData(ayah: AyahId): AyahData | undefined {
  const page = usePageData(pageOf(ayah));
  return page && ayahOn(page, ayah);
}

export async function loadPage(page: PageNumber): Promise<PageData> {
  const [chunk] = await Promise.all([chunks.load(chunkOf(page)), typefaces.load('hafs')]);
  return pageIn(chunk, page);
}

/** The exact text, for copying and sharing. */
export async function loadAyahText(ayah: AyahId): Promise<string> {
  return ayahOn(await loadPage(pageOf(ayah)), ayah).text;
}
