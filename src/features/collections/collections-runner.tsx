import { useEffect, type ReactNode } from 'react';
import { countMismatches } from '@/domain/collections/counts';
import { loadItems } from '@/services/collections/items';

/** Logs any collection that came with the wrong number of items. */
export function CollectionsRunner(): ReactNode {
  useEffect(() => {
    loadItems().then(
      (items) => countMismatches(items).forEach((mismatch) => console.error(mismatch)),
      (error: unknown) => console.warn('The collections could not be counted.', error),
    );
  }, []);
  return null;
}
