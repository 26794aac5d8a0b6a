import { findTajweed } from '@/domain/tajweed/find-tajweed';
import { RULES } from '@/domain/tajweed/rules';
import { quranSource } from '../pipeline/quran/source';
import { readReference } from './reference-data';

const key = readReference('reference/quran/tajweed.json').ayahs;

/** The key counts these words and the next as one: بعد ما three times, and إل ياسين. */
const JOINED_TO_NEXT = { '2:181': 3, '8:6': 4, '13:37': 8, '37:130': 3 };

/** Where the key is wrong. Each case takes `wrong` out of the key and puts `right` in, in the words that match. */
const KEY_ERRORS = [
  {
    reason: 'the ها of هؤلاء and the يا of يا آدم are words of their own, so their madd is munfasil',
    word: /[هي]\u064e\u0670\u0653(ؤ|\u0640\u0654)/,
    wrong: 'madd_muttasil',
    right: 'madd_munfasil',
    count: 51,
  },
  {
    reason: 'in تبوء, لتنوء and السوأى the hamza is in the same word as the waw, so the madd is muttasil',
    word: /\u0648\u0653\u0623/,
    wrong: 'madd_munfasil',
    right: 'madd_muttasil',
    count: 3,
  },
  {
    reason: 'the madd of ليسوءوا at 17:7 comes before a hamza, not a sukun, so it is muttasil',
    ayahs: ['17:7'],
    word: /\u0633\u064f\u0640\u0654/,
    wrong: 'madd_6',
    right: 'madd_muttasil',
    count: 1,
  },
  {
    reason: 'ط merges into ت, which shares its point of articulation, at 5:28, 12:80, 27:22 and 39:56',
    word: /طت/,
    right: 'idghaam_mutajanisayn',
    count: 4,
  },
  {
    reason: 'the small ya above the line, as in إبراهيم and النبيين, is a natural madd like the small ya on the line',
    word: /\u06e7(?![\u0650\u0651])/,
    notAtStop: true,
    right: 'madd_2',
    count: 34,
  },
];

const corrected = KEY_ERRORS.map(() => 0);
const tally = Object.fromEntries(RULES.map((rule) => [rule, { agreed: 0, ours: 0, theirs: 0 }]));

for (const { surah, ayah, words } of quranSource()) {
  const name = `${surah}:${ayah}`;
  const keyWord = (word) => (word > (JOINED_TO_NEXT[name] ?? Infinity) ? word - 1 : word);
  const theirs = (key[name] ?? []).map(([word, rule]) => `${word} ${rule}`);
  words.forEach((text, index) => {
    KEY_ERRORS.forEach(({ ayahs, word, wrong, right, notAtStop }, error) => {
      if (!word.test(text) || (ayahs && !ayahs.includes(name)) || (notAtStop && index === words.length - 1)) return;
      const at = wrong ? theirs.indexOf(`${keyWord(index + 1)} ${wrong}`) : theirs.length;
      if (at < 0) return;
      theirs[at] = `${keyWord(index + 1)} ${right}`;
      corrected[error]++;
    });
  });
  for (const entry of theirs) tally[entry.split(' ')[1]].theirs++;
  for (const { rule, letters } of findTajweed(words)) {
    tally[rule].ours++;
    const at = theirs.indexOf(`${keyWord(letters[0].word)} ${rule}`);
    if (at >= 0) tally[rule].agreed += theirs.splice(at, 1).length;
  }
}

test.each(KEY_ERRORS.map((error, index) => ({ ...error, index })))(
  'the key is corrected $count times: $reason',
  ({ count, index }) => {
    expect(corrected[index]).toBe(count);
  },
);

test.each(RULES)('%s agrees with the key', (rule) => {
  const { agreed, ours, theirs } = tally[rule];
  const [precision, recall] = [agreed / ours, agreed / theirs];
  const percent = (share) => `${(100 * share).toFixed(2)}%`;
  console.log(`${rule}: precision ${percent(precision)} of ${ours}, recall ${percent(recall)} of ${theirs}`);
  expect(Math.min(precision, recall)).toBeGreaterThanOrEqual(['madd_6', 'lam_shamsiyyah'].includes(rule) ? 0.95 : 0.99);
});
