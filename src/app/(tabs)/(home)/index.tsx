import type { ReactNode } from 'react';
import { AzkarSuggestion } from '@/features/collections/azkar-suggestion';
import { HomeScreen } from '@/features/home/home-screen';
import { KhatmCard } from '@/features/khatm/khatm-card';
import { NextPrayerCard } from '@/features/prayer/next-prayer-card';
import { RevisionCard } from '@/features/revision/revision-card';

export default function HomeRoute(): ReactNode {
  return (
    <HomeScreen>
      <NextPrayerCard />
      <KhatmCard />
      <RevisionCard />
      <AzkarSuggestion />
    </HomeScreen>
  );
}
