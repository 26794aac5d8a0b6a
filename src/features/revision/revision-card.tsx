import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { LinkRow } from '@/parts/link-row';
import { Card } from '@/ui/card';
import { useRevision } from './use-revision';

/** On Home, while pages are due. */
export function RevisionCard(): ReactNode {
  const { t } = useLingui();
  const due = useRevision()?.due ?? [];
  if (due.length === 0) return null;
  return (
    <Card padded={false}>
      <LinkRow
        testID="revision-today"
        href="/memorise"
        icon={GraduationCap}
        title={plural(due.length, { one: 'Revise # page', other: 'Revise # pages' })}
        subtitle={t`Due today`}
      />
    </Card>
  );
}
