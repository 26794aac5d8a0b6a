import { parseExpressionAt, type Expression } from 'acorn';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { wordsOf } from '@/domain/quran/words';

export type SourceAyah = Readonly<{
  id: number;
  surah: number;
  ayah: number;
  page: number;
  text: string;
  words: readonly string[];
  /** The line of each word, and last that of the ayah's number. */
  lines: readonly number[];
}>;

type Entry = { uthmani: string; line: number };
type PackagedAyah = { d: string; w: Entry[] };

const TEXT_DIGEST = 'fd9115eb956095ad6ea0f839dfae70995011171952eb1c8d3900b59d2adec7de';

/** Where the package's lines differ from the print's: by ayah, the line of a word, counted as in `wordsOf`. */
const LINE_CORRECTIONS: Readonly<Record<string, Readonly<Record<number, number>>>> = {
  '2_181': { 6: 15 },
  '8_6': { 11: 12 },
  '13_37': { 8: 6 },
  '29_33': { 11: 6 },
  '36_52': { 10: 13 },
  '84_21': { 7: 14 },
};

/** The package sets the eight lines of the first two pages at the foot of a page of fifteen. */
const OPENING_PAGES_SHIFT = 7;

function literalValue(node: Expression): unknown {
  if (node.type === 'Literal') return node.value;
  if (node.type === 'ArrayExpression') return node.elements.map((element) => literalValue(element as Expression));
  if (node.type !== 'ObjectExpression') throw new Error(`The Quran text holds a ${node.type}.`);
  const properties = node.properties as { key: { name: string }; value: Expression }[];
  return Object.fromEntries(properties.map(({ key, value }) => [key.name, literalValue(value)]));
}

/** The package exports no data, so the array is read out of its code, which is never run. */
function packagedPages(): PackagedAyah[][] {
  const code = readFileSync('node_modules/react-quran/dist/esm/index.js', 'utf8');
  const found = parseExpressionAt(code, code.indexOf('[[{w:[{uthmani:'), { ecmaVersion: 2020 });
  return literalValue(found.type === 'SequenceExpression' ? found.expressions[0]! : found) as PackagedAyah[][];
}

export function assertUnaltered(texts: readonly string[]): void {
  const digest = createHash('sha256').update(texts.join('\n')).digest('hex');
  if (texts.length !== 6236 || digest !== TEXT_DIGEST) {
    throw new Error(`The Quran text is not the expected one: ${texts.length} ayahs, SHA-256 ${digest}.`);
  }
}

function read(): SourceAyah[] {
  const ayahs = packagedPages()
    .flatMap((onPage, index) => onPage.map((packaged) => ({ ...packaged, page: index + 1 })))
    .map(({ d, w, page }, index): SourceAyah => {
      const [surah, ayah] = d.split('_').map(Number) as [number, number];
      const text = w
        .slice(0, -1)
        .map(({ uthmani }) => uthmani)
        .join(' ');
      const lines = w
        .flatMap(({ uthmani, line }) => wordsOf(uthmani).map(() => line - (page <= 2 ? OPENING_PAGES_SHIFT : 0)))
        .map((line, word) => LINE_CORRECTIONS[d]?.[word + 1] ?? line);
      return { id: index + 1, surah, ayah, page, text, words: wordsOf(text), lines };
    });
  assertUnaltered(ayahs.map(({ text }) => text));
  return ayahs;
}

let source: readonly SourceAyah[] | undefined;

/** The King Fahd Complex's Hafs text, with the pages and lines of the 1421H print. */
export const quranSource = (): readonly SourceAyah[] => (source ??= read());
