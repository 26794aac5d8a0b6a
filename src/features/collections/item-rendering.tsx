import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { CollectionItem } from '@/domain/collections/item';
import { translationSizeAtom } from '@/services/text-size';
import { Text } from '@/ui/text';

/** How an item is pronounced, and what it means. */
export function ItemRendering({ item }: Readonly<{ item: CollectionItem }>): ReactNode {
  const size = useAtomValue(translationSizeAtom);
  return (
    <>
      <Text language="en" tone="accent" size={size - 1}>
        {item.translit}
      </Text>
      <Text language="en" size={size}>
        {item.meaning ? `${item.translation}. ${item.meaning}` : item.translation}
      </Text>
    </>
  );
}
