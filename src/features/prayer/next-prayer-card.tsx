import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { currentFast, nextPrayer } from '@/domain/prayer/moments';
import { dayIn } from '@/domain/prayer/time-zone';
import { LinkRow } from '@/parts/link-row';
import { useClockWarning } from '@/parts/use-clock-warning';
import { useMinute } from '@/parts/use-minute';
import { hijriText } from '@/services/prayer/hijri';
import { placeName, prayerAtTime, timeName } from '@/services/prayer/names';
import { placeAtom } from '@/services/prayer/place';
import { prayerSettingsAtom } from '@/services/prayer/settings';
import { useTimetable } from '@/services/prayer/timetable';
import { Row, type RowProps } from '@/ui/row';
import { Section } from '@/ui/section';
import { useIsCramped } from '@/ui/use-is-cramped';
import { ClockTime } from './clock-time';
import { countdown } from './wording';

export function NextPrayerCard(): ReactNode {
  const { t } = useLingui();
  const now = useMinute();
  const place = useAtomValue(placeAtom);
  const { hijriAdjustment } = useAtomValue(prayerSettingsAtom);
  const timetable = useTimetable();
  const clockWarning = useClockWarning(place);
  const isCramped = useIsCramped();
  if (!place) {
    return (
      <Section>
        <LinkRow
          icon={Clock}
          title={t`Next prayer`}
          subtitle={t`Set your location to see prayer times`}
          href="/prayer"
        />
      </Section>
    );
  }
  if (!timetable) return null;

  const next = nextPrayer(timetable, now);
  const fast = currentFast(timetable, now, hijriAdjustment);
  const [prayer, remaining] = [timeName(next.prayer), countdown(next.at - now)];
  const { timeZone } = place;
  const placeAndDate = `${placeName(place)} · ${hijriText(dayIn(now, timeZone))}`;
  const row: RowProps = isCramped
    ? { title: prayerAtTime(next, timeZone), subtitle: `${remaining}\n${placeAndDate}` }
    : {
        icon: Clock,
        title: t`${prayer} ${remaining}`,
        subtitle: placeAndDate,
        trailing: <ClockTime {...next} timeZone={timeZone} variant="heading" />,
      };
  return (
    <Section>
      <Row testID="next-prayer" {...row} onPress={() => router.navigate('/prayer')} />
      {fast && <Row title={t`Suhoor ends`} trailing={<ClockTime {...fast.suhoorEnds} timeZone={timeZone} />} />}
      {fast && <Row title={t`Iftar`} trailing={<ClockTime {...fast.iftar} timeZone={timeZone} />} />}
      {clockWarning && <LinkRow {...clockWarning} />}
    </Section>
  );
}
