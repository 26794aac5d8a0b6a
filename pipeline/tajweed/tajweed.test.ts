import { readFileSync } from 'node:fs';
import { chunkOf } from '@/domain/mushaf/mushaf-data';
import { parseAyahKey } from '@/domain/quran/ayah';
import { EXAMPLES } from '@/domain/tajweed/examples';
import { findTajweed } from '@/domain/tajweed/find-tajweed';
import { RULES } from '@/domain/tajweed/rules';
import { quranShaper } from '../mushaf/shaper';
import { quranSource } from '../quran/source';
import { tintsOf } from './tints';

const ayahAt = (key) => quranSource()[parseAyahKey(key) - 1];

/** Each letter that a rule colours in an ayah, as its word's number and its first character. */
function lettersUnder(key, rule) {
  const { words } = ayahAt(key);
  return findTajweed(words)
    .filter((finding) => finding.rule === rule)
    .flatMap(({ letters }) => letters.map(({ word, offsets }) => `${word}${words[word - 1][offsets[0]]}`))
    .join(' ');
}

test.each([
  ['madd_6', '1:7', '9ا'],
  ['madd_6', '2:1', '1ل 1م'],
  ['madd_muttasil', '110:1', '2ا'],
  ['madd_muttasil', '69:19', '7ا'],
  ['madd_munfasil', '108:1', '1ا'],
  ['madd_munfasil', '109:1', '2\u0670'],
  ['madd_munfasil', '104:3', '3\u06e5'],
  ['madd_246', '1:2', '4ي'],
  ['madd_246', '106:1', '2ي'],
  ['madd_246', '112:1', ''],
  ['madd_2', '1:4', '1\u0670'],
  ['madd_2', '99:7', ''],
  ['ghunnah', '114:6', '2ن 3ن'],
  ['ikhfa', '113:2', '1ن'],
  ['ikhfa', '111:3', '2\u0657'],
  ['ikhfa_shafawi', '105:4', '1م'],
  ['iqlab', '104:4', '2ن'],
  ['idghaam_ghunnah', '99:7', '1ن 2ي 5\u0657 6ي'],
  ['idghaam_ghunnah', '87:16', ''],
  ['idghaam_shafawi', '106:4', '2م 3م 5م 6م'],
  ['qalqalah', '112:3', '2د 4د'],
  ['qalqalah', '111:1', '5ب'],
  ['qalqalah', '42:2', ''],
  ['hamzat_wasl', '1:2', '4ٱ'],
  ['lam_shamsiyyah', '1:1', '3ل 4ل'],
  ['silent', '103:3', '3ا 4ا 6ا 8ا'],
  ['silent', '107:5', ''],
  ['idghaam_no_ghunnah', '112:4', '2ن'],
  ['idghaam_mutajanisayn', '109:4', '5د'],
  ['idghaam_mutaqaribayn', '77:20', '2ق'],
])('%s in %s falls on "%s"', (rule, key, letters) => {
  expect(lettersUnder(key, rule)).toBe(letters);
});

test.each(RULES)('the built example of %s in the legend shows that rule', (rule) => {
  const [surah, ayah, fromWord, toWord] = EXAMPLES[rule];
  const { id, page } = ayahAt(`${surah}:${ayah}`);
  const words = JSON.parse(readFileSync(`assets/content/tajweed/tajweed${chunkOf(page)}.dat`, 'utf8'))[id];
  const tints = words.slice(fromWord - 1, toWord).flatMap(([, natural]) => natural);
  expect(tints.map(([, tint]) => RULES[tint])).toContain(rule);
});

test('a small alif inside a ligature colours only its strip of the glyph', () => {
  const word = ayahAt('1:1').words[2];
  const shaped = quranShaper.shape(word);
  const [[index, , left, right], ...others] = tintsOf(word, new Map([[word.indexOf('\u0670'), 0]]), shaped);
  expect(others).toEqual([]);
  expect(right - left).toBeLessThan(shaped.glyphs[index].advance / 4);
});

test('a stretched word has the colour on the same letter', () => {
  const shaped = quranShaper.shape('يُـــنفِقُونَ');
  const tints = tintsOf('يُنفِقُونَ', new Map([[2, 0]]), shaped);
  expect(tints.map(([index]) => shaped.glyphs[index].cluster)).toEqual([5]);
});
