import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { parseWholeNumber } from '@/domain/digits';
import { dailyPages, newKhatm, type KhatmGoal } from '@/domain/khatm';
import type { Day } from '@/domain/prayer/day';
import { PAGE_COUNT, toPageNumber } from '@/domain/quran/page-number';
import { dayName } from '@/services/device-day';
import { addPlan, editPlan, type KhatmPlan } from '@/services/khatm';
import { useLocale } from '@/services/locale';
import { comingRamadan } from '@/services/prayer/hijri';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { LastDayRows } from './last-day-rows';

type Kind = 'date' | 'pace' | 'ramadan';
type Props = Readonly<{ plan?: KhatmPlan; today: Day; now: number; onClose: () => void }>;

const USUAL_DAYS = 30;
const USUAL_PACE = 4;

/** A plan whose last day has passed is offered a new one, and not next year's Ramadan. */
function kindOf(plan: KhatmPlan | undefined, today: Day): Kind {
  if (plan?.pagesPerDay) return 'pace';
  return plan?.isRamadan && plan.lastDay! >= today ? 'ramadan' : 'date';
}

/** Makes a plan, or changes one. */
export function PlanSheet({ plan, today, now, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const { formatDigits } = useLocale();
  const [kind, setKind] = useState(kindOf(plan, today));
  const [lastDay, setLastDay] = useState(
    plan?.lastDay && plan.lastDay >= today ? plan.lastDay : today + USUAL_DAYS - 1,
  );
  const [paceText, setPaceText] = useState(formatDigits(plan?.pagesPerDay ?? USUAL_PACE));
  const [pageText, setPageText] = useState(formatDigits((plan?.pagesRead ?? 0) + 1));
  const [isSaving, setSaving] = useState(false);

  const [pace, page] = [paceText, pageText].map((text) => toPageNumber(parseWholeNumber(text) ?? 0));
  const ramadan = comingRamadan(now);
  const goals: Record<Kind, KhatmGoal | undefined> = {
    date: { isRamadan: false, firstDay: today, lastDay, pagesPerDay: null },
    pace: pace && { isRamadan: false, firstDay: today, lastDay: null, pagesPerDay: pace },
    ramadan: ramadan && { isRamadan: true, firstDay: ramadan.first, lastDay: ramadan.last, pagesPerDay: null },
  };
  const goal = goals[kind];
  const draft = goal && page && newKhatm(goal, today, page - 1);

  function summary(): string | undefined {
    if (!draft) return undefined;
    const [pages, start] = [dailyPages(draft, today), Math.max(today, draft.firstDay)];
    const end = draft.lastDay ?? today + Math.ceil((PAGE_COUNT - draft.pagesRead) / pages) - 1;
    const [from, to] = [dayName(start), dayName(end)];
    return plural(pages, {
      one: `About # page a day, from ${from} to ${to}.`,
      other: `About # pages a day, from ${from} to ${to}.`,
    });
  }
  async function save(): Promise<void> {
    if (!draft) return;
    setSaving(true);
    if (await (plan ? editPlan(plan.id, goal, draft.pagesRead) : addPlan(draft))) onClose();
    else setSaving(false);
  }
  const options = [
    { value: 'date', label: t`By a date` },
    { value: 'pace', label: t`Pages a day` },
    { value: 'ramadan', label: t`In Ramadan` },
  ] as const;
  const outOfRange = t`Enter a number from 1 to 604.`;

  return (
    <Sheet title={plan ? t`Change the plan` : t`New plan`} onClose={onClose}>
      <Choice<Kind> layout="chips" label={t`Goal`} options={options} value={kind} onChange={setKind} />
      {kind === 'date' && <LastDayRows today={today} value={lastDay} onChange={setLastDay} />}
      {kind === 'pace' && (
        <TextField
          label={t`Pages each day`}
          inputMode="numeric"
          value={paceText}
          onChangeText={setPaceText}
          error={pace ? undefined : outOfRange}
        />
      )}
      <TextField
        label={t`Next page to read`}
        inputMode="numeric"
        value={pageText}
        onChangeText={setPageText}
        error={page ? undefined : outOfRange}
      />
      <Text tone="muted" aria-live="polite">
        {summary()}
      </Text>
      <Button label={plan ? t`Save` : t`Start the plan`} disabled={!draft || isSaving} onPress={() => void save()} />
    </Sheet>
  );
}
