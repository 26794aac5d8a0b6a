import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { arabicText, quranIn, type Book, type CollectionItem } from '@/domain/collections/item';
import { ayahRef } from '@/domain/quran/ayah';
import { currentLocale } from '@/services/locale';
import { ayahName } from '@/services/quran-names';
import { ITEM_TITLES } from './item-titles';

// These read the language as they are called, so a component that shows them also uses `useLingui`.

const BOOK_NAMES: Readonly<Record<Book, MessageDescriptor>> = {
  Bukhari: msg`Sahih al-Bukhari`,
  Muslim: msg`Sahih Muslim`,
  'Abu Dawud': msg`Abu Dawud`,
  Tirmidhi: msg`At-Tirmidhi`,
  Nasai: msg`An-Nasa’i`,
  'Ibn Majah': msg`Ibn Majah`,
  Ahmad: msg`Musnad Ahmad`,
  Hakim: msg`Al-Hakim`,
  'Ibn Hibban': msg`Ibn Hibban`,
  Tabarani: msg`At-Tabarani`,
  'Ibn as-Sunni': msg`Ibn as-Sunni`,
  Traditional: msg`As taught in South Asia`,
};

export function itemTitle(item: CollectionItem): string {
  const title = ITEM_TITLES[item.slug];
  if (title) return i18n._(title);
  const number = currentLocale().formatDigits(item.order);
  return item.collection === 'rabbana' ? t`Rabbana ${number}` : item.translit;
}

/** Such as "Al-Baqarah 2:285–286 · Sahih al-Bukhari 4008". */
export function itemSources(item: CollectionItem): string {
  const { formatDigits } = currentLocale();
  const [first = item.foundIn, ...others] = quranIn(item).map(({ ayah }) => ayah);
  const last = others.at(-1);
  const passage = first ? [ayahName(first) + (last ? `–${formatDigits(ayahRef(last).ayah)}` : '')] : [];
  const hadiths = item.sources.map(({ book, number = '' }) =>
    `${i18n._(BOOK_NAMES[book])} ${formatDigits(number)}`.trim(),
  );
  return [...passage, ...hadiths].join(' · ');
}

export function textToShare(item: CollectionItem): string {
  return [arabicText(item), item.translit, item.translation, itemSources(item)].join('\n\n');
}
