import { ayahs, layoutOf, pages } from '@test/mushaf-assets';
import { ayahKey } from '@/domain/quran/ayah';
import { pageOf, pageRange } from '@/domain/quran/pages';
import { wordsOf } from '@/domain/quran/words';
import { readReference } from './reference-data';

const keyAyahs = readReference('reference/quran/ayahs.json');
const keyLines = readReference('reference/quran/mushaf-lines.json');

function expectAllEqual(what, count, ours, key) {
  const wrong = key.flatMap((expected, index) =>
    expected === ours[index] ? [] : { index, expected, ours: ours[index] },
  );
  console.log(`${what}: ${key.length - wrong.length} of ${key.length}`);
  expect([wrong.slice(0, 5), ours.length, key.length]).toEqual([[], count, count]);
}

const tight = (text) => text.replace(/\s/g, '');

test('every ayah has the King Fahd Complex’s text, on its page', () => {
  const ours = ayahs.map(({ text }, index) => `${ayahKey(index + 1)} ${pageOf(index + 1)} ${tight(text)}`);
  expectAllEqual(
    'Ayahs',
    6236,
    ours,
    keyAyahs.map(({ key, page, text }) => `${key} ${page} ${tight(text)}`),
  );
});

test('every page starts where the print’s does', () => {
  const ours = pages.map((page, index) => `${ayahKey(pageRange(index + 1).first)} ${tight(page.ayahs[0].text)}`);
  const starts = keyAyahs.filter(({ page }, index) => page !== keyAyahs[index - 1]?.page);
  expectAllEqual(
    'Page starts',
    604,
    ours,
    starts.map(({ key, text }) => `${key} ${tight(text)}`),
  );
});

const bare = (word) =>
  word
    .normalize('NFD')
    .replaceAll('ٱ', 'ا')
    .replaceAll('ى', 'ي')
    .replace(/[^\u0627-\u063a\u0641-\u064a]/g, '');

test('every line, as laid out for the screen, holds the print’s words', () => {
  const ours = pages.flatMap((page, index) => {
    const rows = new Map();
    // Read from the right, going by where each word is put.
    for (const { ayah, word, isMarker, y } of layoutOf(index + 1, { width: 390, height: 740 }).words.toSorted(
      (a, b) => a.y - b.y || b.x - a.x,
    )) {
      rows.set(y, (rows.get(y) ?? '') + (isMarker ? '#' : bare(wordsOf(ayahs[ayah - 1].text)[word - 1])));
    }
    const texts = [...rows.values()];
    return page.lines.map((line) => (line === 'basmala' ? line : line.surah ? `header:${line.surah}` : texts.shift()));
  });
  expectAllEqual('Lines', 9046, ours, keyLines.flat());
});
