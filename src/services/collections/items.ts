import { assets } from '@content/collections/assets';
import { bundledFile } from '@/device/bundled-file';
import type { CollectionItem } from '@/domain/collections/item';
import { lazyCache, useCached } from '../lazy-cache';

const files = lazyCache((name: 'items') => bundledFile.json<readonly CollectionItem[]>(assets[name]));

/** The items of every collection, in order. */
export const loadItems = (): Promise<readonly CollectionItem[]> => files.load('items');

export const useItems = (isWanted = true): readonly CollectionItem[] | undefined =>
  useCached(files, isWanted ? 'items' : undefined);
