import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Day } from '@/domain/prayer/day';
import { TIME_NAMES } from '@/domain/prayer/prayers';
import type { Timetable } from '@/domain/prayer/timetable';
import { useLocale } from '@/services/locale';
import { timeName } from '@/services/prayer/names';
import { useFontScale } from '@/ui/font-scale';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { dayText } from './wording';

const LEAST_WIDTH = 320;

/** As in a printed timetable, the column says whether it is morning or evening. */
const withoutPeriod = (time: string): string => /[\d٠-٩]+[:.][\d٠-٩]+/.exec(time)?.[0] ?? time;

type Props = Readonly<{ timetable: Timetable; days: readonly Day[]; today: Day }>;

/** Scrolls sideways on a narrow screen, or with large text. */
export function MonthTable({ timetable, days, today }: Props): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatTime } = useLocale();
  const fontScale = useFontScale();

  function dayRow(day: Day): ReactNode {
    const { times, estimated } = timetable.on(day);
    const date = dayText(day, { weekday: 'short', day: 'numeric' });
    const ground = day === today ? colors.accentSoft : day % 2 ? colors.background : undefined;
    return (
      <View key={day} role="row" style={[styles.row, { backgroundColor: ground }]}>
        <Text role="rowheader" size={12} variant="label" align="center" style={styles.cell}>
          {date}
        </Text>
        {TIME_NAMES.map((name) => (
          <Text key={name} role="cell" variant="caption" align="center" style={styles.cell}>
            {withoutPeriod(formatTime(times[name], timetable.timeZone)) + (estimated.includes(name) ? '*' : '')}
          </Text>
        ))}
      </View>
    );
  }
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.scroller}>
      <View role="table" aria-label={t`Month timetable`} style={[styles.table, { width: LEAST_WIDTH * fontScale }]}>
        <View role="row" style={styles.row}>
          {[t`Day`, ...TIME_NAMES.map(timeName)].map((title) => (
            <Text
              key={title}
              role="columnheader"
              size={11}
              variant="label"
              tone="accent"
              align="center"
              style={styles.cell}
            >
              {title}
            </Text>
          ))}
        </View>
        {days.map(dayRow)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 1 },
  table: { flexGrow: 1, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
});
