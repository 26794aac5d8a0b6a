import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { readingLink } from '@/domain/quran/links';
import { RecentPlaces } from '@/parts/recent-places';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { ContinueCard } from './continue-card';
import { Tiles } from './tiles';

/** `children` are the cards of other features. */
export function HomeScreen({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      isRoot
      title={t`Quran Reader`}
      actions={<IconButton icon={Settings} label={t`Settings`} onPress={() => router.navigate('/settings')} />}
    >
      <ContinueCard />
      <RecentPlaces onChoose={(ayah) => router.push(readingLink(ayah))} />
      {children}
      <Tiles />
    </Screen>
  );
}
