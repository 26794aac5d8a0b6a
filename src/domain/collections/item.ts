import type { AyahId } from '../quran/ayah';

export const COLLECTION_IDS = ['morning', 'evening', 'after-prayer', 'dua', 'rabbana', 'kalma', 'names'] as const;
export type CollectionId = (typeof COLLECTION_IDS)[number];

export const OCCASIONS = [
  'sleep',
  'home',
  'food',
  'worship',
  'travel',
  'weather',
  'hardship',
  'people',
  'self',
] as const;
export type Occasion = (typeof OCCASIONS)[number];

/** The collections of hadith that are cited. `Traditional` is a wording that is taught, and not one report. */
export const BOOKS = [
  'Bukhari',
  'Muslim',
  'Abu Dawud',
  'Tirmidhi',
  'Nasai',
  'Ibn Majah',
  'Ahmad',
  'Hakim',
  'Ibn Hibban',
  'Tabarani',
  'Ibn as-Sunni',
  'Traditional',
] as const;
export type Book = (typeof BOOKS)[number];
export type Source = Readonly<{ book: Book; number?: number }>;

/** Words of one ayah, counted from 1. `text` is for copying and searching; they are drawn from the mushaf's data. */
export type AyahWords = Readonly<{ ayah: AyahId; fromWord: number; toWord: number; text: string }>;

/** Arabic that is written out, or words of the Quran. */
export type Passage = string | AyahWords;

export type CollectionItem = Readonly<{
  /** Such as `dua:on-waking` or `rabbana:3`. Favourites and counts are stored under it. */
  id: string;
  /** The part of the id after the colon. */
  slug: string;
  collection: CollectionId;
  /** From 1. */
  order: number;
  arabic: readonly Passage[];
  translit: string;
  translation: string;
  sources: readonly Source[];
  repeat: number;
  occasion?: Occasion;
  /** For a Name: what it means, and an ayah in which it is found. */
  meaning?: string;
  foundIn?: AyahId;
}>;

export const toCollectionId = (text: string): CollectionId | undefined => COLLECTION_IDS.find((id) => id === text);

export const itemsOf = (items: readonly CollectionItem[], collection: CollectionId): CollectionItem[] =>
  items.filter((item) => item.collection === collection);

export const quranIn = ({ arabic }: CollectionItem): AyahWords[] => arabic.filter((part) => typeof part !== 'string');

export const arabicText = ({ arabic }: CollectionItem): string =>
  arabic.map((part) => (typeof part === 'string' ? part : part.text)).join('\n');
