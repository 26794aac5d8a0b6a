import type { ReactNode } from 'react';

export default function PrayerRoute(): ReactNode {
  return null;
}
