import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BookText from 'lucide-react-native/icons/book-text';
import { memo, useLayoutEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WordRef } from '@/domain/mushaf/layout';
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
import { useScrollToRevealed } from './use-scroll-to-revealed';

/** Once the list is sent somewhere, it moves by itself until no row has been measured for this long. */
const SETTLING_MS = 1000;
/** Keeps the last pixel of the ayah before out of view. */
const PAST_THE_RULE = -2;
/** The place goes back to the ayah before only once this much of it shows. */
const SLIVER_DP = 100;

type Props = Readonly<{ ayah: AyahId; isTranslated: boolean; onScrollTo: (ayah: AyahId) => void }>;

const ScrollingAyahs = memo(function ScrollingAyahs(props: Props & { list: RefObject<ListRef | null> }): ReactNode {
  const { ayah, isTranslated, onScrollTo, list } = props;
  const { ayahs, openedAt, jumps, noteScrolledTo } = useListedAyahs(ayah);
  const first = ayahs[0]!;
  const shown = useRef<{ ayah?: AyahId; openedAt?: AyahId; settlesAt: number }>({ settlesAt: Infinity });
  const firstVisible = useRef(ayah);
  const size = useArabicSize();

  const showPlace = useStableCallback(() => {
    const isNewList = shown.current.openedAt !== openedAt;
    shown.current = { ayah, openedAt, settlesAt: Date.now() + SETTLING_MS };
    firstVisible.current = ayah;
    if (!isNewList)
      void list.current?.scrollToIndex({ index: ayah - first, animated: false, viewOffset: PAST_THE_RULE });
  });
  useLayoutEffect(() => showPlace(), [jumps, showPlace]);

  function keepSettling(): void {
    if (Date.now() < shown.current.settlesAt) shown.current.settlesAt = Date.now() + SETTLING_MS;
  }
  function isSliver(top: AyahId): boolean {
    const state = list.current?.getState();
    return !!state && state.positionAtIndex(top + 1 - first) - state.scroll < SLIVER_DP;
  }
  function followScroll(): void {
    const [top, { ayah: place = top, settlesAt }] = [firstVisible.current, shown.current];
    if (Date.now() < settlesAt || top === place || (top === place - 1 && isSliver(top))) return;
    shown.current.ayah = top;
    noteScrolledTo(top);
    onScrollTo(top);
  }
  function onFirstVisible({ item }: { item: AyahId }): void {
    if (Date.now() < shown.current.settlesAt) return;
    firstVisible.current = item;
    followScroll();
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
      onScroll={followScroll}
      onFirstVisibleItemChanged={onFirstVisible}
    />
  );
});

/** The translation view and large print, which scroll through the whole Quran. */
export function AyahList({
  aids,
  revealed,
  ...props
}: Props & Readonly<{ aids: ReadingAids; revealed?: WordRef }>): ReactNode {
  const { t } = useLingui();
  const translation = useAtomValue(activeTranslationAtom);
  // The list opens once its first rows can take their true heights.
  const texts = useCached(translationTexts, (props.isTranslated && translation) || undefined);
  const [typeface, page] = [useTypeface(), usePageData(pageOf(props.ayah))];
  const [hasOpened, setOpened] = useState(false);
  if (typeface && page && !hasOpened) setOpened(true);
  // When all rows change their heights, only a new list keeps the place.
  const rowShape = useRowShape();
  const [list, frame] = [useRef<ListRef>(null), useRef<View>(null)];
  const rowAids = useScrollToRevealed(aids, revealed, list, frame);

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
    <View ref={frame} collapsable={false} style={styles.fill}>
      <RowAids value={rowAids}>
        <InTurn>
          <ScrollingAyahs key={rowShape} list={list} {...props} />
        </InTurn>
      </RowAids>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
