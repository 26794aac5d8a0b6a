import { rabbanaClips } from '@/device/rabbana-clips';
import { findReciter } from '@/domain/audio/reciters';
import { itemsOf, type CollectionItem } from '@/domain/collections/item';
import { useItems } from '@/services/collections/items';
import { lazyCache, useCached } from '@/services/lazy-cache';
import { useLocale } from '@/services/locale';
import { playClips } from '@/services/player/controls';
import type { Clip } from '@/services/player/track';
import { itemTitle } from './item-wording';

export type RabbanaAudio = Readonly<{
  reciterName: string;
  playAll: () => void;
  play: (item: CollectionItem) => void;
  isWholeAyah: (item: CollectionItem) => boolean;
}>;

const indexes = lazyCache(async (_name: 'rabbana') => (await rabbanaClips.index()) ?? null);

/** Undefined while it loads, and null in a build that has no recordings. */
export function useRabbanaAudio(): RabbanaAudio | null | undefined {
  const { direction } = useLocale();
  const [index, items = []] = [useCached(indexes, 'rabbana'), useItems()];
  if (!index) return index;

  const reciter = findReciter(index.reciterId);
  const reciterName = (direction === 'rtl' ? reciter?.nameArabic : reciter?.name) ?? index.reciterId;
  const clipOf = (item: CollectionItem): Clip => ({
    id: item.id,
    title: itemTitle(item),
    subtitle: reciterName,
    uri: () => rabbanaClips.uri(index.clips[item.order - 1]!.file),
  });
  return {
    reciterName,
    playAll: () => void playClips(itemsOf(items, 'rabbana').map(clipOf)),
    play: (item) => void playClips([clipOf(item)]),
    isWholeAyah: (item) => index.clips[item.order - 1]!.isWholeAyah,
  };
}
