import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { saveFile } from '@/device/save-file';
import { daysOfMonths, gregorianDate, isoDate, toDay, type Day } from '@/domain/prayer/day';
import type { Place } from '@/domain/prayer/place';
import { inEffect } from '@/domain/prayer/settings';
import { dayIn, zoneName } from '@/domain/prayer/time-zone';
import { LinkRow } from '@/parts/link-row';
import { PlaceGate } from '@/parts/place-gate';
import { useMinute } from '@/parts/use-minute';
import { dayName } from '@/services/device-day';
import { showNotice } from '@/services/notices';
import { hijriText } from '@/services/prayer/hijri';
import { placeName, prayerName } from '@/services/prayer/names';
import { prayerSettingsAtom } from '@/services/prayer/settings';
import { useTimetable } from '@/services/prayer/timetable';
import { useFontScale } from '@/ui/font-scale';
import { Loading } from '@/ui/loading';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { MonthTable, TABLE_WIDTH } from './month-table';
import { PeriodBar } from './period-bar';
import { asrName, methodName, noteLine } from './wording';

function Month({ place }: Readonly<{ place: Place }>): ReactNode {
  const { t } = useLingui();
  const now = useMinute();
  const timetable = useTimetable();
  const { method, asr } = inEffect(useAtomValue(prayerSettingsAtom), place.country);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const isNarrow = width < TABLE_WIDTH * useFontScale() + 2 * space.lg;
  const [monthsAhead, setMonthsAhead] = useState(0);
  if (!timetable) return <Loading />;

  const today = dayIn(now, timetable.timeZone);
  const { year, month } = gregorianDate(today);
  const first = toDay({ year, month: month + monthsAhead, day: 1 });
  const days = daysOfMonths(first);
  const noons = [first, days.at(-1)!].map((day) => timetable.on(day).times.dhuhr);
  const monthName = dayName(first, { month: 'long', year: 'numeric' });

  const exportDays = async (span: readonly Day[]): Promise<void> => {
    try {
      const { calendarFile } = await import('@/domain/prayer/calendar-file');
      const name = `prayer-times-${isoDate(first)}-to-${isoDate(span.at(-1)!)}.ics`;
      await saveFile({ name, mimeType: 'text/calendar', text: calendarFile(timetable, span, prayerName, now) });
    } catch {
      showNotice({ message: t`The calendar file could not be saved. Try again.`, isFailure: true });
    }
  };
  return (
    <>
      <Section>
        <LinkRow
          icon={MapPin}
          title={placeName(place)}
          subtitle={noteLine(methodName(method), asrName(asr), zoneName(noons, place.timeZone))}
          href="/settings/prayer"
        />
      </Section>
      <View style={isNarrow && styles.edgeToEdge}>
        <Section>
          <PeriodBar
            title={monthName}
            subtitle={`${hijriText(first)} –\n${hijriText(days.at(-1)!)}`}
            previousLabel={t`Previous month`}
            nextLabel={t`Next month`}
            onStep={(step) => setMonthsAhead(monthsAhead + step)}
          />
          <MonthTable timetable={timetable} days={days} today={today} width={isNarrow ? width : width - 2 * space.lg} />
        </Section>
      </View>
      <Section
        title={t`Calendar file`}
        footer={t`Each prayer becomes an event with an alarm. Import it into a calendar of its own, which is easy to replace when you move.`}
      >
        <Row icon={CalendarPlus} title={t`Export ${monthName}`} onPress={() => exportDays(days)} />
        <Row
          icon={CalendarPlus}
          title={t`Export a year from ${monthName}`}
          onPress={() => exportDays(daysOfMonths(first, 12))}
        />
      </Section>
    </>
  );
}

export function MonthScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Month timetable`}>
      <PlaceGate>{(place) => <Month place={place} />}</PlaceGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
