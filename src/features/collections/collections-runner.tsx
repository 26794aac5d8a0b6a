import type { ReactNode } from 'react';

export function CollectionsRunner(): ReactNode {
  return null;
}
