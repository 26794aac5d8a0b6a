import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { MAX_QUERY_LENGTH } from '@/domain/search/text-search';
import { IconButton } from '@/ui/icon-button';
import { InTurn } from '@/ui/in-turn';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { IndexList } from './index-list';
import { IndexTabs, type IndexTab } from './index-tabs';

export function IndexScreen(): ReactNode {
  const { t } = useLingui();
  const [tab, setTab] = useState<IndexTab>('surah');
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const listed = useDeferredValue(tab);

  return (
    <Screen
      isRoot
      title={t`Quran`}
      scroll={false}
      actions={
        <>
          <IconButton icon={Search} label={t`Search`} onPress={() => router.push('/search')} />
          <IconButton icon={Bookmark} label={t`Bookmarks`} onPress={() => router.push('/bookmarks')} />
        </>
      }
      pinned={
        <>
          <SearchField
            label={t`Filter by name or number`}
            value={text}
            onChangeText={setText}
            maxLength={MAX_QUERY_LENGTH}
          />
          <IndexTabs value={tab} onChange={setTab} />
        </>
      }
    >
      <InTurn key={listed}>
        <IndexList tab={listed} query={query} />
      </InTurn>
    </Screen>
  );
}
