import type { ReactNode } from 'react';

export function AzkarSuggestion(): ReactNode {
  return null;
}
