import { assets } from '@content/similar-ayahs/assets';
import { bundledFile } from '@/device/bundled-file';
import type { AyahId } from '@/domain/quran/ayah';
import { lazyCache, useCached } from './lazy-cache';

const lists = lazyCache((name: 'similar') => bundledFile.json<AyahId[][]>(assets[name]));

/** The ayahs that nearly match one, the closest first; undefined while they load. */
export const useSimilarAyahs = (ayah: AyahId): readonly AyahId[] | undefined => useCached(lists, 'similar')?.[ayah - 1];
