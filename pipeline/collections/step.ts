import { countMismatches } from '@/domain/collections/counts';
import type { Step } from '../step';
import { collectionItems } from './items';

export const step: Step = {
  build: (output) => {
    const items = collectionItems();
    const mismatches = countMismatches(items);
    if (mismatches.length > 0) throw new Error(mismatches.join('\n'));
    output.asset('items.dat', JSON.stringify(items));
  },
};
