import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { itemFinder } from '@/domain/collections/find-items';
import type { CollectionItem } from '@/domain/collections/item';
import { StateMessage } from '@/ui/state-message';
import { COLLECTION_LABELS, OCCASION_LABELS } from './collection-labels';
import { ItemList } from './item-list';
import { itemTitle } from './item-wording';

type Props = Readonly<{ items: readonly CollectionItem[]; query: string }>;

const Found = memo(function Found({ items, query }: Props): ReactNode {
  const { t } = useLingui();
  const find = useMemo(
    () =>
      itemFinder(items, (item) =>
        [
          itemTitle(item),
          t(COLLECTION_LABELS[item.collection].title),
          item.occasion && t(OCCASION_LABELS[item.occasion]),
        ].join(' '),
      ),
    [items, t],
  );
  const found = find(query);
  if (found.length > 0) return <ItemList key={query} items={found} />;
  return (
    <StateMessage
      icon={SearchX}
      title={t`Nothing found`}
      message={t`Try an occasion, such as travel, or a word in Arabic or English.`}
    />
  );
});

/** The results follow the keys, and yield to the next. */
export function SearchResults({ items, query }: Props): ReactNode {
  const answered = useDeferredValue(query, '');
  return answered !== '' && <Found items={items} query={answered} />;
}
