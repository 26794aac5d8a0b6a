import type { ReactNode } from 'react';

export function DownloadsRunner(): ReactNode {
  return null;
}
