import { useLingui } from '@lingui/react/macro';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { holdsNextPage } from '@/domain/khatm';
import type { AyahRange } from '@/domain/quran/ayah';
import { pageOf } from '@/domain/quran/pages';
import { useMinute } from '@/parts/use-minute';
import { deviceDay } from '@/services/device-day';
import { countPages, khatmPlansAtom } from '@/services/khatm';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { COLUMN_WIDTH, space } from '@/ui/theme';
import { todayLine } from './wording';

type Props = Readonly<{ planId?: string; onSheet: AyahRange }>;

/** At the reader's foot. A page counts once the reader turns onward from it, or says that it is read. */
export function KhatmBar({ planId, onSheet }: Props): ReactNode {
  const { t } = useLingui();
  const today = deviceDay(useMinute());
  const plan = useAtomValue(khatmPlansAtom)?.find(({ id }) => id === planId);
  const [first, last] = [pageOf(onSheet.first), pageOf(onSheet.last)];

  const shown = useRef({ first, last });
  useEffect(() => {
    const left = shown.current;
    shown.current = { first, last };
    if (planId && first === left.last + 1) void countPages(planId, left.first, left.last);
  }, [planId, first, last]);

  if (!plan) return null;
  return (
    <View style={styles.bar}>
      <Text testID="khatm-bar" variant="caption" style={styles.line}>
        {todayLine(plan, today)}
      </Text>
      <Button
        kind="plain"
        icon={Check}
        label={t`Mark as read`}
        disabled={!holdsNextPage(plan, first, last)}
        onPress={() => void countPages(plan.id, first, last)}
      />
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
