import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { ayahs, layoutOf, pages, table } from '@test/mushaf-assets';
import { toDrawing } from '@/domain/mushaf/drawing';
import { flowLayout, flowWords } from '@/domain/mushaf/flow-layout';
import { placementAt } from '@/domain/mushaf/mushaf-data';
import { PAGE_ASPECT } from '@/domain/mushaf/page-layout';
import { toAyahId } from '@/domain/quran/ayah';
import { SURAHS } from '@/domain/quran/surah';
import { wordsOf } from '@/domain/quran/words';
import { assertUnaltered } from '../quran/source';
import { outlinePoints } from './ink';
import { quranShaper } from './shaper';
import { SURAH_TITLES } from './surah-titles';
import { typesetPages } from './typeset';

/** At 2,048 dp to the em or near it, and the least line pitch, which is where ink comes closest. */
const TIGHTEST = { width: 37_069, height: 37_069 * PAGE_ASPECT };
const numbers = pages.map((_, index) => index + 1);
const glyphsOf = (form) => [...form].map((_, index) => placementAt(table, form, index)[0]);
const textOf = ({ ayah, word }) => wordsOf(ayahs[ayah - 1].text)[word - 1] ?? '';

const extents = new Map();

/** Each glyph that a word or label draws, with its box and a way to its outline. */
function inkOf(placed) {
  const { runs } = toDrawing(
    table,
    { words: [], labels: [placed], ornaments: [] },
    { quranInk: 'ink', accent: 'accent' },
  );
  return runs.flatMap(({ glyphs, xs, ys, em, scaleX }) =>
    glyphs.flatMap((glyph, index) => {
      if (!extents.has(glyph)) extents.set(glyph, quranShaper.font.glyphExtents(glyph));
      const { xBearing, yBearing, width, height } = extents.get(glyph);
      const place = ([x, y]) => [xs[index] + (x * em * scaleX) / 2048, ys[index] - (y * em) / 2048];
      const [[left, top], [right, bottom]] = [
        place([xBearing, yBearing]),
        place([xBearing + width, yBearing + height]),
      ];
      return width === 0 ? [] : { left, top, right, bottom, points: () => outlinePoints(glyph).map(place) };
    }),
  );
}

const outside = (layout) =>
  [...layout.words, ...layout.labels].filter((placed) =>
    inkOf(placed).some(
      ({ left, right, top, bottom }) => left < 0 || top < 0 || right > layout.width || bottom > layout.height,
    ),
  );

test('every word is drawn with its own letters and marks, changed by nothing but tatweel', () => {
  const marks = ({ glyphs }) => glyphs.filter(({ isMark }) => isMark).length;
  const wrong = typesetPages().flatMap(({ lines }, page) => {
    const set = lines.flatMap((line) => line.words ?? []);
    return layoutOf(page + 1, TIGHTEST).words.filter((word, index) => {
      if (word.isMarker) return glyphsOf(word.form).length !== 1;
      const [text, drawn] = [textOf(word), quranShaper.shape(set[index].text)];
      return (
        drawn.text.replaceAll('ـ', '') !== text.replaceAll('ـ', '') ||
        glyphsOf(word.form).join() !== drawn.glyphs.map(({ glyph }) => glyph).join() ||
        marks(drawn) !== marks(quranShaper.shape(text))
      );
    });
  });
  expect(wrong.map(textOf)).toEqual([]);
});

test('no glyph is the font’s box for a missing character, or its dotted circle for a stray mark', () => {
  const used = new Set(table.placements.map(([glyph]) => glyph));
  expect([0, quranShaper.font.nominalGlyph(0x25cc)].filter((glyph) => used.has(glyph))).toEqual([]);
});

test('no ink lies outside its page', () => {
  expect(numbers.flatMap((page) => outside(layoutOf(page, TIGHTEST)).map(() => page))).toEqual([]);
});

test('no two words on a line touch, except for the overlines of a sajdah', () => {
  const NEAR = 40;
  const overlap = (a, b) =>
    a.left - NEAR < b.right && b.left - NEAR < a.right && a.top - NEAR < b.bottom && b.top - NEAR < a.bottom;
  const touch = (a, b) => {
    const others = b.points();
    return a.points().some(([x, y]) => others.some(([u, v]) => Math.abs(x - u) < NEAR && Math.abs(y - v) < NEAR));
  };
  const collisions = numbers.flatMap((page) => {
    const { words } = layoutOf(page, TIGHTEST);
    const ink = words.map(inkOf);
    return words.slice(1).flatMap((word, before) => {
      if (word.y !== words[before].y || [word, words[before]].every((each) => textOf(each).includes('\u06e4')))
        return [];
      const collides = ink[before].some((a) => ink[before + 1].some((b) => overlap(a, b) && touch(a, b)));
      return collides ? `${page}: ${textOf(word)}` : [];
    });
  });
  expect(collisions).toEqual([]);
});

test('flowed text keeps its ink inside its box at the largest size on the smallest screen', () => {
  const clipped = ayahs.flatMap((ayah, index) => {
    return flowLayout(table, flowWords(index + 1, ayah), { width: 288, em: 80, align: 'start' }).flatMap(outside);
  });
  expect(clipped.map(textOf)).toEqual([]);
});

test.each([
  { ayah: 10, name: 'a001_a000' },
  { ayah: 12, name: 'a001_a002' },
  { ayah: 286, name: 'a002_a008_a006' },
])('the marker of ayah $ayah is the font’s single glyph for those digits in that order', ({ ayah, name }) => {
  const marker = ayahs[toAyahId(2, ayah) - 1].forms.at(-1);
  expect(glyphsOf(marker).map((glyph) => quranShaper.font.glyphName(glyph))).toEqual([name]);
});

test('the vowelled name in each frame has the letters of the surah’s name in the index', () => {
  expect(SURAH_TITLES.map((title) => title.replace(/\p{M}/gu, ''))).toEqual(
    SURAHS.map(({ nameArabic }) => `سورة ${nameArabic}`),
  );
});

test('text with one vowel changed is refused', () => {
  const texts = ayahs.map(({ text }) => text);
  expect(() => assertUnaltered(texts)).not.toThrow();
  expect(() => assertUnaltered(texts.with(261, texts[261].replace('\u064f', '\u064e')))).toThrow(
    'not the expected one',
  );
});

test('text, layout and font come to less than 2 MB gzipped', () => {
  const files = readdirSync('assets/content/mushaf').filter((name) => /\.(dat|ttf)$/.test(name));
  expect(
    files.reduce((sum, name) => sum + gzipSync(readFileSync(`assets/content/mushaf/${name}`)).length, 0),
  ).toBeLessThan(2_000_000);
});
