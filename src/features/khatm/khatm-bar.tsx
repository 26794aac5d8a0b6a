import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { holdsNextPage, nextPage } from '@/domain/khatm';
import type { AyahRange } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { useMinute } from '@/parts/use-minute';
import { deviceDay } from '@/services/device-day';
import { countPages, isUnfinished, khatmPlansAtom } from '@/services/khatm';
import { useLocale } from '@/services/locale';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { planLink } from './plan-link';
import { todayLine } from './wording';

type Props = Readonly<{ planId?: string; onSheet: AyahRange }>;

/** At the reader's foot. A page counts once the reader turns onward from it, or says that it is read. */
export function KhatmBar({ planId, onSheet }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const today = deviceDay(useMinute());
  const plan = useAtomValue(khatmPlansAtom)?.find(({ id }) => id === planId);
  const [first, last] = [pageOf(onSheet.first), pageOf(onSheet.last)];

  const shown = useRef({ first, last });
  // Lags behind a turn until the page that was left has been counted.
  const [reached, setReached] = useState(first);
  useEffect(() => {
    const left = shown.current;
    shown.current = { first, last };
    const counting = planId && first === left.last + 1 && countPages(planId, left.first, left.last);
    void Promise.resolve(counting).then(() => shown.current.first === first && setReached(first));
  }, [planId, first, last]);

  if (!plan) return null;
  // Nothing that is read away from the plan's place counts, so the bar leads back to it.
  const isAway = reached === first && isUnfinished(plan) && (nextPage(plan) < first || nextPage(plan) > last + 1);
  const page = formatDigits(nextPage(plan));
  return (
    <View style={styles.bar}>
      <Text testID="khatm-bar" variant="caption" style={styles.line}>
        {todayLine(plan, today)}
      </Text>
      {isAway ? (
        <Button kind="plain" label={t`Back to page ${page}`} onPress={() => router.replace(planLink(plan))} />
      ) : (
        <Button
          kind="plain"
          icon={Check}
          label={t`Mark as read`}
          disabled={!holdsNextPage(plan, first, last)}
          onPress={() => void countPages(plan.id, first, last)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingStart: space.lg,
  },
  line: { flex: 1 },
});
