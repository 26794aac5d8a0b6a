import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactNode } from 'react';
import { useMinute } from '@/parts/use-minute';
import { useLocale } from '@/services/locale';
import { placeAtom } from '@/services/prayer/place';
import { rescheduleOrTell, scheduledAtom } from '@/services/reminders/scheduler';
import { Loading } from '@/ui/loading';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { StateMessage } from '@/ui/state-message';

/** What the system holds, as read back from it. */
export function ScheduledScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDate, formatTime } = useLocale();
  const now = useMinute();
  const timeZone = useAtomValue(placeAtom)?.timeZone;
  const scheduled = useAtomValue(scheduledAtom)?.filter(({ at }) => at > now);
  useEffect(rescheduleOrTell, []);
  const count = scheduled?.length ?? 0;
  const when = (at: number): string =>
    `${formatDate(at, { weekday: 'long', day: 'numeric', month: 'long', timeZone })} · ${formatTime(at, timeZone)}`;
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
        <Section
          title={plural(count, { one: '# reminder', other: '# reminders' })}
          footer={t`Each time you open the app, they are set for another week.`}
        >
          {scheduled?.map(({ id, title, at }) => (
            <Row key={id} testID={`scheduled-${id}`} title={title} subtitle={when(at)} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
