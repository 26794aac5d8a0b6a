import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nextPage, standingOf } from '@/domain/khatm';
import type { Day } from '@/domain/prayer/day';
import { PAGE_COUNT } from '@/domain/quran/page-number';
import { dayName } from '@/services/device-day';
import { deletePlan, isUnfinished, markReadUpTo, type KhatmPlan } from '@/services/khatm';
import { useLocale } from '@/services/locale';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ProgressBar } from '@/ui/progress-bar';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { planLink } from './plan-link';
import { planName, progressLine, todayLine } from './wording';

type Props = Readonly<{ plan: KhatmPlan; today: Day; onEdit: () => void }>;

export function PlanSection({ plan, today, onEdit }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const standing = standingOf(plan, today);
  const underWay = standing.kind === 'under-way' ? standing : undefined;
  const [name, page] = [planName(plan), formatDigits(nextPage(plan))];
  function outlook(finishDay: Day): string {
    const [date, days] = [dayName(finishDay), finishDay - today + 1];
    return plan.lastDay === null ? t`Finishing on ${date}` : plural(days, { one: '# day left', other: '# days left' });
  }
  return (
    <Section padded title={name}>
      <Text variant="heading">{todayLine(plan, today)}</Text>
      <ProgressBar label={progressLine(plan)} progress={plan.pagesRead / PAGE_COUNT} />
      <View style={styles.line}>
        <View style={styles.facts}>
          <Text variant="caption" tone="muted">
            {progressLine(plan)}
          </Text>
          {underWay && (
            <Text variant="caption" tone="muted">
              {outlook(underWay.finishDay)}
            </Text>
          )}
        </View>
        {isUnfinished(plan) && <IconButton icon={Pencil} tone="muted" label={t`Change ${name}`} onPress={onEdit} />}
        <IconButton icon={Trash} tone="muted" label={t`Delete ${name}`} onPress={() => void deletePlan(plan)} />
      </View>
      {isUnfinished(plan) && <Button label={t`Read from page ${page}`} onPress={() => router.push(planLink(plan))} />}
      {standing.kind === 'overdue' && <Button kind="secondary" label={t`Choose a new last day`} onPress={onEdit} />}
      {!!underWay?.portion.pagesLeft && (
        <Button
          kind="plain"
          label={t`Mark today’s portion as read`}
          onPress={() => void markReadUpTo(plan, underWay.portion.last)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, facts: { flex: 1 } });
