import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DownloadsScreen } from '@/features/downloads/downloads-screen';

export default function DownloadsRoute(): ReactNode {
  return <DownloadsScreen reciterId={String(useLocalSearchParams().reciter).toLowerCase()} />;
}
