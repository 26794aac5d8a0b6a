import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@/domain/prayer/day';
import type { Prayer, TimeName } from '@/domain/prayer/prayers';
import { dayIn } from '@/domain/prayer/time-zone';
import type { Timetable } from '@/domain/prayer/timetable';
import { useRemindersBlocked } from '@/parts/reminder-blocked';
import { useLocale } from '@/services/locale';
import { timeName } from '@/services/prayer/names';
import { allowReminders } from '@/services/reminders/permission';
import { prayerRemindersAtom, setPrayerReminder } from '@/services/reminders/wishes';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { space, TOUCH_SIZE, useTheme } from '@/ui/theme';
import { useIsCramped } from '@/ui/use-is-cramped';
import { noteLine } from './wording';

const ICONS = { fajr: MoonStar, sunrise: Sunrise, dhuhr: Sun, asr: CloudSun, maghrib: Sunset, isha: Moon };

function BellSwitch({ name }: Readonly<{ name: Prayer }>): ReactNode {
  const { t } = useLingui();
  const isBlocked = useRemindersBlocked();
  const isOn = useAtomValue(prayerRemindersAtom).prayers.includes(name) && !isBlocked;
  const prayer = timeName(name);
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={t`${prayer} reminder`}
      icon={isOn ? Bell : BellOff}
      filled={isOn}
      tone={isOn ? 'accent' : 'muted'}
      disabled={isBlocked}
      onPress={async () => setPrayerReminder(name, !isOn && (await allowReminders()))}
    />
  );
}

type Props = Readonly<{ timetable: Timetable; day: Day; name: TimeName; isNext: boolean }>;

export function TimeRow({ timetable, day, name, isNext }: Props): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatTime } = useLocale();
  const isCramped = useIsCramped();
  const { times, estimated, moved, hasRamadanIsha } = timetable.on(day);
  const fallsOn = dayIn(times[name], timetable.timeZone);
  const notes = noteLine(
    isNext && t`Next prayer`,
    estimated.includes(name) && t`Estimated`,
    moved.includes(name) && t`Moved to keep the order`,
    fallsOn > day && t`After midnight`,
    fallsOn < day && t`Before midnight`,
    name === 'isha' && hasRamadanIsha && t`30 minutes later in Ramadan`,
  );
  const tone = isNext ? 'accent' : name === 'sunrise' ? 'muted' : 'ink';
  return (
    <Row
      icon={isCramped ? undefined : ICONS[name]}
      tone={tone === 'ink' ? undefined : tone}
      title={timeName(name)}
      subtitle={notes}
      trailing={
        <Text testID={`time-${name}`} variant="heading" tone={tone} maxFontSizeMultiplier={1.3} style={styles.time}>
          {formatTime(times[name], timetable.timeZone)}
        </Text>
      }
      actions={name === 'sunrise' ? <View style={styles.noBell} /> : <BellSwitch name={name} />}
      style={[styles.row, isNext && { backgroundColor: colors.accentSoft }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: space.xs },
  time: { fontVariant: ['tabular-nums'], marginEnd: -space.md },
  noBell: { width: TOUCH_SIZE },
});
