import { parseWholeNumber } from '@/domain/digits';
import { ayahKey, ayahRef, parseAyahKey, type AyahId } from '@/domain/quran/ayah';
import { goToAyah, goToPage, type GoTo } from '@/domain/quran/go-to';
import { ayahLink, PURPOSES, readingLink, type Purpose } from '@/domain/quran/links';
import { pageOf, pageRange } from '@/domain/quran/pages';

export type ReaderParams = Readonly<Partial<Record<'page' | 'surah' | 'ayah' | 'for' | 'plan' | 'whole', string>>>;

export type ReaderLink = Readonly<{
  ayah: AyahId;
  isLookUp: boolean;
  /** The ayah to mark on arrival. */ sought?: AyahId;
  purpose: Purpose;
}>;

const numberIn = (param = ''): number => parseWholeNumber(String(param)) ?? 0;

/** Reads `/page/<page>?ayah=<key>` and `/ayah/<surah>/<ayah>`, or says why they lead nowhere. */
export function parseReaderLink(params: ReaderParams): ReaderLink | GoTo {
  const purpose = { for: PURPOSES.find((name) => name === params.for), plan: params.plan };
  const goTo = params.page ? goToPage(numberIn(params.page)) : goToAyah(numberIn(params.surah), numberIn(params.ayah));
  if (goTo.kind === 'ayah')
    return { ayah: goTo.ayah, isLookUp: true, sought: params.whole ? undefined : goTo.ayah, purpose };
  if (goTo.kind !== 'page') return goTo;
  const named = parseAyahKey(String(params.ayah));
  return { ayah: named && pageOf(named) === goTo.page ? named : pageRange(goTo.page).first, isLookUp: false, purpose };
}

/** The same kind of link, to another ayah. */
export function relink({ isLookUp, purpose }: ReaderLink, id: AyahId): { address: string; params: ReaderParams } {
  const [{ surah, ayah }, page] = [ayahRef(id), pageOf(id)];
  if (isLookUp) return { address: ayahLink(id), params: { surah: String(surah), ayah: String(ayah) } };
  const params = { page: String(page), ayah: id === pageRange(page).first ? undefined : ayahKey(id) };
  return { address: readingLink(id, purpose), params };
}
