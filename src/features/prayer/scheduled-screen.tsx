import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactNode } from 'react';
import type { Notification } from '@/device/notifications';
import { useMinute } from '@/parts/use-minute';
import { useLocale } from '@/services/locale';
import { placeName } from '@/services/prayer/names';
import { placeAtom } from '@/services/prayer/place';
import { rescheduleOrTell, scheduledAtom } from '@/services/reminders/scheduler';
import { Loading } from '@/ui/loading';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StateMessage } from '@/ui/state-message';
import { noteLine } from './wording';

/** What the system holds, as read back from it. */
export function ScheduledScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatTime } = useLocale();
  const now = useMinute();
  const place = useAtomValue(placeAtom);
  const timeZone = place?.timeZone;
  const scheduled = useAtomValue(scheduledAtom)?.filter(({ at }) => at > now);
  useEffect(rescheduleOrTell, []);
  const dateOf = (at: number): string => formatDate(at, { weekday: 'long', day: 'numeric', month: 'long', timeZone });
  const dates = [...new Set(scheduled?.map(({ at }) => dateOf(at)))];
  const count = scheduled?.length ?? 0;

  function row({ id, title, at }: Notification): ReactNode {
    const time = formatTime(at, timeZone);
    // A prayer's reminder states its own time.
    return <Row key={id} testID={`scheduled-${id}`} title={title} subtitle={title.includes(time) ? undefined : time} />;
  }
  return (
    <Screen title={t`Scheduled reminders`}>
      {!scheduled && <Loading />}
      {scheduled?.length === 0 && (
        <StateMessage
          icon={BellOff}
          title={t`No reminders are scheduled`}
          message={t`Tap the bell beside a prayer to be reminded of it.`}
          action={{ label: t`Open Prayer Times`, onPress: () => router.navigate('/prayer') }}
        />
      )}
      {count > 0 && (
        <Section>
          <Row
            icon={Bell}
            title={noteLine(plural(count, { one: '# reminder', other: '# reminders' }), place && placeName(place))}
            subtitle={t`Each time you open the app, they are set for another week.`}
          />
        </Section>
      )}
      {dates.map((date) => (
        <Section key={date} title={date}>
          {scheduled?.filter(({ at }) => dateOf(at) === date).map(row)}
        </Section>
      ))}
    </Screen>
  );
}
