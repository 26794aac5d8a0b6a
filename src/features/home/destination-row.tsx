import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { LinkRow } from '@/parts/link-row';
import type { Destination } from './destinations';

export function DestinationRow({ label, icon, href }: Destination): ReactNode {
  const { t } = useLingui();
  return <LinkRow title={t(label)} icon={icon} href={href} />;
}
