import type { ReactNode } from 'react';

export default function QuranRoute(): ReactNode {
  return null;
}
