import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useAtom } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { dayName } from '@/services/device-day';
import { MOST_REVISION_CAP, revisionCapAtom } from '@/services/revision';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stepper } from '@/ui/stepper';
import { PageRow } from './page-row';
import { revisePage, type RevisionToday } from './use-revision';

const PAGES_SHOWN_AT_FIRST = 4;

export function DueSection({ due, doneCount, waitingCount, revisions, strengths, today }: RevisionToday): ReactNode {
  const { t } = useLingui();
  const [cap, setCap] = useAtom(revisionCapAtom);
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? due : due.slice(0, PAGES_SHOWN_AT_FIRST);
  const date = dayName(Math.max(today + 1, Math.min(...revisions.map(({ dueDay }) => dueDay))));
  const waiting = plural(waitingCount, {
    one: '# more page waits for another day.',
    other: '# more pages wait for another day.',
  });
  return (
    <>
      {due[0] && (
        <Button
          label={plural(due.length, { one: 'Revise # page', other: 'Revise # pages' })}
          onPress={() => revisePage(due[0]!.page)}
        />
      )}
      <Section title={t`Due today`} footer={waitingCount > 0 ? waiting : undefined}>
        {due.length === 0 && (
          <Row
            icon={CircleCheck}
            title={doneCount > 0 ? t`Today’s revision is done` : t`Nothing is due today`}
            subtitle={t`Next revision: ${date}`}
          />
        )}
        {shown.map(({ page }) => (
          <PageRow
            key={page}
            testID={`due-page-${page}`}
            chevron
            page={page}
            strength={strengths.get(page)!}
            onPress={() => revisePage(page)}
          />
        ))}
        {shown.length < due.length && (
          <Row
            tone="accent"
            title={plural(due.length - shown.length, { one: 'Show # more page', other: 'Show # more pages' })}
            onPress={() => setShowsAll(true)}
          />
        )}
        <Stepper
          label={t`Daily limit`}
          value={cap}
          valueText={plural(cap, { one: '# page', other: '# pages' })}
          min={1}
          max={MOST_REVISION_CAP}
          onChange={setCap}
        />
      </Section>
    </>
  );
}
