import { ayahKey, ayahRef, type AyahId } from './ayah';
import { pageOf, pageRange } from './pages';

/** Opens the reader to look an ayah up, which leaves the reading place alone. */
export function ayahLink(id: AyahId): string {
  const { surah, ayah } = ayahRef(id);
  return `/ayah/${surah}/${ayah}`;
}

/** What the reader is opened for, if not for plain reading. None of these moves the place of another. */
export const PURPOSES = ['lesson', 'drill', 'revision', 'khatm'] as const;
export type Purpose = Readonly<{ for?: (typeof PURPOSES)[number]; plan?: string }>;

/** Opens the reader to read on from an ayah. */
export function readingLink(id: AyahId, purpose: Purpose = {}): string {
  const page = pageOf(id);
  const params = { ayah: id === pageRange(page).first ? undefined : ayahKey(id), ...purpose };
  const query = Object.entries(params).flatMap(([name, value]) => (value ? `${name}=${value}` : []));
  return `/page/${page}${query.length > 0 ? '?' : ''}${query.join('&')}`;
}
