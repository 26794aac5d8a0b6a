import type { ReactNode } from 'react';
import { AppShell } from '@/features/shell/app-shell';
import type { RunnerLoader } from '@/features/shell/runners';
import { ScreenStack } from '@/features/shell/screen-stack';

const RUNNERS: readonly RunnerLoader[] = [
  async () => (await import('@/features/shell/offline-runner')).OfflineRunner,
  async () => (await import('@/features/prayer/prayer-runner')).PrayerRunner,
  async () => (await import('@/features/downloads/downloads-runner')).DownloadsRunner,
  async () => (await import('@/features/collections/collections-runner')).CollectionsRunner,
];

export default function RootLayout(): ReactNode {
  return (
    <AppShell runners={RUNNERS}>
      <ScreenStack />
    </AppShell>
  );
}
