import { useLingui } from '@lingui/react/macro';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gregorianDate, type Day } from '@/domain/prayer/day';
import { TIME_NAMES } from '@/domain/prayer/prayers';
import { dayIn } from '@/domain/prayer/time-zone';
import type { Timetable } from '@/domain/prayer/timetable';
import { dayName } from '@/services/device-day';
import { useLocale } from '@/services/locale';
import { timeName } from '@/services/prayer/names';
import { useFontScale } from '@/ui/font-scale';
import { EachInTurn } from '@/ui/in-turn';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { MonthDays } from './month-days';
import { timetableEntry } from './wording';

/** The least that holds the seven columns. */
export const TABLE_WIDTH = 316;

/** Text may be set this much smaller than the user asks, to keep the columns. */
const MOST_SHRINKING = 1.2;

/** Days of the month, so that the columns' names are never far out of view. */
const REPEAT_HEADER_BEFORE = [11, 21];

type Props = Readonly<{ timetable: Timetable; days: readonly Day[]; today: Day; width: number }>;
type RowProps = Pick<Props, 'timetable' | 'today'> & Readonly<{ day: Day; mostScale: number }>;

function HeaderRow({ mostScale, isRepeat }: Readonly<{ mostScale: number; isRepeat?: boolean }>): ReactNode {
  const { t } = useLingui();
  return (
    <View role="row" aria-hidden={isRepeat} style={[styles.row, styles.header]}>
      {[t`Day`, ...TIME_NAMES.map(timeName)].map((title) => (
        <Text
          key={title}
          role="columnheader"
          size={11}
          variant="label"
          tone="accent"
          align="center"
          maxFontSizeMultiplier={mostScale}
          style={styles.cell}
        >
          {title}
        </Text>
      ))}
    </View>
  );
}

function DayRow({ timetable, day, today, mostScale }: RowProps): ReactNode {
  const { colors } = useTheme();
  const { formatDigits } = useLocale();
  const ground = day === today ? colors.accentSoft : day % 2 ? colors.background : undefined;
  return (
    <View role="row" style={[styles.row, { backgroundColor: ground }]}>
      <View accessible role="rowheader" style={styles.cell}>
        <Text size={13} variant="label" align="center" maxFontSizeMultiplier={mostScale}>
          {formatDigits(gregorianDate(day).day)}
        </Text>
        <Text size={11} variant="caption" tone="muted" align="center" maxFontSizeMultiplier={mostScale}>
          {dayName(day, { weekday: 'short' })}
        </Text>
      </View>
      {TIME_NAMES.map((name) => (
        <Text
          key={name}
          role="cell"
          variant="caption"
          align="center"
          maxFontSizeMultiplier={mostScale}
          style={styles.cell}
        >
          {timetableEntry(timetable, day, name)}
        </Text>
      ))}
    </View>
  );
}

export function MonthTable({ timetable, days, today, width }: Props): ReactNode {
  const { t } = useLingui();
  const fontScale = useFontScale();
  const mostScale = Math.max(1, width / TABLE_WIDTH);
  const hasEstimates = days.some((day) => timetable.on(day).estimated.length > 0);
  const passesMidnight = days.some((day) => dayIn(timetable.on(day).times.isha, timetable.timeZone) > day);
  const note = (text: string): ReactNode => (
    <Text variant="caption" tone="muted" style={styles.note}>
      {text}
    </Text>
  );
  return (
    <>
      {hasEstimates && note(t`* Estimated: the sun gives no clear sign for this time.`)}
      {passesMidnight && note(t`A Maghrib or Isha after midnight is listed under the day before.`)}
      {fontScale > mostScale * MOST_SHRINKING ? (
        <MonthDays timetable={timetable} days={days} today={today} />
      ) : (
        <View role="table" aria-label={t`Month timetable`} style={styles.table}>
          <HeaderRow mostScale={mostScale} />
          <EachInTurn share={1 / 4}>
            {days.map((day, index) => (
              <Fragment key={index}>
                {REPEAT_HEADER_BEFORE.includes(index + 1) && <HeaderRow isRepeat mostScale={mostScale} />}
                <DayRow timetable={timetable} day={day} today={today} mostScale={mostScale} />
              </Fragment>
            ))}
          </EachInTurn>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  table: { paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs / 2 },
  header: { paddingVertical: space.sm },
  note: { paddingHorizontal: space.lg, paddingTop: space.sm },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
});
