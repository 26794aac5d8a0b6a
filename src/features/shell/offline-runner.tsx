import type { ReactNode } from 'react';

export function OfflineRunner(): ReactNode {
  return null;
}
