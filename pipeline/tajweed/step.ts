import { findTajweed } from '@/domain/tajweed/find-tajweed';
import { RULES } from '@/domain/tajweed/rules';
import type { TajweedChunk, WordTajweed } from '@/domain/tajweed/tajweed-data';
import { quranShaper, type Shaped } from '../mushaf/shaper';
import { inChunks, typesetPages, type TypesetPage } from '../mushaf/typeset';
import type { SourceAyah } from '../quran/source';
import type { Step } from '../step';
import { tintsOf } from './tints';

function ayahTajweed({ words }: SourceAyah, onPage: readonly Shaped[]): WordTajweed[] {
  const findings = findTajweed(words);
  return words.map((text, index) => {
    const here = findings.flatMap(({ rule, letters }) =>
      letters.flatMap(({ word, offsets }) => (word === index + 1 ? { rule: RULES.indexOf(rule), offsets } : [])),
    );
    const ruleAt = new Map(here.flatMap(({ rule, offsets }) => offsets.map((offset) => [offset, rule] as const)));
    const rules = [...new Set(here.map(({ rule }) => rule))];
    const [natural, stretched] = [
      tintsOf(text, ruleAt, quranShaper.shape(text)),
      tintsOf(text, ruleAt, onPage[index]!),
    ];
    return JSON.stringify(natural) === JSON.stringify(stretched) ? [rules, natural] : [rules, natural, stretched];
  });
}

function pageTajweed({ ayahs, lines }: TypesetPage): [number, WordTajweed[]][] {
  const onPage = lines.flatMap((line) => (line !== 'basmala' && 'words' in line ? line.words : []));
  // Each ayah's marker follows its words.
  return ayahs.map((ayah) => [ayah.id, ayahTajweed(ayah, onPage.splice(0, ayah.words.length + 1))]);
}

export const step: Step = {
  build: (output) => {
    inChunks(typesetPages()).forEach((pages, chunk) => {
      const data: TajweedChunk = Object.fromEntries(pages.flatMap(pageTajweed));
      output.asset(`tajweed${chunk}.dat`, JSON.stringify(data));
    });
  },
};
