import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookText from 'lucide-react-native/icons/book-text';
import { memo, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import type { AyahId } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { useArabicSize } from '@/parts/use-arabic-size';
import { useCached } from '@/services/lazy-cache';
import { usePageData, useTypeface } from '@/services/mushaf';
import { activeTranslationAtom, translationTexts } from '@/services/translations';
import { InTurn } from '@/ui/in-turn';
import { List, type ListRef } from '@/ui/list';
import { Loading } from '@/ui/loading';
import { StateMessage } from '@/ui/state-message';
import { useStableCallback } from '@/ui/use-stable-callback';
import { AyahRow, RowAids, useRowShape } from './ayah-row';
import type { ReadingAids } from './reading-aids';
import { useListedAyahs } from './use-listed-ayahs';

/** Once the list is sent somewhere, it moves by itself until no row has been measured for this long. */
const SETTLING_MS = 1000;
/** Keeps the last pixel of the ayah before out of view. */
const PAST_THE_RULE = -2;

type Props = Readonly<{ ayah: AyahId; isTranslated: boolean; onScrollTo: (ayah: AyahId) => void }>;

const ScrollingAyahs = memo(function ScrollingAyahs({ ayah, isTranslated, onScrollTo }: Props): ReactNode {
  const list = useRef<ListRef>(null);
  const { ayahs, openedAt, jumps, noteScrolledTo } = useListedAyahs(ayah);
  const first = ayahs[0]!;
  const shown = useRef<{ ayah?: AyahId; openedAt?: AyahId; settlesAt: number }>({ settlesAt: Infinity });
  const size = useArabicSize();

  const showPlace = useStableCallback(() => {
    const isNewList = shown.current.openedAt !== openedAt;
    shown.current = { ayah, openedAt, settlesAt: Date.now() + SETTLING_MS };
    if (!isNewList)
      void list.current?.scrollToIndex({ index: ayah - first, animated: false, viewOffset: PAST_THE_RULE });
  });
  useLayoutEffect(() => showPlace(), [jumps, showPlace]);

  function keepSettling(): void {
    if (Date.now() < shown.current.settlesAt) shown.current.settlesAt = Date.now() + SETTLING_MS;
  }
  function onFirstVisible({ item }: { item: AyahId }): void {
    if (Date.now() < shown.current.settlesAt || item === shown.current.ayah) return;
    shown.current.ayah = item;
    noteScrolledTo(item);
    onScrollTo(item);
  }
  return (
    <List
      key={openedAt}
      ref={list}
      data={ayahs}
      maintainVisibleContentPosition
      keyExtractor={String}
      renderItem={({ item }) => <AyahRow ayah={item} isTranslated={isTranslated} />}
      // The rows above the reader's place decide where the list stands, so they take their true heights at once.
      isAtOnce={(index) => first + index < ayah}
      estimatedItemSize={(isTranslated ? 170 : 60) + (size * size) / 6}
      initialScrollIndex={{ index: openedAt - first, viewOffset: PAST_THE_RULE }}
      onItemSizeChanged={keepSettling}
      onUserScroll={() => (shown.current.settlesAt = 0)}
      onFirstVisibleItemChanged={onFirstVisible}
    />
  );
});

/** The translation view and large print, which scroll through the whole Quran. */
export function AyahList({ aids, ...props }: Props & Readonly<{ aids: ReadingAids }>): ReactNode {
  const { t } = useLingui();
  const translation = useAtomValue(activeTranslationAtom);
  // The list opens once its first rows can take their true heights.
  const texts = useCached(translationTexts, (props.isTranslated && translation) || undefined);
  const [typeface, page] = [useTypeface(), usePageData(pageOf(props.ayah))];
  const [hasOpened, setOpened] = useState(false);
  if (typeface && page && !hasOpened) setOpened(true);
  // When all rows change their heights, only a new list keeps the place.
  const rowShape = useRowShape();

  if (props.isTranslated && !translation) {
    const action = { label: t`Translation Settings`, onPress: () => router.push('/settings/translation') };
    return (
      <StateMessage
        icon={BookText}
        title={t`Choose a translation`}
        message={t`Ten come with the app.`}
        action={action}
      />
    );
  }
  if (!hasOpened || (props.isTranslated && !texts)) return <Loading />;
  return (
    <RowAids value={aids}>
      <InTurn>
        <ScrollingAyahs key={rowShape} {...props} />
      </InTurn>
    </RowAids>
  );
}
