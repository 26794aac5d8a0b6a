import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { ayahKey, parseAyahKey } from '../quran/ayah';
import { TRANSLATION_IDS } from '../quran/translations';
import { foldTranslation, markedPieces } from './translation-folding';
import { foldedLines, translationSearch, transliterationSearch } from './translation-search';

const read = (id) => JSON.parse(readFileSync(`assets/content/translations/${id}.dat`, 'utf8'));
const texts = Object.fromEntries(TRANSLATION_IDS.map((id) => [id, read(id)]));
const searchOf = (all, id) => translationSearch(foldedLines(all, id), id);
const searches = Object.fromEntries(TRANSLATION_IDS.map((id) => [id, searchOf(texts[id], id)]));

function marked(id, found, ayah) {
  const pieces = markedPieces(texts[id][ayah - 1], id, found.wordsIn(ayah));
  expect(pieces.map(({ text }) => text).join('')).toBe(texts[id][ayah - 1]);
  return pieces.filter(({ isMatch }) => isMatch).map(({ text }) => text);
}

test.each([
  ['en', 'ESTABLISH  prayer', '2:3', 'establish prayer'],
  ['en', 'quran', '2:185', "Qur'an"],
  ['en', 'Mohammed', '48:29', 'Muhammad'],
  ['id', 'sholat', '2:3', 'salat'],
  ['tr', 'NAMAZI KILARLAR', '2:3', 'namazı kılarlar'],
  ['tr', 'İNANIRLAR', '2:3', 'inanırlar'],
  ['fr', 'misericordieux', '1:3', 'Miséricordieux'],
  ['es', 'senor', '1:2', 'Señor'],
  ['ru', 'ВЁРУЮТ', '2:3', 'веруют'],
  ['ur', 'ايمان', '2:3', 'ایمان'],
  ['bn', 'নামাজ', '2:3', 'নামায'],
  ['zh', '拜功', '2:3', '拜功'],
])('in %s, %s finds %s and marks %s', (id, query, key, words) => {
  const [found, ayah] = [searches[id](query), parseAyahKey(key)];
  expect(found.ayahs).toContain(ayah);
  expect(marked(id, found, ayah)).toContain(words);
});

test.each(TRANSLATION_IDS)('any run of words in %s is found, and marked', (id) => {
  const property = fc.property(fc.integer({ min: 1, max: 6236 }), fc.nat(), (ayah, at) => {
    const words = texts[id][ayah - 1].split(id === 'zh' ? '' : ' ');
    const query = words.slice(at % words.length, (at % words.length) + 3).join(id === 'zh' ? '' : ' ');
    const folded = foldTranslation(query, id).trim();
    fc.pre(folded !== '');
    const found = searches[id](query);
    expect(found.ayahs).toContain(ayah);
    expect(foldTranslation(marked(id, found, ayah).join(' '), id)).toContain(folded);
  });
  fc.assert(property, { seed: 1421, numRuns: 150 });
});

test('whole words come first, then words that start so, then the rest', () => {
  expect(searchOf(['heart', 'artful', 'none', 'heart and art'], 'en')('art').ayahs).toEqual([4, 2, 1]);
});

test('ayahs that are translated together are found once', () => {
  expect(searchOf(['bir', 'iki üç', '', 'dört'], 'tr')('uc').ayahs).toEqual([2]);
});

test('words that stand apart are found, and said to', () => {
  const found = searches.en('prayer patience');
  expect([found.fit, found.ayahs.map(ayahKey)]).toEqual(['scattered', ['2:45', '2:153']]);
});

test.each(['.*', '<b>', 'a|b', '\\w+', '(', ''])('"%s" is just text', (query) =>
  expect(searches.en(query)).toBeUndefined(),
);

const byEar = transliterationSearch(foldedLines(read('translit'), 'translit'));

test.each([
  ['alhamdulillahi robbil alamin', '1:2'],
  ['Bismillahirrahmanirrahim', '1:1'],
  ['innalillahi wa inna ilaihi rajiun', '2:156'],
  ['qul huwallahu ahad', '112:1'],
  ['la yukallifullahu nafsan', '2:286'],
  ['kun fayakun', '36:82'],
  ['hasbunallah', '3:173'],
  ['kullu nafsin dzaiqotul maut', '3:185'],
])('%s finds %s by ear', (query, key) => expect(byEar(query).ayahs.map(ayahKey)).toContain(key));
