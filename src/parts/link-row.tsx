import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/ui/row';
import { followLink } from './follow-link';

export function LinkRow({ href, ...row }: Omit<RowProps, 'onPress'> & { href: string }): ReactNode {
  return <Row chevron {...row} onPress={() => followLink(href)} />;
}
