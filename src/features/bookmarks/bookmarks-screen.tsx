import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { bookmarkId, type Bookmark } from '@/domain/bookmark';
import { databaseStateAtom } from '@/services/db/problems';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { List } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { Screen } from '@/ui/screen';
import { StateMessage } from '@/ui/state-message';
import { BookmarkEditor } from './bookmark-editor';
import { BookmarkRow } from './bookmark-row';
import { useBookmarkList } from './use-bookmark-list';

export function BookmarksScreen(): ReactNode {
  const { t } = useLingui();
  const { shown, showMore, tags, tag, chooseTag } = useBookmarkList();
  const isUnreadable = ['newer', 'unreadable'].includes(useAtomValue(databaseStateAtom));
  const [editing, setEditing] = useState<Bookmark>();

  if (isUnreadable && !shown?.length) {
    const action = { label: t`Restore`, onPress: () => router.push('/settings/backup') };
    return (
      <Screen title={t`Bookmarks`}>
        <StateMessage icon={BookmarkIcon} title={t`Your data could not be opened`} action={action} />
      </Screen>
    );
  }
  const filter = tags.length > 0 && (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Choice
        label={t`Tags`}
        layout="chips"
        value={tag}
        onChange={chooseTag}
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
            estimatedItemSize={96}
            recycleItems
            onEndReached={showMore}
            onEndReachedThreshold={2}
            renderItem={({ item }) => <BookmarkRow bookmark={item} onEdit={setEditing} />}
          />
        </GestureHandlerRootView>
      )}
      {editing && <BookmarkEditor bookmark={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
