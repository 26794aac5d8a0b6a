import { t } from '@lingui/core/macro';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { nullable, string } from 'valibot';
import type { ListedReciter } from '@/domain/audio/catalogue';
import { isDownloaded } from '@/domain/audio/download';
import { findReciter, type Reciter, type RecitationStyle } from '@/domain/audio/reciters';
import { storedValue } from '../db/stored-value';
import { currentLocale } from '../locale';
import { store } from '../store';
import { audioFilesAtom } from './audio-files';
import { catalogueAtom, refreshCatalogue } from './catalogue';

/** The ids of the reciters who have a surah on this device. */
const storedIdsAtom = selectAtom(
  audioFilesAtom,
  (files) => [...new Set([...files.values()].filter(isDownloaded).map(({ reciterId }) => reciterId))].sort(),
  (a, b) => a.join() === b.join(),
);

/** Those whom the backend has, then any whom it has dropped but whose surahs are still on the device. */
export const recitersAtom = atom((get): ListedReciter[] => {
  const listed = get(catalogueAtom).filter(({ surahs }) => surahs.length > 0);
  const dropped = get(storedIdsAtom).filter((id) => !listed.some((reciter) => reciter.id === id));
  const named = (id: string): Reciter => findReciter(id) ?? { id, name: id, nameArabic: id, style: 'murattal' };
  return [...listed, ...dropped.map((id) => ({ ...named(id), surahs: [] }))];
});

/** The user's choice. Set this, and read `defaultReciterAtom`. */
export const chosenReciterIdAtom = storedValue<string | null>({
  key: 'default-reciter',
  schema: nullable(string()),
  initial: null,
});

/** The chosen reciter; failing that, one with downloads, or else the one with the most surahs. */
export const defaultReciterAtom = atom((get): ListedReciter | undefined => {
  const fullestFirst = [...get(recitersAtom)].sort((a, b) => b.surahs.length - a.surahs.length);
  return (
    fullestFirst.find(({ id }) => id === get(chosenReciterIdAtom)) ??
    fullestFirst.find(({ id }) => get(storedIdsAtom).includes(id)) ??
    fullestFirst[0]
  );
});

/** The default reciter, asking the backend first if none is known yet. */
export async function findDefaultReciter(): Promise<ListedReciter | undefined> {
  if (!store.get(defaultReciterAtom)) await refreshCatalogue();
  return store.get(defaultReciterAtom);
}

// These read the language as they are called, so a component that shows them also uses `useLingui`.

export function reciterName({ name, nameArabic }: Reciter): string {
  return currentLocale().direction === 'rtl' ? nameArabic : name;
}

export function styleName(style: RecitationStyle): string {
  return { murattal: t`Murattal`, mujawwad: t`Mujawwad`, teaching: t`Teaching`, hadr: t`Hadr (fast)` }[style];
}
