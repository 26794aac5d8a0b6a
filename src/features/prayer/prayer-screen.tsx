import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Compass from 'lucide-react-native/icons/compass';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { notifications } from '@/device/notifications';
import { nextPrayer, nightAfter } from '@/domain/prayer/moments';
import type { Place } from '@/domain/prayer/place';
import { TIME_NAMES } from '@/domain/prayer/prayers';
import { inEffect } from '@/domain/prayer/settings';
import { dayIn, zoneName } from '@/domain/prayer/time-zone';
import { LinkRow } from '@/parts/link-row';
import { PlaceGate } from '@/parts/place-gate';
import { ReminderBlocked, useRemindersBlocked } from '@/parts/reminder-blocked';
import { useMinute } from '@/parts/use-minute';
import { dayName } from '@/services/device-day';
import { hijriText } from '@/services/prayer/hijri';
import { prayerSettingsAtom } from '@/services/prayer/settings';
import { useTimetable } from '@/services/prayer/timetable';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { EachInTurn } from '@/ui/in-turn';
import { Loading } from '@/ui/loading';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { ClockTime } from './clock-time';
import { CountdownCard } from './countdown-card';
import { PeriodBar } from './period-bar';
import { TimeRow } from './time-row';
import { useDaysAhead } from './use-days-ahead';
import { asrName, estimateReason, methodName, nearDayName, noteLine } from './wording';

function PrayerDay({ place }: Readonly<{ place: Place }>): ReactNode {
  const { t } = useLingui();
  const now = useMinute();
  const timetable = useTimetable();
  const { method, asr } = inEffect(useAtomValue(prayerSettingsAtom), place.country);
  const isBlocked = useRemindersBlocked();
  const [daysAhead, setDaysAhead] = useDaysAhead();
  if (!timetable) return <Loading />;

  const day = dayIn(now, place.timeZone) + daysAhead;
  const next = nextPrayer(timetable, now);
  // Someone who rises before dawn wants the night that is under way.
  const isBeforeDawn = daysAhead === 0 && now < timetable.on(day).times.fajr;
  const night = nightAfter(timetable, isBeforeDawn ? day - 1 : day);
  const clock = (at: number): ReactNode => (
    <ClockTime at={at} isEstimated={night.isEstimated} timeZone={place.timeZone} />
  );
  return (
    <EachInTurn share={1 / 2}>
      <CountdownCard place={place} next={next} now={now} />
      <Section footer={estimateReason(timetable.on(day).estimated)}>
        <PeriodBar
          title={dayName(day, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' })}
          subtitle={noteLine(nearDayName(daysAhead), hijriText(day))}
          previousLabel={t`Previous day`}
          nextLabel={t`Next day`}
          onStep={(step) => setDaysAhead(daysAhead + step)}
        />
        {TIME_NAMES.map((name) => (
          <TimeRow
            key={name}
            timetable={timetable}
            day={day}
            name={name}
            isNext={next.day === day && next.prayer === name}
          />
        ))}
        {isBlocked && <ReminderBlocked />}
      </Section>
      {daysAhead !== 0 && <Button kind="secondary" label={t`Back to today`} onPress={() => setDaysAhead(0)} />}
      <Section title={daysAhead === 0 ? t`Tonight` : t`The night`}>
        <Row title={t`Middle of the night`} trailing={clock(night.middle)} />
        <Row title={t`Last third begins`} trailing={clock(night.lastThird)} />
      </Section>
      <Section
        footer={
          notifications.comeWhenClosed
            ? undefined
            : t`In a browser, reminders come only while the app is open. For alarms at any time, export the month to your calendar.`
        }
      >
        <LinkRow
          icon={CalendarDays}
          title={t`Month timetable`}
          subtitle={t`View, or export to your calendar`}
          href="/prayer-month"
        />
        <LinkRow
          icon={SlidersHorizontal}
          title={methodName(method)}
          subtitle={`${asrName(asr)} · ${zoneName(timetable.on(day).times.dhuhr, place.timeZone)}`}
          href="/settings/prayer"
        />
      </Section>
    </EachInTurn>
  );
}

export function PrayerScreen(): ReactNode {
  const { t } = useLingui();
  const actions = (
    <>
      <IconButton icon={Compass} label={t`Qibla`} onPress={() => router.navigate('/qibla')} />
      <IconButton icon={Settings} label={t`Prayer Settings`} onPress={() => router.navigate('/settings/prayer')} />
    </>
  );
  return (
    <Screen isRoot title={t`Prayer Times`} actions={actions}>
      <PlaceGate>{(place) => <PrayerDay place={place} />}</PlaceGate>
    </Screen>
  );
}
