import {
  startTransition,
  useCallback,
  useDeferredValue,
  useMemo,
  useReducer,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { bookmarkId } from '@/domain/bookmark';
import type { WordRef } from '@/domain/mushaf/layout';
import { AYAH_COUNT, FIRST_AYAH, type AyahId, type AyahRange } from '@/domain/quran/ayah';
import type { Purpose } from '@/domain/quran/links';
import { pageRange } from '@/domain/quran/pages';
import { FootBars } from '@/parts/foot-bars';
import { useKeepAwake } from '@/parts/use-keep-awake';
import { useShortcuts } from '@/parts/use-shortcuts';
import { toggleBookmark } from '@/services/bookmarks';
import { goToProblem } from '@/services/go-to-problem';
import { BadLink } from '@/ui/bad-link';
import { lazyPart } from '@/ui/lazy-part';
import { useTheme } from '@/ui/theme';
import { useStableCallback } from '@/ui/use-stable-callback';
import { useAfterPaint } from './after-paint';
import { Pager, type PagerControls } from './pager';
import { ReaderHeader } from './reader-header';
import { parseReaderLink, type ReaderLink, type ReaderParams } from './reader-link';
import type { OpenSheet } from './reader-sheets';
import { ReaderToolbar, type ToolbarAction } from './reader-toolbar';
import type { MenuTarget } from './reading-aids';
import { useHideAndReveal } from './use-hide-and-reveal';
import { useMarks } from './use-marks';
import { useReader } from './use-reader';
import { useReadingAids } from './use-reading-aids';
import { useRoom } from './use-room';

const AyahList = lazyPart(async () => (await import('./ayah-list')).AyahList);
const HideBar = lazyPart(async () => (await import('./hide-bar')).HideBar);
const ReaderSheets = lazyPart(async () => (await import('./reader-sheets')).ReaderSheets);

/** What other features get to draw their bars at the foot of the reader. */
export type FootProps = Readonly<{
  purpose: Purpose;
  onSheet: AyahRange;
  jumpTo: (ayah: AyahId) => void;
  hideAgain: () => void;
}>;

type Props = Readonly<{ params: ReaderParams; Foot: ComponentType<FootProps> }>;

export function ReaderScreen({ params, Foot }: Props): ReactNode {
  const link = useMemo(() => parseReaderLink(params), [params]);
  return 'kind' in link ? <BadLink message={goToProblem(link)} /> : <OpenReader link={link} Foot={Foot} />;
}

function OpenReader({ link, Foot }: Readonly<{ link: ReaderLink; Foot: Props['Foot'] }>): ReactNode {
  const { colors } = useTheme();
  const { room, measure, padding, isLow } = useRoom();
  const reader = useReader(link, room);
  const { ayah, view, onSheet, turn } = reader;
  const hide = useHideAndReveal(link.purpose.for);
  const pager = useRef<PagerControls>(null);
  const [sheet, setSheet] = useState<OpenSheet>();
  const [showsToolbar, setShowsToolbar] = useState(true);
  const [isPageShown, notePageShown] = useReducer(() => true, false);
  const marks = useMarks(isPageShown || view !== 'page');
  const aids = useReadingAids({
    selected: useDeferredValue(sheet?.kind === 'menu' ? sheet.target.ayah : undefined) ?? reader.sought,
    marks,
    hide,
    openMenu: useCallback((target: MenuTarget) => startTransition(() => setSheet({ kind: 'menu', target })), []),
    explainWord: useCallback((word: WordRef) => setSheet({ kind: 'tajweed', word }), []),
  });

  // A spread is bookmarked by either page.
  const bookmarked = [ayah, onSheet.first, onSheet.last].find((on) =>
    marks.bookmarks.has(bookmarkId({ kind: 'page', ayah: on })),
  );
  const actions: Record<ToolbarAction, () => void> = {
    next: () => turn(1),
    previous: () => turn(-1),
    bookmark: () => void toggleBookmark({ kind: 'page', ayah: bookmarked ?? ayah }),
    'go-to': () => setSheet({ kind: 'go-to' }),
    translation: reader.toggleTranslation,
    play: reader.togglePlay,
  };
  const act = useStableCallback((action: ToolbarAction) => actions[action]());
  const openOptions = useCallback(() => startTransition(() => setSheet({ kind: 'options' })), []);
  useKeepAwake();
  useShortcuts({
    ArrowLeft: actions.next,
    ArrowRight: actions.previous,
    ...(view === 'page' && { PageDown: actions.next, PageUp: actions.previous }),
    b: actions.bookmark,
    g: actions['go-to'],
    t: actions.translation,
    p: actions.play,
  });

  const { first, last } = view === 'page' ? onSheet : { first: ayah, last: ayah };
  const inHeader = useAfterPaint(useMemo(() => ({ first, last }), [first, last]));
  return (
    <View role="main" style={[styles.fill, padding, { backgroundColor: colors.page }]}>
      <ReaderHeader {...inHeader} onOptions={openOptions} />
      <View style={[styles.text, { borderColor: colors.border }]}>
        <View style={styles.fill} onLayout={measure}>
          {view === 'page' ? (
            <Pager
              ref={pager}
              page={reader.page}
              focus={{ ayah, sought: reader.sought, revealed: hide.revealed, attempt: hide.attempt }}
              expected={sheet?.kind === 'go-to' ? sheet.expected : undefined}
              arrangement={reader.arrangement}
              aids={aids}
              onTurn={turn}
              onShown={notePageShown}
              onTap={() => setShowsToolbar(!showsToolbar)}
            />
          ) : (
            <AyahList
              key={view}
              ayah={ayah}
              isTranslated={view === 'translation'}
              aids={aids}
              revealed={hide.lastRevealed}
              onScrollTo={reader.moveTo}
            />
          )}
        </View>
      </View>
      <FootBars>
        <Foot purpose={link.purpose} onSheet={onSheet} jumpTo={reader.jumpTo} hideAgain={() => hide.hide(true)} />
        <View style={isLow && styles.sideBySide}>
          {hide.hiding && (
            <HideBar
              hide={hide}
              hiding={hide.hiding}
              inView={{ first: view === 'page' ? pageRange(reader.page).first : ayah, last: onSheet.last }}
              turnOnward={actions.next}
              moveTo={reader.moveTo}
              sheetStart={view === 'page' ? onSheet.first : ayah}
            />
          )}
          {(showsToolbar || view !== 'page') && (
            <ReaderToolbar
              isFirst={onSheet.first === FIRST_AYAH}
              isLast={onSheet.last === AYAH_COUNT}
              isBookmarked={!!bookmarked}
              isTranslated={view === 'translation'}
              onAction={act}
            />
          )}
        </View>
      </FootBars>
      {sheet && (
        <ReaderSheets
          sheet={sheet}
          reader={reader}
          hide={hide}
          onZoom={(factor) => pager.current?.zoomBy(factor)}
          onOpen={setSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  text: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1 },
  sideBySide: { flexDirection: 'row', justifyContent: 'center' },
});
