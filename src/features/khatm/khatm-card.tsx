import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAGE_COUNT } from '@/domain/quran/page-number';
import { useMinute } from '@/parts/use-minute';
import { deviceDay } from '@/services/device-day';
import { isUnfinished, khatmPlansAtom, type KhatmPlan } from '@/services/khatm';
import { Card } from '@/ui/card';
import { ProgressBar } from '@/ui/progress-bar';
import { Row } from '@/ui/row';
import { space } from '@/ui/theme';
import { planLink } from './plan-link';
import { planName, progressLine, todayLine } from './wording';

function PlanCard({ plan }: Readonly<{ plan: KhatmPlan }>): ReactNode {
  useLingui();
  const today = deviceDay(useMinute());
  return (
    <Card padded={false}>
      <Row
        testID="khatm-today"
        chevron
        icon={CalendarCheck}
        title={planName(plan)}
        subtitle={todayLine(plan, today)}
        onPress={() => router.push(planLink(plan))}
      />
      <View style={styles.progress}>
        <ProgressBar label={progressLine(plan)} progress={plan.pagesRead / PAGE_COUNT} />
      </View>
    </Card>
  );
}

/** On Home: today's portion of each unfinished plan. */
export function KhatmCard(): ReactNode {
  return useAtomValue(khatmPlansAtom)
    ?.filter(isUnfinished)
    .map((plan) => <PlanCard key={plan.id} plan={plan} />);
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: space.lg, paddingBottom: space.lg } });
