import type { ComponentProps, ReactNode } from 'react';
import type { CollectionItem } from '@/domain/collections/item';
import { List } from '@/ui/list';
import { ItemCard } from './item-card';
import { RabbanaCard } from './rabbana-card';

type ListProps = ComponentProps<typeof List<CollectionItem>>;
type Props = Pick<ListProps, 'ref' | 'extraData' | 'ListHeaderComponent' | 'ListFooterComponent'> &
  Readonly<{ items: readonly CollectionItem[]; renderCard?: (item: CollectionItem, index: number) => ReactNode }>;

function plainCard(item: CollectionItem): ReactNode {
  return item.collection === 'rabbana' ? <RabbanaCard item={item} /> : <ItemCard item={item} namesCollection />;
}

export function ItemList({ items, renderCard = plainCard, ...list }: Props): ReactNode {
  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      estimatedItemSize={420}
      renderItem={({ item, index }) => renderCard(item, index)}
      {...list}
    />
  );
}
