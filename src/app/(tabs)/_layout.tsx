import type { ReactNode } from 'react';
import { PlayerBar } from '@/features/player/player-bar';
import { AppTabs } from '@/features/shell/app-tabs';

export default function TabsLayout(): ReactNode {
  return <AppTabs aboveBar={<PlayerBar />} />;
}
