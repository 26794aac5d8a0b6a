import fc from 'fast-check';
import { ayahKey, parseAyahKey } from '@/domain/quran/ayah';
import { consonantsOf } from '@/domain/search/arabic-spelling';
import { editDistance } from '@/domain/search/edit-distance';
import { wordsFrom } from '@/domain/search/hits';
import { quranSearch } from '@/domain/search/quran-search';
import { quranSource } from '../quran/source';
import { ordinaryWords } from './ordinary-text';
import { quranIndex } from './quran-index';

const index = quranIndex();
const search = quranSearch(index);
const keys = (query) => search(query)?.ayahs.map(ayahKey) ?? [];
const SPELLINGS = { ordinary: ordinaryWords(), mushaf: quranSource().map(({ words }) => words) };

test.each(Object.keys(SPELLINGS))('any run of words from any ayah is found in %s spelling', (spelling) => {
  const property = fc.property(fc.integer({ min: 1, max: 6236 }), fc.nat(), fc.nat(7), (ayah, at, more) => {
    const words = SPELLINGS[spelling][ayah - 1];
    const [first, last] = [at % words.length, Math.min((at % words.length) + more, words.length - 1)];
    const found = search(words.slice(first, last + 1).join(' '));
    expect([found.fit, found.ayahs.includes(ayah)]).toEqual(['exact', true]);
    if (spelling === 'mushaf') expect(found.wordsIn(ayah)).toEqual(expect.arrayContaining(wordsFrom(first, last)));
  });
  fc.assert(property, { seed: 1421, numRuns: 1500 });
});

test('every ordinary word is paired with a mushaf word that has its consonants', () => {
  const strays = index.ordinary.flatMap((line, at) => {
    const [mushaf, starts] = [index.mushaf[at].split(' '), index.alignments[at + 1]];
    return line.split(' ').flatMap((word, place) => {
      const paired = starts
        ? mushaf.slice(starts[place], Math.max(starts[place] + 1, starts[place + 1]))
        : [mushaf[place]];
      const [ours, theirs] = [consonantsOf(word), consonantsOf(paired.join(''))];
      return theirs.includes(ours) || editDistance(ours, theirs) <= 1 ? [] : `${ayahKey(at + 1)} ${word}`;
    });
  });
  expect(strays).toEqual([]);
});

test.each([
  ['اعبدوا', '2:21', [2]],
  ['يا أيها الناس', '2:21', [0, 1]],
  ['لا تأخذ بلحيتي', '20:94', [2, 3, 4]],
])('%s marks the mushaf’s words in %s', (query, key, words) => {
  expect([...new Set(search(query).wordsIn(parseAyahKey(key)))]).toEqual(words);
});

test.each([
  ['a detached waw, on an Urdu keyboard', 'انا للہ و انا الیہ راجعون', '2:156'],
  ['a South Asian print', 'ذٰلِكَ الْكِتٰبُ لَا رَیْبَ', '2:2'],
  ['a Persian print', 'اِماٰمًا', '25:74'],
  ['Urdu spelling', 'اقیموا الصلوٰۃ وآتوا الزکوٰۃ', '2:43'],
  ['Persian spelling', 'کل نفس ذایقه الموت', '3:185'],
  ['a final ت for ة', 'زکات', '2:43'],
  ['ة where the Quran has ت', 'امرأة فرعون', '28:9'],
  ['another seat of hamza', 'رؤوف', '9:128'],
  ['an alif spelt out', 'ذالك الكتاب', '2:2'],
  ['an alif left out', 'هرون اخي', '20:30'],
  ['a final alif for ى', 'والضحا', '93:1'],
  ['joined words', 'لايكلف الله نفسا', '2:286'],
  ['a vowel written long', 'ربي زدني علما', '20:114'],
  ['letters that sound alike', 'قل اعوز برب الناس', '114:1'],
  ['presentation forms', '﷽', '1:1'],
  ['two ayahs with their numbers', 'قُلْ هُوَ ٱللَّهُ أَحَدٌ ﴿١﴾ ٱللَّهُ ٱلصَّمَدُ', '112:2'],
  ['words that stand apart', 'موسى فرعون', '7:103'],
])('%s: %s finds %s', (_kind, query, key) => expect(keys(query)).toContain(key));

test('a whole word comes before the words that hold it', () => expect(keys('يس')[0]).toBe('36:1'));

test.each(['كمبيوتر', 'ـ', 'َ', '.*', 'mercy', ''])('"%s" finds nothing', (query) => expect(keys(query)).toEqual([]));

test('no text breaks the search, and no ayah is found twice', () => {
  const letter = fc.integer({ min: 0x600, max: 0x6ff }).map((code) => String.fromCharCode(code));
  const property = fc.property(fc.string({ unit: fc.oneof(letter, fc.constantFrom(...' \n(*[\\$')) }), (query) => {
    expect(new Set(keys(query)).size).toBe(keys(query).length);
  });
  fc.assert(property, { seed: 1421, numRuns: 300 });
});
