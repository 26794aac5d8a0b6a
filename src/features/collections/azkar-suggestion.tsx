import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { azkarDueAt } from '@/domain/collections/azkar-time';
import { itemsOf } from '@/domain/collections/item';
import { doneCount, type SittingId } from '@/domain/collections/sitting';
import { dayIn } from '@/domain/prayer/time-zone';
import { LinkRow } from '@/parts/link-row';
import { useMinute } from '@/parts/use-minute';
import { useItems } from '@/services/collections/items';
import { useLocale } from '@/services/locale';
import { useTimetable } from '@/services/prayer/timetable';
import { Card } from '@/ui/card';
import { COLLECTION_LABELS } from './collection-labels';
import { useSaid } from './use-said';

function Suggestion({ sitting }: Readonly<{ sitting: SittingId }>): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const said = useSaid(sitting);
  // Home reads the collections only when there is progress to show.
  const all = useItems(Object.keys(said).length > 0);
  const items = all && itemsOf(all, sitting);
  const { title, about, icon } = COLLECTION_LABELS[sitting];
  const [done, total] = [doneCount(items ?? [], said), items?.length ?? 0].map(formatDigits);
  return (
    <Card padded={false}>
      <LinkRow
        testID="azkar-suggestion"
        href={`/collections/${sitting}`}
        icon={icon}
        title={t(title)}
        subtitle={items ? t`${done} of ${total} done` : t(about)}
      />
    </Card>
  );
}

/** On Home: the morning's or the evening's azkar, while it is their time. */
export function AzkarSuggestion(): ReactNode {
  const [now, timetable] = [useMinute(), useTimetable()];
  const dueBy = (daysAgo: number): SittingId | undefined =>
    azkarDueAt(now, timetable?.on(dayIn(now, timetable.timeZone) - daysAgo).times);
  // In a northern summer, yesterday's evening lasts past midnight.
  const sitting = dueBy(0) ?? dueBy(1);
  return sitting && <Suggestion sitting={sitting} />;
}
