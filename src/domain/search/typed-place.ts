import { toWesternDigits } from '../digits';
import { nameWords } from './name-matching';

/** Words that say what kind of place is meant, as `nameWords` leaves them. */
const LABELS = {
  surah: /^(s(u|oo|ou)r(ah?|ate?|eh?|esi|at[ue]l?)|qs|chapter|سور[هت])$/,
  ayah: /^(aa?y(ah?|a?at|eti?|[ae]t[ue]l?)|verse[st]?|(ال)?اي[هت])$/,
  juz: /^([jc]u[zs]+u?|juzuk|(si)?paa?rah?|(ال)?ج[زذ][ءو]?|س?ي?پاره)$/,
  page: /^(p|pg|page|hal|halaman|sayfa|safh?ah?|(ال)?صفحه)$/,
  filler: /^(no|number|nomor|ke|the|of|رقم|نمبر)$/,
};

export type Label = keyof typeof LABELS;

export type TypedPlace = Readonly<{ labels: readonly Label[]; name: string; numbers: readonly number[] }>;

const labelOf = (word: string): Label | undefined =>
  (Object.keys(LABELS) as Label[]).find((label) => LABELS[label].test(word));

/** Takes apart such as "Surah Al-Baqarah, ayah ٢٥٥" into its labels, its name and its numbers. */
export function typedPlace(query: string): TypedPlace {
  const text = toWesternDigits(query);
  const words = nameWords(text.replace(/\bq\.s\b/i, 'qs'))
    .split(' ')
    .filter(Boolean);
  return {
    labels: words.flatMap((word) => labelOf(word) ?? []),
    name: words
      .filter((word) => !labelOf(word))
      .join(' ')
      // The izafat of "Surah-e-Yaseen".
      .replace(/^[ei] /, ''),
    numbers: (text.match(/\d+/g) ?? []).map(Number),
  };
}
