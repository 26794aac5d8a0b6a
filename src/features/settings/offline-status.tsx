import type { ReactNode } from 'react';

export function OfflineStatus(): ReactNode {
  return null;
}
