import type { ReactNode } from 'react';
import { AzkarSuggestion } from '@/features/collections/azkar-suggestion';
import { HomeScreen } from '@/features/home/home-screen';
import { KhatmCard } from '@/features/khatm/khatm-card';
import { NextPrayerCard } from '@/features/prayer/next-prayer-card';

export default function HomeRoute(): ReactNode {
  return (
    <HomeScreen>
      <NextPrayerCard />
      <KhatmCard />
      <AzkarSuggestion />
    </HomeScreen>
  );
}
