import type { ReactNode } from 'react';

export function PrayerRunner(): ReactNode {
  return null;
}
