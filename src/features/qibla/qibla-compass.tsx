import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sun from 'lucide-react-native/icons/sun';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { compass } from '@/device/compass';
import type { Place } from '@/domain/prayer/place';
import type { QiblaDirection } from '@/domain/qibla/qibla';
import { LinkRow } from '@/parts/link-row';
import { useMinute } from '@/parts/use-minute';
import { useCached } from '@/services/lazy-cache';
import { useLocale } from '@/services/locale';
import { placeName } from '@/services/prayer/names';
import { exactSun } from '@/services/prayer/timetable';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Dial } from './dial';
import { DialFace } from './dial-face';
import { useGuidance } from './use-guidance';
import { advice, degreesText, sunAdvice } from './wording';

/** Higher than this, nobody can tell which way the sun lies. */
const MAX_SUN_ALTITUDE = 75;

function useSunAzimuth(place: Place): number | undefined {
  const now = useMinute();
  const sun = useCached(exactSun, 'sun');
  return useMemo(() => {
    const position = sun?.sunPosition(place, now);
    return position && position.altitude > 0 && position.altitude < MAX_SUN_ALTITUDE ? position.azimuth : undefined;
  }, [sun, place, now]);
}

function Figure({ label, value, testID }: Readonly<{ label: string; value: string; testID: string }>): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text testID={testID} variant="heading" align="center" style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" tone="muted" align="center">
        {label}
      </Text>
    </View>
  );
}

export function QiblaCompass({ place, qibla }: Readonly<{ place: Place; qibla: QiblaDirection }>): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useLocale();
  const guidance = useGuidance(place, qibla.bearing);
  const sunAzimuth = useSunAzimuth(place);
  const isAligned = guidance?.state === 'aligned';
  const bearing = degreesText(qibla.bearing);
  const distance = formatNumber(qibla.distanceKm, { maximumFractionDigits: qibla.distanceKm < 10 ? 1 : 0 });
  const { title, detail } = guidance
    ? advice(guidance)
    : {
        title: t`The Qibla is ${bearing} from north`,
        detail: t`There is no compass reading, so the dial is fixed. Point its N to true north, using a map or a street you know.`,
      };
  return (
    <>
      <Dial heading={guidance?.heading} label={t`Compass. The Kaaba is ${bearing} clockwise from north.`}>
        <DialFace bearing={qibla.bearing} sunAzimuth={sunAzimuth} isAligned={isAligned} />
      </Dial>
      <View aria-live="polite">
        <Text variant="title" tone={isAligned ? 'accent' : 'ink'} align="center">
          {title}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {detail}
        </Text>
      </View>
      {!guidance && compass.needsTap() && <Button label={t`Use the compass`} onPress={compass.allow} />}
      <Card style={styles.figures}>
        <Figure testID="qibla-bearing" label={t`Qibla`} value={bearing} />
        {guidance && <Figure testID="qibla-heading" label={t`Heading`} value={degreesText(guidance.heading)} />}
        <Figure testID="qibla-distance" label={t`To the Kaaba`} value={t`${distance} km`} />
      </Card>
      <Section>
        {sunAzimuth !== undefined && (
          <Row icon={Sun} title={t`By the sun, now`} subtitle={sunAdvice(sunAzimuth, qibla.bearing)} />
        )}
        <LinkRow icon={MapPin} title={placeName(place)} subtitle={t`Change location`} href="/settings/prayer" />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.lg },
  figure: { flexGrow: 1, minWidth: 72 },
  value: { fontVariant: ['tabular-nums'] },
});
