import { COLLECTION_IDS, itemsOf, type CollectionId, type CollectionItem } from './item';

const EXPECTED: Readonly<Record<CollectionId, readonly [least: number, most: number]>> = {
  rabbana: [40, 40],
  kalma: [6, 6],
  names: [99, 99],
  dua: [35, Infinity],
  morning: [24, Infinity],
  evening: [24, Infinity],
  'after-prayer': [10, Infinity],
};

/** A line for the log about each collection that has the wrong number of items. */
export function countMismatches(items: readonly CollectionItem[]): string[] {
  return COLLECTION_IDS.flatMap((collection) => {
    const [[least, most], { length }] = [EXPECTED[collection], itemsOf(items, collection)];
    if (length >= least && length <= most) return [];
    return `The collection "${collection}" has ${length} items, and needs ${least === most ? '' : 'at least '}${least}.`;
  });
}
