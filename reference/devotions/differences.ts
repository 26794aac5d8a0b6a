import { vowelledWords, written } from '../../pipeline/collections/vowelled-words';

/** Evens out conventions of print that change no sound. */
function respelled(text: string): string {
  return text
    .replaceAll('ﷺ', 'صلى الله عليه وسلم')
    .replace(/لا([\u064b-\u0651]+)/g, 'ل$1ا') // The lam's marks, typed after a lam-alif.
    .replace(/اً/g, 'ًا') // Tanwin on the alif.
    .replace(/\u0670/g, '');
}

/** The Egyptian manner leaves the dots off a final ya, so the two are one letter here. */
const bare = (word) => word.map(({ letter }) => letter.replace('ى', 'ي')).join('');

/** What the mushaf's spelling and the everyday one have in common. */
const skeleton = (text) => text.replace(/[^ء-غف-ي\s]|[اأإآء]/g, '').replaceAll('ى', 'ي');

/** The longest run of words that two texts share, as pairs of indexes. */
function align(ours, theirs) {
  const lengths = Array.from({ length: ours.length + 1 }, () => new Array(theirs.length + 1).fill(0));
  for (let a = ours.length - 1; a >= 0; a--) {
    for (let b = theirs.length - 1; b >= 0; b--) {
      lengths[a][b] =
        ours[a] === theirs[b] ? lengths[a + 1][b + 1] + 1 : Math.max(lengths[a + 1][b], lengths[a][b + 1]);
    }
  }
  const shared = [];
  for (let a = 0, b = 0; a < ours.length && b < theirs.length;) {
    if (ours[a] === theirs[b]) shared.push([a++, b++]);
    else if (lengths[a + 1][b] >= lengths[a][b + 1]) a++;
    else b++;
  }
  return shared;
}

/** A mark that the key leaves out is no difference. One that it has and we lack is, but for a sukun on a long vowel. */
function marksClash(ours, theirs) {
  const isLongVowel = ours.marks === '' && 'اوي'.includes(ours.letter);
  return !isLongVowel && [...theirs.marks].some((mark) => !ours.marks.includes(mark));
}

/** The key's text without the Quran in it, which ours takes from the mushaf in another spelling. */
function outsideQuran(item, text) {
  const quoted = item.arabic.filter((part) => typeof part !== 'string');
  const words = vowelledWords(respelled(text.replaceAll('ٱ', 'ا').replace(/[\u0653-\u065f\u06d6-\u06ed]/g, '')));
  if (quoted.length === 0) return words;
  const start = words.findIndex((word) => skeleton(bare(word)) === skeleton(quoted[0].text.split(' ')[0]));
  return words.toSpliced(
    start,
    quoted.reduce((sum, { fromWord, toWord }) => sum + toWord - fromWord + 1, 0),
  );
}

/** Where an item's written Arabic differs from a key's, as "ours ≠ theirs", and how much agrees. */
export function differences(item, keyText: string) {
  const ours = vowelledWords(respelled(item.arabic.filter((part) => typeof part === 'string').join(' ')));
  const theirs = outsideQuran(item, keyText);
  const result = { found: [], letters: 0, vowels: 0 };
  const report = (mine, other) => result.found.push(`${mine || '∅'} ≠ ${other || '∅'}`);

  let [nextOurs, nextTheirs] = [0, 0];
  for (const [a, b] of [...align(ours.map(bare), theirs.map(bare)), [ours.length, theirs.length]]) {
    const [mine, other] = [ours.slice(nextOurs, a), theirs.slice(nextTheirs, b)].map((words) =>
      words.map(bare).join(' '),
    );
    if (mine !== other) report(mine, other);
    [nextOurs, nextTheirs] = [a + 1, b + 1];
    if (!ours[a]) break;
    result.letters += ours[a].length;
    if (ours[a].some((letter, at) => marksClash(letter, theirs[b][at]))) report(written(ours[a]), written(theirs[b]));
    else result.vowels += theirs[b].filter(({ marks }, at) => marks && ours[a][at].marks).length;
  }
  return result;
}

/** The share of their words that two texts have in common. */
export function likeness(one: string, other: string): number {
  const [ours, theirs] = [one, other].map((text) => skeleton(text).split(/\s+/).filter(Boolean));
  return (2 * align(ours, theirs).length) / (ours.length + theirs.length);
}
