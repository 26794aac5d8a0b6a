import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/ui/row';

export function LinkRow({ href, ...row }: Omit<RowProps, 'onPress'> & { href: string }): ReactNode {
  return <Row chevron {...row} onPress={() => router.navigate(href)} />;
}
