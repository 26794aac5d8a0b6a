import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Skipped } from '@/domain/backup/found';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { skipText } from './wording';

const MOST_NAMED = 20;

/** The rows that were left out, by reason. */
export function SkippedSection({ skipped }: Readonly<{ skipped: readonly Skipped[] }>): ReactNode {
  const { t } = useLingui();
  const count = skipped.length;
  if (count === 0) return null;
  return (
    <Section title={t`${plural(count, { one: '# row skipped', other: '# rows skipped' })}`}>
      {[...new Set(skipped.map(({ reason }) => reason))].map((reason) => {
        const rows = skipped.filter((row) => row.reason === reason).map(({ what }) => what);
        const more = rows.length - MOST_NAMED;
        const rest = more > 0 ? [t`${plural(more, { one: 'and # more', other: 'and # more' })}`] : [];
        return (
          <Row key={reason} title={skipText(reason)} subtitle={[...rows.slice(0, MOST_NAMED), ...rest].join('\n')} />
        );
      })}
    </Section>
  );
}
