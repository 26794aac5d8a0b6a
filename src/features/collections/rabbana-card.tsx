import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import type { CollectionItem } from '@/domain/collections/item';
import { pause, resume } from '@/services/player/controls';
import { isPlayingAtom, playingClipAtom } from '@/services/player/state';
import { IconButton } from '@/ui/icon-button';
import { useTheme } from '@/ui/theme';
import { ItemCard } from './item-card';
import { itemTitle } from './item-wording';
import { useRabbanaAudio } from './use-rabbana-audio';

export function RabbanaCard({ item }: Readonly<{ item: CollectionItem }>): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const audio = useRabbanaAudio();
  const isCurrent = useAtomValue(playingClipAtom) === item.id;
  const isPlaying = useAtomValue(isPlayingAtom) && isCurrent;
  if (!audio) return <ItemCard item={item} />;

  const title = itemTitle(item);
  const toggle = isPlaying ? pause : isCurrent ? resume : () => audio.play(item);
  return (
    <ItemCard
      item={item}
      isCurrent={isCurrent}
      inWholeAyahs={isCurrent && audio.isWholeAyah(item)}
      onPressArabic={toggle}
      action={
        <IconButton
          filled
          icon={isPlaying ? Pause : Play}
          tone="accent"
          size={20}
          label={isPlaying ? t`Pause ${title}` : t`Play ${title}`}
          style={{ backgroundColor: colors.accentSoft }}
          onPress={toggle}
        />
      }
    />
  );
}
