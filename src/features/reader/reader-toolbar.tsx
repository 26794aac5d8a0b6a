import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import BookText from 'lucide-react-native/icons/book-text';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hash from 'lucide-react-native/icons/hash';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isPlayingAtom } from '@/services/player/state';
import { Directed } from '@/ui/directed';
import { IconButton } from '@/ui/icon-button';
import { COLUMN_WIDTH } from '@/ui/theme';
import { BarButton } from './bar-button';

export type ToolbarAction = 'next' | 'previous' | 'bookmark' | 'go-to' | 'translation' | 'play';

type Props = Readonly<{
  isFirst: boolean;
  isLast: boolean;
  isBookmarked: boolean;
  isTranslated: boolean;
  onAction: (action: ToolbarAction) => void;
}>;

/** Onward is to the left in every language, as in the book. */
export const ReaderToolbar = memo(function ReaderToolbar(props: Props): ReactNode {
  const { isFirst, isLast, isBookmarked, isTranslated, onAction } = props;
  const { t } = useLingui();
  const isPlaying = useAtomValue(isPlayingAtom);
  return (
    <Directed direction="ltr" style={styles.bar}>
      <IconButton icon={ChevronLeft} label={t`Next page`} disabled={isLast} onPress={() => onAction('next')} />
      <BarButton
        icon={Bookmark}
        caption={t`Bookmark`}
        aria-label={isBookmarked ? t`Remove page bookmark` : t`Bookmark page`}
        isOn={isBookmarked}
        filled={isBookmarked}
        onPress={() => onAction('bookmark')}
      />
      <BarButton icon={Hash} caption={t`Go to`} aria-label={t`Go to page`} onPress={() => onAction('go-to')} />
      <BarButton
        icon={BookText}
        caption={t`Translation`}
        role="switch"
        aria-checked={isTranslated}
        isOn={isTranslated}
        onPress={() => onAction('translation')}
      />
      <BarButton
        icon={isPlaying ? Pause : Play}
        caption={isPlaying ? t`Pause` : t`Play`}
        onPress={() => onAction('play')}
      />
      <IconButton
        icon={ChevronRight}
        label={t`Previous page`}
        disabled={isFirst}
        onPress={() => onAction('previous')}
      />
    </Directed>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
