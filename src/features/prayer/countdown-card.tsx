import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrayerTime } from '@/domain/prayer/moments';
import type { Place } from '@/domain/prayer/place';
import { dayIn } from '@/domain/prayer/time-zone';
import { useLocale } from '@/services/locale';
import { placeName, timeName } from '@/services/prayer/names';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { countdown, noteLine } from './wording';

type Props = Readonly<{ place: Place; next: PrayerTime; now: number }>;

export function CountdownCard({ place, next, now }: Props): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { formatTime } = useLocale();
  const today = dayIn(now, place.timeZone);
  const [name, prayer, remaining] = [placeName(place), timeName(next.prayer), countdown(next.at - now)];
  return (
    <View style={[styles.card, { backgroundColor: colors.feature }]}>
      <Touchable
        aria-label={t`${name}, change location`}
        onPress={() => router.navigate('/settings/prayer')}
        style={styles.place}
      >
        <Icon icon={MapPin} tone="onFeatureGold" size={18} />
        <Text variant="label" tone="onFeatureGold" style={styles.name}>
          {name}
        </Text>
      </Touchable>
      <Text variant="title" tone="onFeature" maxFontSizeMultiplier={1.5}>
        {t`${prayer} ${remaining}`}
      </Text>
      <Text testID="next-prayer-time" tone="onFeature">
        {noteLine(
          formatTime(next.at, place.timeZone),
          dayIn(next.at, place.timeZone) > today && next.day > today && t`Tomorrow`,
          next.day < today && t`Listed under yesterday`,
          next.isEstimated && t`Estimated`,
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, paddingTop: space.xs, borderRadius: radius.md },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
});
