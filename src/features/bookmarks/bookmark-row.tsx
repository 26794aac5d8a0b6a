import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bookmark } from '@/domain/bookmark';
import { languageByScript } from '@/domain/language';
import { ayahKey } from '@/domain/quran/ayah';
import { ayahLink } from '@/domain/quran/links';
import { pageOf } from '@/domain/quran/pages';
import { removeBookmark } from '@/services/bookmarks';
import { useLocale } from '@/services/locale';
import { Divider } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { bookmarkTitle } from './bookmark-title';
import { SwipeToDelete } from './swipe-to-delete';

/** A browser sends a click at the end of a drag with the mouse. */
const CLICK_AFTER_SWIPE_MS = 300;

type Props = Readonly<{ bookmark: Bookmark; onEdit: (bookmark: Bookmark) => void }>;

export const BookmarkRow = memo(function BookmarkRow({ bookmark, onEdit }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDate, language } = useLocale();
  const { colors } = useTheme();
  const swipedAt = useRef(0);
  const { kind, ayah, note, tags, createdAt } = bookmark;
  const title = bookmarkTitle(bookmark);
  const testID = `bookmark-${kind === 'page' ? `page-${pageOf(ayah)}` : ayahKey(ayah).replace(':', '-')}`;
  const unlessSwiped = (action: () => unknown) => (): void =>
    void (Date.now() - swipedAt.current > CLICK_AFTER_SWIPE_MS && action());
  // In the Urdu interface, what is written in Arabic letters is Urdu, and takes its face.
  function languageOf(text: string): string {
    const byScript = languageByScript(text);
    return byScript === 'ar' && language === 'ur' ? language : byScript;
  }
  const remove = (): Promise<boolean> => removeBookmark(bookmark);

  return (
    <SwipeToDelete testID={`swipe-${testID}`} onSwiping={() => (swipedAt.current = Date.now())} onDelete={remove}>
      <View testID={testID} style={styles.row}>
        <Touchable
          onPress={unlessSwiped(() => router.push(`${ayahLink(ayah)}${kind === 'page' ? '?whole=page' : ''}`))}
          style={styles.text}
        >
          <Text variant="label" size={16}>
            {title}
          </Text>
          {!!note && <Text language={languageOf(note)}>{note}</Text>}
          <View style={styles.details}>
            <Text variant="caption" tone="muted">
              {formatDate(createdAt)}
            </Text>
            {tags.map((tag) => (
              <Text
                key={tag}
                variant="caption"
                tone="accent"
                language={languageOf(tag)}
                style={[styles.tag, { backgroundColor: colors.accentSoft }]}
              >
                {tag}
              </Text>
            ))}
          </View>
        </Touchable>
        <IconButton
          icon={Pencil}
          tone="muted"
          size={20}
          label={t`Edit ${title}`}
          onPress={unlessSwiped(() => onEdit(bookmark))}
        />
        {/* The list reuses a deleted bookmark's row, and the focus must not go with it. */}
        <IconButton
          key={testID}
          icon={Trash}
          tone="muted"
          size={20}
          label={t`Delete ${title}`}
          onPress={unlessSwiped(remove)}
        />
      </View>
      <Divider />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  text: { flex: 1, gap: space.xs, paddingVertical: space.md, paddingStart: space.lg },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  tag: { paddingHorizontal: space.sm, borderRadius: radius.sm, overflow: 'hidden', maxWidth: '100%' },
});
