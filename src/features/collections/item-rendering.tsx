import type { ReactNode } from 'react';
import type { CollectionItem } from '@/domain/collections/item';
import { useTranslationType } from '@/services/text-size';
import { Text } from '@/ui/text';

/** How an item is pronounced, and what it means. */
export function ItemRendering({ item }: Readonly<{ item: CollectionItem }>): ReactNode {
  const type = useTranslationType();
  return (
    <>
      {/* Its words are long, so it grows less. */}
      <Text
        language="en"
        tone="accent"
        size={type.size - 1}
        maxFontSizeMultiplier={Math.max(1, type.maxFontSizeMultiplier * 0.85)}
      >
        {item.translit}
      </Text>
      <Text language="en" {...type}>
        {item.meaning ? `${item.translation}. ${item.meaning}` : item.translation}
      </Text>
    </>
  );
}
