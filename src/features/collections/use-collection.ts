import { itemsOf, quranIn, type CollectionId, type CollectionItem } from '@/domain/collections/item';
import { pageOf } from '@/domain/quran/pages';
import { loadItems } from '@/services/collections/items';
import { lazyCache, useCached } from '@/services/lazy-cache';
import { loadPage } from '@/services/mushaf';

const FIRST_ITEMS = 4;

const collections = lazyCache(async (collection: CollectionId) => {
  const items = itemsOf(await loadItems(), collection);
  const passages = items.slice(0, FIRST_ITEMS).flatMap(quranIn);
  await Promise.all(passages.map(({ ayah }) => loadPage(pageOf(ayah))));
  return items;
});

/** Undefined until the first cards can take their true heights, so that no button moves from under a finger. */
export const useCollection = (collection: CollectionId): readonly CollectionItem[] | undefined =>
  useCached(collections, collection);
