import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { bookmarkId, tidyTags, type Bookmark } from '@/domain/bookmark';
import { bookmarksAtom } from '@/services/bookmarks';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { List } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { BookmarkEditor } from './bookmark-editor';
import { BookmarkRow } from './bookmark-row';

const MOST_TAG_FILTERS = 50;

export function BookmarksScreen(): ReactNode {
  const { t } = useLingui();
  const bookmarks = useAtomValue(bookmarksAtom);
  const [editing, setEditing] = useState<Bookmark>();
  const [chosenTag, setChosenTag] = useState('');
  const tags = useMemo(
    () => tidyTags([...new Set(bookmarks?.flatMap((bookmark) => bookmark.tags))]).slice(0, MOST_TAG_FILTERS),
    [bookmarks],
  );
  const tag = tags.includes(chosenTag) ? chosenTag : '';
  const shown = useMemo(
    () =>
      tag
        ? bookmarks?.filter((bookmark) => bookmark.tags.some((own) => own.toLowerCase() === tag.toLowerCase()))
        : bookmarks,
    [bookmarks, tag],
  );

  const filter = tags.length > 0 && (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Choice
        label={t`Tags`}
        layout="chips"
        value={tag}
        onChange={setChosenTag}
        options={[{ value: '', label: t`All` }, ...tags.map((value) => ({ value, label: value }))]}
      />
    </ScrollView>
  );
  return (
    <Screen title={t`Bookmarks`} pinned={filter} scroll={!shown?.length}>
      {!shown && <Loading />}
      {shown?.length === 0 && (
        <StateMessage
          icon={BookmarkIcon}
          title={t`No bookmarks yet.`}
          message={t`While reading, bookmark the page from the toolbar, or press and hold an ayah.`}
          action={{ label: t`Open the Quran`, onPress: () => router.navigate('/quran') }}
        >
          <Button kind="plain" label={t`Import from another app`} onPress={() => router.push('/settings/backup')} />
        </StateMessage>
      )}
      {!!shown?.length && (
        <GestureHandlerRootView style={styles.fill}>
          <List
            data={shown}
            keyExtractor={bookmarkId}
            estimatedItemSize={72}
            renderItem={({ item }) => <BookmarkRow bookmark={item} onEdit={setEditing} />}
          />
        </GestureHandlerRootView>
      )}
      {editing && <BookmarkEditor bookmark={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
