import { useLingui } from '@lingui/react/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { saveFile } from '@/device/save-file';
import { daysOfMonths, gregorianDate, isoDate, toDay, type Day } from '@/domain/prayer/day';
import { dayIn } from '@/domain/prayer/time-zone';
import { PlaceGate } from '@/parts/place-gate';
import { useMinute } from '@/parts/use-minute';
import { showNotice } from '@/services/notices';
import { hijriText } from '@/services/prayer/hijri';
import { timeName } from '@/services/prayer/names';
import { useTimetable } from '@/services/prayer/timetable';
import { Loading } from '@/ui/loading';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { MonthTable } from './month-table';
import { PeriodBar } from './period-bar';
import { dayText } from './wording';

function Month(): ReactNode {
  const { t } = useLingui();
  const now = useMinute();
  const timetable = useTimetable();
  const [monthsAhead, setMonthsAhead] = useState(0);
  if (!timetable) return <Loading />;

  const today = dayIn(now, timetable.timeZone);
  const { year, month } = gregorianDate(today);
  const first = toDay({ year, month: month + monthsAhead, day: 1 });
  const days = daysOfMonths(first);
  const monthName = dayText(first, { month: 'long', year: 'numeric' });

  const exportDays = async (span: readonly Day[]): Promise<void> => {
    try {
      const { calendarFile } = await import('@/domain/prayer/calendar-file');
      const name = `prayer-times-${isoDate(first)}-to-${isoDate(span.at(-1)!)}.ics`;
      await saveFile({ name, mimeType: 'text/calendar', text: calendarFile(timetable, span, timeName) });
    } catch {
      showNotice({ message: t`The calendar file could not be saved. Try again.`, isFailure: true });
    }
  };
  const hasEstimates = days.some((day) => timetable.on(day).estimated.length > 0);
  return (
    <>
      <Section footer={hasEstimates ? t`* Estimated: the sun gives no clear sign for this time.` : undefined}>
        <PeriodBar
          title={monthName}
          subtitle={`${hijriText(first)} – ${hijriText(days.at(-1)!)}`}
          previousLabel={t`Previous month`}
          nextLabel={t`Next month`}
          onStep={(step) => setMonthsAhead(monthsAhead + step)}
        />
        <MonthTable timetable={timetable} days={days} today={today} />
      </Section>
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
      <PlaceGate>{() => <Month />}</PlaceGate>
    </Screen>
  );
}
