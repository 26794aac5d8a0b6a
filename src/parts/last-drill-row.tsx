import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { Drill } from '@/domain/audio/drill';
import { readingLink } from '@/domain/quran/links';
import { startDrill } from '@/services/player/controls';
import { lastDrillAtom } from '@/services/player/settings';
import { ayahName } from '@/services/quran-names';
import { Row } from '@/ui/row';

/** Starts a drill on its page. Continue and the lesson stay where they are. */
export function beginDrill(drill: Drill): void {
  void startDrill(drill);
  router.push(readingLink(drill.first, { for: 'drill' }));
}

export function LastDrillRow(): ReactNode {
  const { t } = useLingui();
  const drill = useAtomValue(lastDrillAtom);
  if (!drill) return null;
  return (
    <Row
      icon={Play}
      title={t`Repeat the last drill`}
      subtitle={`${ayahName(drill.first)} – ${ayahName(drill.last)}`}
      onPress={() => beginDrill(drill)}
    />
  );
}
