import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';
import { tidyTags, type Bookmark } from '@/domain/bookmark';
import { bookmarkRowsAtom, fromBookmarkRow, tagsOfRow } from '@/services/bookmarks';

const MOST_TAG_FILTERS = 50;
/** The list grows as it is scrolled, so that it opens as fast with thousands as with a few. */
const FIRST_COUNT = 100;

export type BookmarkList = Readonly<{
  /** Undefined while they load. */
  shown?: readonly Bookmark[];
  showMore: () => void;
  tags: readonly string[];
  /** Empty for all. */
  tag: string;
  chooseTag: (tag: string) => void;
}>;

export function useBookmarkList(): BookmarkList {
  const rows = useAtomValue(bookmarkRowsAtom);
  const [chosenTag, chooseTag] = useState('');
  const [count, setCount] = useState(FIRST_COUNT);

  const tags = useMemo(() => {
    const tagLists = [...new Set(rows?.map((row) => row.tags))];
    return tidyTags(tagLists.flatMap((list) => tagsOfRow({ tags: list }))).slice(0, MOST_TAG_FILTERS);
  }, [rows]);
  const tag = tags.includes(chosenTag) ? chosenTag : '';

  const shown = useMemo(() => {
    const tagged = tag
      ? rows?.filter((row) => tagsOfRow(row).some((own) => own.toLowerCase() === tag.toLowerCase()))
      : rows;
    return tagged?.slice(0, count).map(fromBookmarkRow);
  }, [rows, tag, count]);

  return { shown, showMore: () => shown?.length === count && setCount(2 * count), tags, tag, chooseTag };
}
