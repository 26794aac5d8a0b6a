import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { currentFast, nextPrayer } from '@/domain/prayer/moments';
import { dayIn } from '@/domain/prayer/time-zone';
import { LinkRow } from '@/parts/link-row';
import { useMinute } from '@/parts/use-minute';
import { useLocale } from '@/services/locale';
import { hijriText } from '@/services/prayer/hijri';
import { placeName, timeName } from '@/services/prayer/names';
import { placeAtom } from '@/services/prayer/place';
import { prayerSettingsAtom } from '@/services/prayer/settings';
import { useTimetable } from '@/services/prayer/timetable';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { countdown } from './wording';

export function NextPrayerCard(): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useLocale();
  const now = useMinute();
  const place = useAtomValue(placeAtom);
  const { hijriAdjustment } = useAtomValue(prayerSettingsAtom);
  const timetable = useTimetable();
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
  const clock = (instant: number, variant: 'heading' | 'label'): ReactNode => (
    <Text variant={variant} tone="accent" maxFontSizeMultiplier={1.5}>
      {formatTime(instant, place.timeZone)}
    </Text>
  );
  return (
    <Section>
      <Row
        testID="next-prayer"
        icon={Clock}
        title={t`${prayer} ${remaining}`}
        subtitle={`${placeName(place)} · ${hijriText(dayIn(now, place.timeZone))}`}
        trailing={clock(next.at, 'heading')}
        onPress={() => router.navigate('/prayer')}
      />
      {fast && <Row title={t`Suhoor ends`} trailing={clock(fast.suhoorEnds, 'label')} />}
      {fast && <Row title={t`Iftar`} trailing={clock(fast.iftar, 'label')} />}
    </Section>
  );
}
