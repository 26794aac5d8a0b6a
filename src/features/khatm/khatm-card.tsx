import type { ReactNode } from 'react';

export function KhatmCard(): ReactNode {
  return null;
}
