import { toWesternDigits } from '../digits';
import { nameWords } from './name-matching';

/** Words that say what kind of place is meant, as `nameWords` leaves them. */
const LABELS = {
  surah: /^(s(u|oo|ou)r(ah?|ate?|eh?|esi|at[ue]l?)|qs|chapter|سور[هت])$/,
  ayah: /^(aa?y(ah?|a?at|eti?|[ae]t[ue]l?)|verse[st]?|(ال)?اي[هت])$/,
  juz: /^([jc]u[zs]+u?|juzuk|(si)?paa?rah?|(ال)?ج[زذ][ءو]?|س?ي?پاره)$/,
  page: /^(p|pg|page|hal|halaman|sayfa|safh?ah?|(ال)?صفحه)$/,
  hizb: /^(hizb|(ال)?حزب)$/,
  filler: /^(no|number|nomor|ke|the|of|shar(i|ee)f|رقم|نمبر|شريف)$/,
};

export type Label = keyof typeof LABELS;

export type TypedPlace = Readonly<{ labels: readonly Label[]; name: string; numbers: readonly number[] }>;

const labelOf = (word: string): Label | undefined =>
  (Object.keys(LABELS) as Label[]).find((label) => LABELS[label].test(word));

/** Takes apart such as "Surah Al-Baqarah, ayah ٢٥٥" into its labels, its name and its numbers. */
export function typedPlace(query: string): TypedPlace {
  const text = toWesternDigits(query);
  const words = nameWords(text.replace(/\bq\.s\b|\bq(ur.?an)?(?=\W*\d)/i, 'qs '))
    .split(' ')
    .filter(Boolean);
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  // "Hal" is a page before a number, and otherwise the start of Hal Ata.
  const labels = words.map(labelOf).map((label) => (label === 'page' && numbers.length === 0 ? undefined : label));
  const name = words.filter((_, index) => !labels[index]).join(' ');
  // The izafat of "Surah-e-Yaseen" is no part of the name.
  return { labels: labels.flatMap((label) => label ?? []), name: name.replace(/^[ei] /, ''), numbers };
}
