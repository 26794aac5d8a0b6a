import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@/domain/prayer/day';
import { TIME_NAMES } from '@/domain/prayer/prayers';
import type { Timetable } from '@/domain/prayer/timetable';
import { dayName } from '@/services/device-day';
import { timeName } from '@/services/prayer/names';
import { EachInTurn } from '@/ui/in-turn';
import { Text } from '@/ui/text';
import { space, useTheme } from '@/ui/theme';
import { timetableEntry } from './wording';

type Props = Readonly<{ timetable: Timetable; days: readonly Day[]; today: Day }>;

function DayBlock({ timetable, day, today }: Omit<Props, 'days'> & Readonly<{ day: Day }>): ReactNode {
  const { colors } = useTheme();
  const ground = day === today ? colors.accentSoft : day % 2 ? colors.background : undefined;
  return (
    <View role="listitem" style={[styles.day, { backgroundColor: ground }]}>
      <Text variant="label" tone="accent" align="center">
        {dayName(day, { weekday: 'long', day: 'numeric', month: 'long' })}
      </Text>
      <View style={styles.times}>
        {TIME_NAMES.map((name) => (
          <View key={name} accessible style={styles.time}>
            <Text variant="caption" tone="muted" align="center" maxFontSizeMultiplier={1.5}>
              {timeName(name)}
            </Text>
            <Text variant="label" align="center" maxFontSizeMultiplier={2}>
              {timetableEntry(timetable, day, name)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** The month for text too large for seven columns: each time stands under its own name. */
export function MonthDays({ timetable, days, today }: Props): ReactNode {
  return (
    <View role="list">
      <EachInTurn share={1 / 4}>
        {days.map((day, index) => (
          <DayBlock key={index} timetable={timetable} day={day} today={today} />
        ))}
      </EachInTurn>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.sm },
  times: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  time: { width: '33.3%', justifyContent: 'flex-end' },
});
