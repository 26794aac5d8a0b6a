import type { ReactNode } from 'react';

export function NextPrayerCard(): ReactNode {
  return null;
}
