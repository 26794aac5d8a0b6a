import { bundledFile } from '@/device/bundled-file';
import { chunkOf } from '@/domain/mushaf/mushaf-data';
import type { PageNumber } from '@/domain/quran/page-number';
import type { TajweedChunk } from '@/domain/tajweed/tajweed-data';
import { lazyCache, useCached } from './lazy-cache';

const CHUNKS_IN_MEMORY = 4;

const chunks = lazyCache(async (chunk: number) => {
  const { assets } = await import('@content/tajweed/assets');
  return bundledFile.json<TajweedChunk>(assets[`tajweed${chunk}` as keyof typeof assets]);
}, CHUNKS_IN_MEMORY);

/** The rules on a page and its neighbours. Without a page, nothing is loaded. */
export const useTajweed = (page: PageNumber | undefined): TajweedChunk | undefined =>
  useCached(chunks, page && chunkOf(page));
