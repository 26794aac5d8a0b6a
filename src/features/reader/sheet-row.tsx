import { createContext, memo, use, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { MOVING_LAYER } from '@/device/animation';
import { pageLeft, pagesOnSheet, type Arrangement } from '@/domain/mushaf/viewport';
import { useTheme } from '@/ui/theme';
import { MushafPage } from './mushaf-page';
import type { PageMotion } from './page-motion';
import type { ReadingAids } from './reading-aids';
import type { ReportPage, Slots } from './use-drawn-sheets';

/** It passes by the row and its gestures, so that a turn renders only the two sheets concerned. */
export const InViewContext = createContext({ sheet: 0, zoom: 1 });

type Shared = Readonly<{ arrangement: Arrangement; aids: ReadingAids; report: ReportPage }>;

function Pages({ sheet, arrangement, aids, report }: Shared & { sheet: number }): ReactNode {
  const inView = use(InViewContext);
  return pagesOnSheet(sheet, arrangement).map((page, index) => (
    <MushafPage
      key={index}
      page={page}
      size={arrangement.page}
      left={pageLeft(index, arrangement)}
      zoom={sheet === inView.sheet ? inView.zoom : 1}
      isInView={sheet === inView.sheet}
      aids={aids}
      report={report}
    />
  ));
}

const Sheet = memo(function Sheet({ motion, ...pages }: Shared & { sheet: number; motion: PageMotion }): ReactNode {
  const { colors } = useTheme();
  const { room, sheet, pagesPerSheet } = pages.arrangement;
  const transform = [{ translateX: motion.x }, { translateY: motion.y }, { scale: motion.zoom }];
  return (
    <View style={[styles.slot, room, { transform: [{ translateX: -pages.sheet * room.width }] }]}>
      <Animated.View style={[styles.sheet, sheet, { transform }]}>
        <Pages {...pages} />
        {pagesPerSheet === 2 && <View style={[styles.spine, { backgroundColor: colors.border }]} />}
      </Animated.View>
    </View>
  );
});

/** All sheets lie in one row that runs leftwards, of which only those in `slots` exist. */
export function SheetRow({ slots, ...shared }: Shared & { slots: Slots; motion: PageMotion }): ReactNode {
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, MOVING_LAYER, { transform: [{ translateX: shared.motion.slide }] }]}
    >
      {slots.map((sheet, slot) => sheet !== undefined && <Sheet key={slot} sheet={sheet} {...shared} />)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', overflow: 'hidden' },
  sheet: { transformOrigin: '0px 0px' },
  spine: { position: 'absolute', left: '50%', top: 12, bottom: 12, width: 1 },
});
