import { readFileSync } from 'node:fs';
import { AYAH_COUNT } from '@/domain/quran/ayah';
import { TRANSLATION_IDS, type TranslationId, type TranslationTexts } from '@/domain/quran/translations';
import type { Step } from '../step';

type Field = 'translation' | 'transliteration';

function bySurah(name: string, field: Field): string[][] {
  const file = readFileSync(`node_modules/quran-json/dist/quran_${name}.json`, 'utf8');
  const surahs: { verses: Record<Field, string>[] }[] = JSON.parse(file);
  const texts = surahs.map(({ verses }) => verses.map((verse) => verse[field].trim()));
  if (texts.flat().filter(Boolean).length !== AYAH_COUNT) throw new Error(`The ${name} text lacks ayahs.`);
  return texts;
}

function translation(id: TranslationId): TranslationTexts {
  const surahs = bySurah(id, 'translation');
  // A slip in the source.
  if (id === 'en') surahs[16]![60] = surahs[16]![60]!.replace('angles', 'angels');
  // Diyanet translates some runs of ayahs as one, which the package repeats under each of them.
  if (id === 'tr')
    return surahs.flatMap((texts) => texts.map((text, index) => (text === texts[index - 1] ? '' : text)));
  return surahs.flat();
}

export const step: Step = {
  build: (output) => {
    for (const id of TRANSLATION_IDS) output.asset(`${id}.dat`, JSON.stringify(translation(id)));
    // The source writes the letter ayn as "AA".
    const transliteration = bySurah('transliteration', 'transliteration').flat();
    output.asset('translit.dat', JSON.stringify(transliteration.map((text) => text.replaceAll('AA', '‘'))));
  },
};
